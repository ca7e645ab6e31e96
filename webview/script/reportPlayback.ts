import {postToApp} from './appChannel';

const REPORT_INTERVAL_MS = 100;
const MEDIA_EVENT_TYPES = [
  'playing',
  'pause',
  'seeking',
  'seeked',
  'waiting',
  'ratechange',
  'ended',
  'emptied',
  'error',
  // This event continues when a full-screen player makes the browser throttle the page's timers.
  'timeupdate',
];

function isAdvancing(media: HTMLMediaElement): boolean {
  return (
    !media.paused &&
    !media.seeking &&
    !media.ended &&
    !media.error &&
    media.playbackRate > 0 &&
    media.readyState >= HTMLMediaElement.HAVE_FUTURE_DATA
  );
}

/** Sends the position of the element that `getMedia` returns, at each change and periodically, until `signal` aborts. */
export function reportPlayback(
  getMedia: () => HTMLMediaElement | undefined,
  signal: AbortSignal,
): void {
  let playingMedia: HTMLMediaElement | undefined;

  // Media events do not bubble, but they can be captured. Adding a listener twice has no effect.
  function addMediaListeners(target: EventTarget): void {
    for (const type of MEDIA_EVENT_TYPES) {
      target.addEventListener(type, sendReport, {capture: true, signal});
    }
  }

  function sendReport(): void {
    const media = getMedia();
    if (media && !document.contains(media)) {
      // The events of a detached element, or of one in a shadow tree, never reach the document.
      addMediaListeners(media);
    }
    const previousMedia = playingMedia;
    playingMedia = media && isAdvancing(media) ? media : undefined;
    if (previousMedia && previousMedia !== playingMedia) {
      postToApp({type: 'mediaStopped'});
    }
    if (playingMedia) {
      postToApp({
        type: 'mediaPlaying',
        positionMs: playingMedia.currentTime * 1000,
        rate: playingMedia.playbackRate,
        capturedAtEpochMs: Date.now(),
      });
    }
  }

  addMediaListeners(document);
  const timer = setInterval(sendReport, REPORT_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  sendReport();
}
