import type {ReactElement, Ref} from 'react';
import type {PreparedMedia} from '../media/prepareMedia';
import {Artwork} from './Artwork';

interface MediaPlayerProps {
  media: PreparedMedia;
  videoRef: Ref<HTMLVideoElement>;
  onError(message: string): void;
}

/** The browser's own controls supply seeking, volume, speed, captions and full screen. */
export function MediaPlayer({
  media,
  videoRef,
  onError,
}: MediaPlayerProps): ReactElement {
  const isVideo = media.kind === 'video';
  return (
    <>
      {!isVideo && <Artwork media={media} />}
      <video
        ref={videoRef}
        aria-label={media.title}
        className={isVideo ? 'has-picture' : undefined}
        src={media.mediaUrl}
        controls
        controlsList="nodownload"
        disableRemotePlayback
        onLoadedMetadata={({currentTarget}) => {
          currentTarget.focus();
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
    </>
  );
}
