import {useState, type ReactElement, type Ref} from 'react';
import type {PreparedMedia} from '../media/prepareMedia';
import {Artwork} from './Artwork';

interface MediaPlayerProps {
  media: PreparedMedia;
  /** Takes no focus or key presses. */
  isInert: boolean;
  videoRef: Ref<HTMLVideoElement>;
  onPlayRequest(): void;
  onError(message: string): void;
}

/** The browser's own controls supply seeking, volume, speed, captions and full screen. */
export function MediaPlayer({
  media,
  isInert,
  videoRef,
  onPlayRequest,
  onError,
}: MediaPlayerProps): ReactElement {
  const [isPaused, setIsPaused] = useState(false);
  const isVideo = media.kind === 'video';
  return (
    <>
      {!isVideo && <Artwork media={media} />}
      <video
        ref={videoRef}
        aria-label={media.title}
        className={isVideo ? 'has-picture' : 'sound-only'}
        src={media.mediaUrl}
        inert={isInert}
        controls
        controlsList="nodownload"
        disableRemotePlayback
        onPlay={() => setIsPaused(false)}
        onPause={() => setIsPaused(true)}
        onLoadedMetadata={({currentTarget}) => {
          setIsPaused(currentTarget.paused);
          currentTarget.focus({preventScroll: true});
          if (isVideo && currentTarget.videoWidth === 0) {
            onError(
              'This browser can’t show the picture. You can still feel the sound, or try another browser.',
            );
          }
        }}
        onError={() =>
          onError('This browser can’t play this file. Try another browser.')
        }
      />
      {isPaused && !isInert && (
        <button
          type="button"
          aria-label="Play"
          className="button accent play-button"
          onClick={onPlayRequest}>
          <svg aria-hidden viewBox="0 0 24 24">
            <path d="M7 4l14 8-14 8z" />
          </svg>
        </button>
      )}
    </>
  );
}
