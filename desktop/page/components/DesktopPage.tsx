import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {useCaptionTrack} from '../hooks/useCaptionTrack';
import {useControlConnection} from '../hooks/useControlConnection';
import {useFileDrop} from '../hooks/useFileDrop';
import {usePhoneSync} from '../hooks/usePhoneSync';
import type {MediaLoader} from '../media/MediaLoader';
import {AnalysisProgress} from './AnalysisProgress';
import {Button} from './Button';
import {FeatherIcon} from './FeatherIcon';
import {FileButton, MEDIA_FILE_TYPES} from './FileButton';
import {Logo} from './Logo';
import {MediaPlayer} from './MediaPlayer';
import {MediaToolbar} from './MediaToolbar';
import {PairingPanel} from './PairingPanel';
import {TimelineGraph} from './TimelineGraph';
import {Welcome} from './Welcome';

export function DesktopPage({loader}: {loader: MediaLoader}): ReactElement {
  const {media, cues, task, errorMessage} = useStore(loader.store);
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const connection = useControlConnection();
  const isDraggingFiles = useFileDrop(files => loader.openFiles(files));
  // The controls of a song never hide, and would cover captions at the bottom.
  useCaptionTrack(video, cues, media?.kind === 'audio' ? 1 : 'auto');
  usePhoneSync({
    socket: connection.state === 'connected' ? connection.socket : null,
    title: (media ?? task)?.title ?? null,
    analysisBytes: media?.analysisBytes ?? null,
    video,
  });

  function startPlayback(): void {
    // Focus gives the space bar and the arrow keys to the browser's controls.
    video?.focus();
    video
      ?.play()
      .catch(() =>
        loader.setError('Playback couldn’t start. Press play again.'),
      );
  }

  return (
    <div className="page">
      <header className="toolbar">
        <Logo size={32} />
        <h1 className="toolbar-text">Tunefelt Desktop</h1>
        <FileButton
          label="Open a video or song"
          icon="folder"
          accept={MEDIA_FILE_TYPES}
          onFiles={files => loader.openFiles(files)}
        />
      </header>
      <main>
        {errorMessage && (
          <div role="alert" className="alert toolbar">
            <FeatherIcon name="alert-circle" />
            <p className="toolbar-text">{errorMessage}</p>
            <Button label="Dismiss" onClick={() => loader.setError(null)} />
          </div>
        )}
        <div className="picture-area dark-theme">
          {media && (
            <MediaPlayer
              key={media.mediaUrl}
              media={media}
              videoRef={setVideo}
              onPlayRequest={startPlayback}
              onError={message => loader.setError(message)}
            />
          )}
          {task && (
            <AnalysisProgress
              task={task}
              onCancel={() => loader.cancelAnalysis()}
            />
          )}
          {!media && !task && <Welcome loader={loader} />}
        </div>
        {media && (
          <MediaToolbar
            loader={loader}
            media={media}
            hasCaptions={cues !== null}
          />
        )}
        {media && video && (
          <TimelineGraph source={media.analysisFile} video={video} />
        )}
      </main>
      <PairingPanel connection={connection} />
      {isDraggingFiles && <div className="drop-overlay">Drop to open</div>}
    </div>
  );
}
