import {useEffect, useState, type ReactElement} from 'react';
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
  // During an analysis the previous media stays mounted, so that Cancel returns to its position.
  const activeMedia = task ? null : media;
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const connection = useControlConnection();
  const isDraggingFiles = useFileDrop(files => loader.openFiles(files));
  // The controls of a song never hide, and would cover captions at the bottom.
  useCaptionTrack(video, cues, media?.kind === 'audio' ? 1 : 'auto');
  usePhoneSync({
    socket: connection.state === 'connected' ? connection.socket : null,
    title: (task ?? media)?.title ?? null,
    analysisBytes: activeMedia?.analysisBytes ?? null,
    video: activeMedia && video,
  });

  useEffect(() => {
    if (!activeMedia) {
      video?.pause();
    }
  }, [activeMedia, video]);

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
              isInert={!activeMedia}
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
        {activeMedia && (
          <MediaToolbar
            loader={loader}
            media={activeMedia}
            hasCaptions={cues !== null}
          />
        )}
        {activeMedia && video && (
          <TimelineGraph source={activeMedia.analysisFile} video={video} />
        )}
      </main>
      <PairingPanel connection={connection} />
      {isDraggingFiles && <div className="drop-overlay">Drop to open</div>}
    </div>
  );
}
