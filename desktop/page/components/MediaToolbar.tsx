import type {ReactElement} from 'react';
import type {MediaLoader} from '../media/MediaLoader';
import type {PreparedMedia} from '../media/prepareMedia';
import {FileButton} from './FileButton';
import {SaveTrackButton} from './SaveTrackButton';

interface MediaToolbarProps {
  loader: MediaLoader;
  media: PreparedMedia;
  hasCaptions: boolean;
}

export function MediaToolbar({
  loader,
  media,
  hasCaptions,
}: MediaToolbarProps): ReactElement {
  return (
    <div className="toolbar">
      <div role="status" className="toolbar-text">
        <h2 className="headline single-line">{media.title}</h2>
        <p className="caption">Vibration ready</p>
      </div>
      <FileButton
        label={hasCaptions ? 'Change captions' : 'Add captions'}
        icon="message-square"
        accept=".srt,.vtt,.lrc"
        onFiles={files => loader.openFiles(files)}
      />
      <SaveTrackButton
        media={media}
        onError={message => loader.setError(message)}
      />
    </div>
  );
}
