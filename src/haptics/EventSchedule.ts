import type {EngineInfo, HapticEvent} from './engineTypes';
import type {BuildResult, Cursors, EventBuilder} from './events/builderTypes';
import {createEventBuilder} from './events/createEventBuilder';
import type {MediaClock} from './MediaClock';
import {computeGains, filterTaps, type MixSettings} from './mixing';
import type {TimelineFrames} from './timelineTypes';

export const LOOKAHEAD_MS = 200;
// A tap is dropped once its sound is this far in the past.
const MAX_TAP_LATENESS_MS = 30;
// A tap that a correction skipped is no later than the taps before it were, so it can still be
// submitted for this long after the reschedule.
const SKIPPED_TAP_TIMEOUT_MS = 50;

export interface EventSink {
  getEngineInfo(): EngineInfo;
  play(events: HapticEvent[]): boolean;
  stop(): void;
}

interface SubmitResult {
  status: 'accepted' | 'refused' | 'empty';
  droppedTapCount: number;
}

interface Submission {
  /** The playhead minus `performance.now()`. Only a correction of the clock changes it. */
  playheadOffsetMs: number;
  /** The range of playback time whose taps were submitted. */
  tapsFromMs: number;
  tapsUntilMs: number;
  /** The playback time at which its last event has ended. */
  endMs: number;
}

/**
 * The events submitted between one start and the next `stop` call, at one playback rate and
 * output offset. Its playhead is the playback time that an event with no delay represents.
 */
export class EventSchedule {
  readonly outputOffsetMs: number;
  private readonly engine: EventSink;
  private readonly clock: MediaClock;
  private readonly builder: EventBuilder;
  private readonly rate: number;
  private readonly startLatencyMs: number;
  /** On the `performance.now()` clock. */
  private readonly keepsLateTapsUntilMs: number;
  private cursors: Cursors;
  private submissions: Submission[] = [];

  /** Taps before `firstTapPositionMs`, a media time, have been played by an earlier schedule. */
  constructor(
    engine: EventSink,
    clock: MediaClock,
    outputOffsetMs: number,
    firstTapPositionMs?: number,
  ) {
    const engineInfo = engine.getEngineInfo();
    this.engine = engine;
    this.clock = clock;
    this.builder = createEventBuilder(engineInfo);
    this.rate = clock.getRate();
    this.startLatencyMs = engineInfo.startLatencyMs;
    this.outputOffsetMs = outputOffsetMs;
    this.keepsLateTapsUntilMs =
      firstTapPositionMs === undefined
        ? -Infinity
        : performance.now() + SKIPPED_TAP_TIMEOUT_MS;

    // With an output offset the playhead starts before the anchor, where nothing is heard.
    const startMs = Math.max(
      clock.getAnchorPositionMs() / this.rate,
      this.getTapDeadlineMs(this.getPlayheadMs(performance.now())),
    );
    this.cursors = {
      main: startMs,
      bass: startMs,
      taps:
        firstTapPositionMs === undefined
          ? startMs
          : firstTapPositionMs / this.rate,
    };
  }

  /** Submits the events that start within `LOOKAHEAD_MS`. Refused events are built again by the next call. */
  submitDueEvents(frames: TimelineFrames, settings: MixSettings): SubmitResult {
    const nowMs = performance.now();
    const playheadMs = this.getPlayheadMs(nowMs);
    const earliestMs = playheadMs + this.builder.attackMs;
    const remainingTaps = filterTaps(frames.taps, settings.tapFilter).filter(
      tap => tap.timeMs / this.rate >= this.cursors.taps,
    );
    this.cursors = {
      main: Math.max(this.cursors.main, earliestMs),
      bass: Math.max(this.cursors.bass, earliestMs),
      taps:
        nowMs < this.keepsLateTapsUntilMs
          ? this.cursors.taps
          : Math.max(this.cursors.taps, this.getTapDeadlineMs(playheadMs)),
    };
    const taps = remainingTaps
      .filter(tap => tap.timeMs / this.rate >= this.cursors.taps)
      .map(({timeMs, strength, sharpness}) => ({
        timeMs: Math.max(timeMs / this.rate, earliestMs),
        strength,
        sharpness,
      }));

    const buildResult = this.builder.buildEvents({
      frames,
      rate: this.rate,
      gains: computeGains(settings),
      taps,
      cursors: this.cursors,
      untilMs: earliestMs + LOOKAHEAD_MS,
    });
    return {
      status: this.playEvents(buildResult),
      droppedTapCount: remainingTaps.length - taps.length,
    };
  }

  /** Returns how far the clock has been corrected since the oldest unfinished event was submitted. */
  measureDriftMs(): number {
    const nowMs = performance.now();
    const [oldest] = this.listActiveSubmissions(nowMs);
    return oldest
      ? this.getPlayheadMs(nowMs) - (nowMs + oldest.playheadOffsetMs)
      : 0;
  }

  /** Stops the engine and returns the media time from which the taps have not been played. */
  cancel(): number {
    const nowMs = performance.now();
    this.engine.stop();
    const current = this.submissions.find(
      submission =>
        nowMs + submission.playheadOffsetMs < submission.tapsUntilMs,
    );
    const playedUntilMs = current
      ? Math.max(current.tapsFromMs, nowMs + current.playheadOffsetMs)
      : this.cursors.taps;
    return playedUntilMs * this.rate;
  }

  private playEvents({events, cursors}: BuildResult): SubmitResult['status'] {
    // Building takes time, so the delays are measured from a new reading.
    const nowMs = performance.now();
    const playheadMs = this.getPlayheadMs(nowMs);
    const engineEvents = events.map(({startMs, ...event}) => ({
      ...event,
      delayMs: Math.max(0, startMs - playheadMs),
    }));
    if (engineEvents.length > 0 && !this.engine.play(engineEvents)) {
      return 'refused';
    }

    this.submissions = this.listActiveSubmissions(nowMs);
    if (engineEvents.length > 0 || cursors.taps > this.cursors.taps) {
      this.submissions.push({
        playheadOffsetMs: playheadMs - nowMs,
        tapsFromMs: this.cursors.taps,
        tapsUntilMs: cursors.taps,
        endMs: Math.max(cursors.main, cursors.bass),
      });
    }
    this.cursors = cursors;
    return engineEvents.length > 0 ? 'accepted' : 'empty';
  }

  private listActiveSubmissions(nowMs: number): Submission[] {
    return this.submissions.filter(
      submission => nowMs + submission.playheadOffsetMs < submission.endMs,
    );
  }

  private getPlayheadMs(nowMs: number): number {
    const leadMs = this.startLatencyMs - this.outputOffsetMs;
    return this.clock.getPositionMs(nowMs) / this.rate + leadMs;
  }

  private getTapDeadlineMs(playheadMs: number): number {
    return playheadMs - this.startLatencyMs - MAX_TAP_LATENESS_MS;
  }
}
