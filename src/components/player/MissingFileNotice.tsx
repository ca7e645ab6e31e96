import type {ReactElement} from 'react';
import {PlayerNotice} from './PlayerNotice';

export function MissingFileNotice(): ReactElement {
  return (
    <PlayerNotice
      icon="file-minus"
      title="This file is missing."
      description="Tunefelt's copy is gone. Import the song or video again."
    />
  );
}
