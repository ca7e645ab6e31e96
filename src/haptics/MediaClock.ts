import type {Unsubscribe} from '@/types/subscription';
import {createEmitter} from '@/utils/createEmitter';
import type {ClockFeed} from './clockFeeds';
import {PositionFilter} from './PositionFilter';

// A settling player is at most 230 ms off, so a larger error is real.
const MAX_SETTLING_ERROR_MS = 300;

export interface PositionSample {
  positionMs: number;
  /** On the `performance.now()` clock. */
  capturedAtMs: number;
}

type ClockState = 'stopped' | 'running' | 'stalled';

/**
 * Estimates the media position at any instant: it extrapolates from an anchor, and
 * filtered position samples move that anchor.
 */
export class MediaClock {
  private readonly feed: ClockFeed;
  private readonly filter = new PositionFilter();
  private readonly changes = createEmitter();
  private state: ClockState = 'stopped';
  private rate = 1;
  private anchor: PositionSample = {positionMs: 0, capturedAtMs: 0};
  private correctionMs = 0;
  private reportedPositionMs = 0;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(feed: ClockFeed) {
    this.feed = feed;
  }

  /** False while stopped, and while the reported position is stalled. */
  isRunning(): boolean {
    return this.state === 'running';
  }

  getRate(): number {
    return this.rate;
  }

  getPositionMs(nowMs: number = performance.now()): number {
    const {positionMs, capturedAtMs} = this.anchor;
    return this.isRunning()
      ? positionMs + (nowMs - capturedAtMs) * this.rate + this.correctionMs
      : positionMs;
  }

  /** The position at the last start, stop, seek or rate change. */
  getAnchorPositionMs(): number {
    return this.anchor.positionMs;
  }

  /** Calls `listener` synchronously after a start, stop, stall, seek or rate change, but not after a correction. */
  subscribe(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  /** Runs a stopped clock from `anchor`, or from its position. A stalled clock takes `anchor` as a sample. */
  start(anchor?: PositionSample): void {
    if (this.state === 'stopped') {
      this.setState('running', anchor ?? this.capturePosition());
    } else if (this.state === 'stalled' && anchor) {
      this.addSample(anchor);
    }
  }

  stop(): void {
    if (this.state !== 'stopped') {
      this.setState('stopped', this.capturePosition());
    }
  }

  /** Stops at `positionMs`. Call `start` when playback resumes there. */
  seek(positionMs: number): void {
    this.setState('stopped', {positionMs, capturedAtMs: performance.now()});
  }

  setRate(rate: number): void {
    if (rate !== this.rate) {
      const anchor = this.capturePosition();
      this.rate = rate;
      this.setState(this.state, anchor);
    }
  }

  /** A stopped clock ignores samples. A stalled clock runs again once the position changes. */
  addSample(sample: PositionSample): void {
    if (
      this.state === 'stopped' ||
      sample.capturedAtMs < this.anchor.capturedAtMs
    ) {
      return;
    }
    if (sample.positionMs === this.reportedPositionMs) {
      // A position that moves in steps is never exact, so it must not fill the filter.
      this.filter.reset();
    } else if (this.state === 'stalled') {
      this.setState('running', sample);
    } else {
      this.recordProgress(sample.positionMs);
      this.correctPosition(sample);
    }
  }

  private capturePosition(): PositionSample {
    const capturedAtMs = performance.now();
    return {positionMs: this.getPositionMs(capturedAtMs), capturedAtMs};
  }

  private correctPosition({positionMs, capturedAtMs}: PositionSample): void {
    // The thresholds are in real time, which is what the user feels at every rate.
    const errorMs = (positionMs - this.getPositionMs(capturedAtMs)) / this.rate;
    const isSettling =
      capturedAtMs - this.anchor.capturedAtMs < this.feed.settlingMs;
    if (!isSettling || Math.abs(errorMs) > MAX_SETTLING_ERROR_MS) {
      this.correctionMs += this.filter.computeCorrectionMs(errorMs) * this.rate;
    }
  }

  private recordProgress(positionMs: number): void {
    this.reportedPositionMs = positionMs;
    clearTimeout(this.stallTimer);
    if (this.isRunning() && Number.isFinite(this.feed.stallTimeoutMs)) {
      this.stallTimer = setTimeout(() => {
        this.setState('stalled', {positionMs, capturedAtMs: performance.now()});
      }, this.feed.stallTimeoutMs);
    }
  }

  private setState(state: ClockState, anchor: PositionSample): void {
    this.state = state;
    this.anchor = anchor;
    this.correctionMs = 0;
    this.filter.reset();
    this.recordProgress(anchor.positionMs);
    this.changes.emit();
  }
}
