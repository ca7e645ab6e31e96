import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MediaClock, PositionSample} from '@/haptics/MediaClock';
import type {AppLifecycleState} from '@/platform/PlatformServices';
import type {
  EmbeddedTextTrack,
  LoadedMedia,
  VideoViewHandle,
} from '@/platform/videoView';
import type {ReadonlyStore, Unsubscribe} from '@/types/subscription';
import {clampValue} from '@/utils/clampValue';

export const SKIP_INTERVAL_MS = 10_000;
/** iOS never reports the completion of a seek to the current position. */
export const SEEK_TIMEOUT_MS = 1000;
// A position in this range after that of the stopped clock shows that the media has advanced
// from there. Any other position dates from before a seek.
const ADVANCE_RANGE_MS = {minimum: 5, maximum: 300};
const DEFAULT_ASPECT_RATIO = 16 / 9;

type PlaybackStatus = 'paused' | 'playing' | 'ended' | 'failed';

interface PlaybackState {
  /** `playing` is the user's request: it also holds during loading, seeking and buffering. */
  status: PlaybackStatus;
  isLoaded: boolean;
  isBuffering: boolean;
  isRepeating: boolean;
  rate: number;
  durationMs: number;
  textTracks: EmbeddedTextTrack[];
  aspectRatio: number;
  /** Each attempt needs a new video view. */
  loadAttempt: number;
}

interface PlaybackOptions {
  clock: MediaClock;
  appState: ReadonlyStore<AppLifecycleState>;
  /** When false, `play` has no effect. */
  isPlayable: boolean;
  /** Applies until the video view reports a duration. */
  durationMs: number;
  startPositionMs: number;
}

/**
 * The rules of playback. It tells a video view what to do through `state` and the
 * view's handle, and runs `clock` exactly while the media advances.
 */
export class PlaybackController {
  readonly clock: MediaClock;
  readonly isPlayable: boolean;
  readonly state: ReadonlyStore<PlaybackState>;
  private readonly store: StoreApi<PlaybackState>;
  private readonly appState: ReadonlyStore<AppLifecycleState>;
  private view: VideoViewHandle | null = null;
  private isStartPending = false;
  private seekTargetMs: number | null = null;
  private seekTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: PlaybackOptions) {
    this.clock = options.clock;
    this.appState = options.appState;
    this.isPlayable = options.isPlayable;
    this.store = createStore<PlaybackState>(() => ({
      status: 'paused',
      isLoaded: false,
      isBuffering: false,
      isRepeating: false,
      rate: 1,
      durationMs: options.durationMs,
      textTracks: [],
      aspectRatio: DEFAULT_ASPECT_RATIO,
      loadAttempt: 0,
    }));
    this.state = this.store;
    this.clock.seek(options.startPositionMs);
  }

  /** Pauses whenever the app leaves the foreground, and once more on unsubscription. */
  subscribeToAppState(): Unsubscribe {
    const unsubscribe = this.appState.subscribe(({isForeground}) => {
      if (!isForeground) {
        this.pause();
      }
    });
    return () => {
      unsubscribe();
      this.pause();
    };
  }

  play(): void {
    const {status} = this.store.getState();
    const {isForeground} = this.appState.getState();
    if (
      !this.isPlayable ||
      !isForeground ||
      status === 'playing' ||
      status === 'failed'
    ) {
      return;
    }
    if (status === 'ended') {
      this.seekTo(0);
    }
    this.isStartPending = true;
    this.updateState({status: 'playing'});
  }

  pause(): void {
    if (this.store.getState().status === 'playing') {
      this.updateState({status: 'paused'});
    }
  }

  togglePlayback(): void {
    if (this.store.getState().status === 'playing') {
      this.pause();
    } else {
      this.play();
    }
  }

  replay(): void {
    this.seekTo(0);
    this.play();
  }

  seekTo(positionMs: number): void {
    const {status, isLoaded, durationMs} = this.store.getState();
    const targetMs = Math.round(clampValue(positionMs, 0, durationMs));
    this.clearSeek();
    this.clock.seek(targetMs);
    if (!isLoaded) {
      return;
    }
    this.seekTargetMs = targetMs;
    this.seekTimer = setTimeout(
      () => this.handleSeekComplete(),
      SEEK_TIMEOUT_MS,
    );
    this.view?.seekTo(targetMs);
    if (positionMs >= durationMs) {
      this.handleEnd();
    } else if (status === 'ended') {
      this.updateState({status: 'paused'});
    }
  }

  seekBy(offsetMs: number): void {
    this.seekTo(this.clock.getPositionMs() + offsetMs);
  }

  setRate(rate: number): void {
    this.clock.setRate(rate);
    this.updateState({rate});
  }

  setRepeating(isRepeating: boolean): void {
    this.updateState({isRepeating});
  }

  /** After a failure, loads the media again and stays paused at the same position. */
  reloadMedia(): void {
    const {loadAttempt} = this.store.getState();
    this.updateState({status: 'paused', loadAttempt: loadAttempt + 1});
  }

  attachView(view: VideoViewHandle | null): void {
    this.view = view;
  }

  handleLoad({durationMs, textTracks, aspectRatio}: LoadedMedia): void {
    const previousState = this.store.getState();
    this.store.setState({
      isLoaded: true,
      textTracks,
      aspectRatio: aspectRatio ?? DEFAULT_ASPECT_RATIO,
      // Some containers state no duration.
      durationMs:
        Number.isFinite(durationMs) && durationMs > 0
          ? durationMs
          : previousState.durationMs,
    });
    const positionMs = this.clock.getPositionMs();
    if (!previousState.isLoaded && positionMs > 0) {
      this.seekTo(positionMs);
    }
    this.updateClock();
  }

  handlePlaybackStart(): void {
    this.isStartPending = false;
    this.updateClock();
  }

  handlePosition(sample: PositionSample): void {
    if (this.isAdvancing()) {
      this.clock.addSample(sample);
      return;
    }
    const advanceMs = sample.positionMs - this.clock.getPositionMs();
    if (
      advanceMs < ADVANCE_RANGE_MS.minimum ||
      advanceMs > ADVANCE_RANGE_MS.maximum
    ) {
      return;
    }
    if (this.store.getState().status === 'playing') {
      // The sample replaces a start or seek event that is late or missing.
      this.isStartPending = false;
      this.clearSeek();
      this.updateClock(sample);
    } else if (this.seekTargetMs === null) {
      // The player stops slightly later than the clock, and will resume from there.
      this.clock.seek(sample.positionMs);
    }
  }

  handleSeekComplete(): void {
    this.clearSeek();
    this.updateClock();
  }

  handleBufferingChange(isBuffering: boolean): void {
    this.updateState({isBuffering});
  }

  handleEnd(): void {
    // ExoPlayer reports the end again when it is unpaused just before the seek to 0 arrives.
    if (this.seekTargetMs === 0) {
      return;
    }
    const {status, isRepeating, durationMs} = this.store.getState();
    if (isRepeating && status === 'playing') {
      this.seekTo(0);
    } else {
      this.clearSeek();
      this.store.setState({status: 'ended'});
      this.clock.seek(durationMs);
    }
  }

  handleError(): void {
    this.clearSeek();
    this.updateState({status: 'failed', isLoaded: false, isBuffering: false});
  }

  private clearSeek(): void {
    clearTimeout(this.seekTimer);
    this.seekTargetMs = null;
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.store.setState(changes);
    this.updateClock();
  }

  private isAdvancing(): boolean {
    const {status, isLoaded, isBuffering} = this.store.getState();
    return (
      status === 'playing' &&
      isLoaded &&
      !isBuffering &&
      !this.isStartPending &&
      this.seekTargetMs === null
    );
  }

  private updateClock(anchor?: PositionSample): void {
    if (this.isAdvancing()) {
      this.clock.start(anchor);
    } else {
      this.clock.stop();
    }
  }
}
