import type {Playback} from '@/formats/desktopMessages';
import type {Unsubscribe} from '@/types/subscription';

const POSITION_INTERVAL_MS = 50;

// A hidden tab's timers are throttled, but `timeupdate` still fires four times a second.
const REPORTED_EVENTS = [
  'playing',
  'pause',
  'waiting',
  'seeking',
  'seeked',
  'ratechange',
  'timeupdate',
  'error',
];

function readPlayback(video: HTMLVideoElement, eventType?: string): Playback {
  // A short seek can finish before its event is dispatched, and phones must still re-anchor.
  const isSeeking = video.seeking || eventType === 'seeking';
  const canAdvance =
    video.readyState >= video.HAVE_FUTURE_DATA &&
    video.playbackRate > 0 &&
    !video.error;
  return {
    isPlaying: !video.paused && !isSeeking && canAdvance,
    positionMs: Math.max(0, video.currentTime * 1000),
    rate: video.playbackRate > 0 ? video.playbackRate : 1,
  };
}

/** Reports the state of `video` now, at every change, and regularly while it plays. */
export function subscribeToPlayback(
  video: HTMLVideoElement,
  listener: (playback: Playback) => void,
): Unsubscribe {
  const subscription = new AbortController();
  for (const eventType of REPORTED_EVENTS) {
    video.addEventListener(
      eventType,
      () => listener(readPlayback(video, eventType)),
      {
        signal: subscription.signal,
      },
    );
  }
  const timer = setInterval(() => {
    if (!video.paused) {
      listener(readPlayback(video));
    }
  }, POSITION_INTERVAL_MS);
  listener(readPlayback(video));

  return () => {
    subscription.abort();
    clearInterval(timer);
  };
}
