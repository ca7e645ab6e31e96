import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import type {VideoViewProps} from '@/platform/videoView';
import {STORAGE_URI} from './storage/storagePaths';
import {readStoredFile} from './storage/storedFiles';

const POSITION_INTERVAL_MS = 50;
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

/** A stored file plays from an object URL, in which the browser can seek. */
function usePlayableUrl(
  uri: string,
  onError: (error: Error) => void,
): string | undefined {
  const isStored = uri.startsWith(STORAGE_URI);
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isStored) {
      return;
    }
    let createdUrl = '';
    readStoredFile(uri).then(
      file => {
        createdUrl = URL.createObjectURL(file);
        setObjectUrl(createdUrl);
      },
      error => reportError(error),
    );
    return () => URL.revokeObjectURL(createdUrl);
  }, [uri, isStored]);

  return isStored ? objectUrl : uri;
}

/** Browsers do not expose the caption tracks embedded in a file, so this view reports none. */
export function BrowserVideoView({
  ref,
  uri,
  isPaused,
  isMuted,
  rate,
  style,
  ...callbacks
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const url = usePlayableUrl(uri, callbacks.onError);

  const reportPosition = useEffectEvent((video: HTMLVideoElement) => {
    if (!video.paused && !video.seeking) {
      callbacks.onPosition({
        positionMs: video.currentTime * 1000,
        capturedAtMs: performance.now(),
      });
    }
  });
  // Other rejections mean that pause() superseded play(), or also fire the error event.
  const handlePlayRejection = useEffectEvent((error: DOMException) => {
    if (error.name === 'NotAllowedError') {
      callbacks.onInterruption();
    }
  });

  useImperativeHandle(
    ref,
    () => ({
      seekTo: positionMs => {
        if (videoRef.current) {
          videoRef.current.currentTime = positionMs / 1000;
        }
      },
    }),
    [],
  );

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !url || isPaused) {
      return;
    }
    video.play().catch(error => handlePlayRejection(error));
    const timer = setInterval(
      () => reportPosition(video),
      POSITION_INTERVAL_MS,
    );
    // A phone's player keeps playing after a seek away from the end; a media element does not.
    video.onseeked = () => {
      if (!video.ended) {
        video.play().catch(error => handlePlayRejection(error));
      }
    };
    return () => {
      clearInterval(timer);
      video.onseeked = null;
      video.pause();
    };
  }, [url, isPaused]);

  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.playbackRate = rate;
    }
  }, [url, rate]);

  // A detached media element keeps loading until its source is cleared.
  useEffect(() => {
    const video = videoRef.current;
    return () => {
      video?.removeAttribute('src');
      video?.load();
    };
  }, []);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={url}
        muted={isMuted}
        playsInline
        preload="auto"
        style={VIDEO_STYLE}
        onLoadedMetadata={({currentTarget}) =>
          callbacks.onLoad({
            durationMs: currentTarget.duration * 1000,
            aspectRatio:
              currentTarget.videoWidth / currentTarget.videoHeight || undefined,
            textTracks: [],
          })
        }
        onSeeked={() => callbacks.onSeekComplete()}
        onPlaying={() => callbacks.onPlaybackStart()}
        onWaiting={() => callbacks.onBufferingChange(true)}
        onCanPlay={() => callbacks.onBufferingChange(false)}
        onEnded={() => callbacks.onEnd()}
        onError={({currentTarget}) =>
          callbacks.onError(
            new Error(`Cannot play ${uri}: ${currentTarget.error?.message}`),
          )
        }
      />
    </View>
  );
}
