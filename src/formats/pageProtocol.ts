// What the app and its page script exchange. The page script bundles this file, so it imports no library.
import {APP_VERSION} from '@/utils/appVersion';

export const USER_AGENT_MARKER = `Tunefelt/${APP_VERSION}`;
export const COMMAND_EVENT_TYPE = 'tunefeltcommand';

export interface MediaPlayingMessage {
  type: 'mediaPlaying';
  positionMs: number;
  rate: number;
  /** `Date.now()` when `positionMs` was read: the only clock that the page and the app share. */
  capturedAtEpochMs: number;
}

/** `trackId` identifies one attempt to load a track. */
export type TrackMessage =
  | {type: 'noTrack'}
  | {type: 'trackLoading'}
  | {type: 'trackLoaded'; trackId: string; sourceUrl: string; text: string}
  | {type: 'trackFailed'; trackId: string};

/** Sent by the page. `mediaStopped` covers a pause, a seek, a stall and the end. */
export type PageMessage =
  | TrackMessage
  | MediaPlayingMessage
  | {type: 'mediaStopped'}
  | {type: 'documentState'; title: string; isFullScreen: boolean};

/** Sent by the app. */
export type PageCommand =
  /** The page sends its document state again, and its track unless that is `knownTrackId`. */
  | {type: 'reportState'; knownTrackId: string | null}
  | {type: 'followMedia'; trackId: string; durationMs: number}
  | {type: 'pauseMedia'}
  | {type: 'exitFullScreen'}
  | {type: 'logError'; message: string};

export function createCommandScript(command: PageCommand): string {
  const eventOptions = JSON.stringify({detail: command});
  return `window.dispatchEvent(new CustomEvent('${COMMAND_EVENT_TYPE}', ${eventOptions}));`;
}
