import type {ReactElement} from 'react';
import type {MediaLoader} from '../media/MediaLoader';
import {Button} from './Button';
import {FileButton, MEDIA_FILE_TYPES} from './FileButton';
import {Logo} from './Logo';

export function Welcome({loader}: {loader: MediaLoader}): ReactElement {
  return (
    <div className="centred-layer">
      <Logo size={96} />
      <h2 className="welcome-title">Watch here. Feel it on your phone.</h2>
      <p className="secondary">
        Drop a video or song on this page. It never leaves this computer.
      </p>
      <div className="toolbar">
        <FileButton
          isAccent
          label="Choose a file"
          icon="folder"
          accept={MEDIA_FILE_TYPES}
          onFiles={files => loader.openFiles(files)}
        />
        <Button
          label="Try the sample"
          icon="music"
          onClick={() => loader.openSample()}
        />
      </div>
    </div>
  );
}
