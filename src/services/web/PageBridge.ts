import {createStore} from 'zustand/vanilla';
import type {
  MediaPlayingMessage,
  PageCommand,
  PageMessage,
} from '@/formats/pageProtocol';
import {parsePageMessage} from '@/formats/parsePageMessage';
import {createTrackSource} from '@/formats/track/createTrackSource';
import {HapticTrackError} from '@/formats/track/hapticTrack';
import {parseHapticTrack} from '@/formats/track/parseHapticTrack';
import {getWebOrigin} from '@/formats/webAddress';
import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {HapticTimeline} from '@/haptics/HapticTimeline';
import {MediaClock} from '@/haptics/MediaClock';
import {clampValue} from '@/utils/clampValue';
import {MessageRateLimiter, RATE_WINDOW_MS} from './MessageRateLimiter';

// Bounds the effect of a page that replaces `Date.now`.
const MAX_MESSAGE_AGE_MS = 1000;

export type TrackStatus = 'none' | 'loading' | 'ready' | 'failed';

interface TrackState {
  trackStatus: TrackStatus;
  trackId: string | null;
  timeline: HapticTimeline | null;
}

/** The web view's own title is stale in a single-page app, which sets it after the navigation. */
interface DocumentState {
  title: string;
  isFullScreen: boolean;
}

/** The user's choices. They last only while the browser stays on one origin. */
interface SiteChoices {
  isOn: boolean;
  isTipDismissed: boolean;
  /** When null, the default from Settings applies. */
  mix: number | null;
}

const NO_TRACK: TrackState = {
  trackStatus: 'none',
  trackId: null,
  timeline: null,
};
const BLANK_DOCUMENT: DocumentState = {title: '', isFullScreen: false};
const DEFAULT_CHOICES: SiteChoices = {
  isOn: false,
  isTipDismissed: false,
  mix: null,
};

/** Turns the untrusted messages of the current page into a timeline and a media clock. */
export class PageBridge {
  readonly clock = new MediaClock(CLOCK_FEEDS.webPage);
  readonly store = createStore<TrackState & DocumentState & SiteChoices>(
    () => ({
      ...NO_TRACK,
      ...BLANK_DOCUMENT,
      ...DEFAULT_CHOICES,
    }),
  );
  private readonly sendCommand: (command: PageCommand) => void;
  private rateLimiter = new MessageRateLimiter();
  private suspensionTimer: ReturnType<typeof setTimeout> | undefined;
  private pageOrigin: string | null = null;

  constructor(sendCommand: (command: PageCommand) => void) {
    this.sendCommand = sendCommand;
  }

  /** Call it after every navigation, and with null when no page is open. */
  setPageUrl(url: string | null): void {
    const origin = url === null ? null : getWebOrigin(url);
    if (origin !== this.pageOrigin) {
      this.pageOrigin = origin;
      this.store.setState({...BLANK_DOCUMENT, ...DEFAULT_CHOICES});
      this.clearTrack();
      this.resetRateLimit();
    }
    // A page's first messages can arrive before the navigation event, and fail the origin check.
    this.requestPageState();
  }

  pauseMedia(): void {
    this.clock.stop();
    this.sendCommand({type: 'pauseMedia'});
  }

  /** Returns false when the page is not in full screen. */
  exitFullScreen(): boolean {
    if (!this.store.getState().isFullScreen) {
      return false;
    }
    this.store.setState({isFullScreen: false});
    this.sendCommand({type: 'exitFullScreen'});
    return true;
  }

  receiveMessage(text: string, senderUrl: string): void {
    const isFromPage =
      this.pageOrigin !== null && getWebOrigin(senderUrl) === this.pageOrigin;
    if (!isFromPage || this.suspensionTimer !== undefined) {
      return;
    }
    if (!this.rateLimiter.admitMessage(text.length)) {
      this.suspendMessages();
      return;
    }
    const message = parsePageMessage(text);
    if (message) {
      this.applyMessage(message);
    }
  }

  private applyMessage(message: PageMessage): void {
    switch (message.type) {
      case 'noTrack':
        return this.clearTrack();
      case 'trackLoading':
        return this.clearTrack('loading');
      case 'trackFailed':
        return this.setTrack(message.trackId, null);
      case 'trackLoaded':
        return this.loadTrack(message.trackId, message.sourceUrl, message.text);
      case 'mediaStopped':
        return this.clock.stop();
      case 'mediaPlaying':
        return this.updateClock(message);
      case 'documentState':
        return this.store.setState({
          title: message.title,
          isFullScreen: message.isFullScreen,
        });
    }
  }

  private loadTrack(trackId: string, sourceUrl: string, text: string): void {
    if (trackId === this.store.getState().trackId) {
      return;
    }
    try {
      const source = createTrackSource(parseHapticTrack(text));
      const {durationMs} = source;
      this.setTrack(trackId, new HapticTimeline(source));
      this.sendCommand({type: 'followMedia', trackId, durationMs});
    } catch (error) {
      if (!(error instanceof HapticTrackError)) {
        throw error;
      }
      this.setTrack(trackId, null);
      this.logToPage(`${sourceUrl}: ${error.message}`);
    }
  }

  private setTrack(trackId: string, timeline: HapticTimeline | null): void {
    const trackStatus = timeline ? 'ready' : 'failed';
    this.clock.stop();
    this.store.setState({trackStatus, trackId, timeline});
  }

  private clearTrack(trackStatus: 'none' | 'loading' = 'none'): void {
    this.clock.stop();
    this.store.setState({...NO_TRACK, trackStatus});
  }

  private updateClock(message: MediaPlayingMessage): void {
    const ageMs = Date.now() - message.capturedAtEpochMs;
    const sample = {
      positionMs: message.positionMs,
      capturedAtMs:
        performance.now() - clampValue(ageMs, 0, MAX_MESSAGE_AGE_MS),
    };
    this.clock.setRate(message.rate);
    this.clock.start(sample);
    this.clock.addSample(sample);
  }

  private requestPageState(): void {
    const knownTrackId = this.store.getState().trackId;
    this.sendCommand({type: 'reportState', knownTrackId});
  }

  /** A dropped message could have replaced the track, so the track is discarded and requested again later. */
  private suspendMessages(): void {
    this.clearTrack();
    this.logToPage(
      `too many messages; haptics are suspended for ${RATE_WINDOW_MS} ms`,
    );
    this.suspensionTimer = setTimeout(() => {
      this.resetRateLimit();
      this.requestPageState();
    }, RATE_WINDOW_MS);
  }

  private resetRateLimit(): void {
    clearTimeout(this.suspensionTimer);
    this.suspensionTimer = undefined;
    this.rateLimiter = new MessageRateLimiter();
  }

  private logToPage(message: string): void {
    this.sendCommand({type: 'logError', message});
  }
}
