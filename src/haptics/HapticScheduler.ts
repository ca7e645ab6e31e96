import type {Unsubscribe} from '@/types/subscription';
import {createThrottle} from '@/utils/createThrottle';
import {MAX_SEGMENT_MS} from './events/builderTypes';
import {EventSchedule, LOOKAHEAD_MS, type EventSink} from './EventSchedule';
import type {HapticTimeline} from './HapticTimeline';
import type {MediaClock} from './MediaClock';
import {
  computeMeterLevels,
  SILENT_LEVELS,
  TAP_DECAY_MS,
  type MeterLevels,
} from './meterLevels';
import type {MixSettings} from './mixing';
import type {TimelineFrames} from './timelineTypes';

export const TICK_INTERVAL_MS = 50;
const MAX_DRIFT_MS = 20;
// A larger drift is a seek or a loop that the player did not announce, so played taps are due again.
const MIN_SEEK_DRIFT_MS = 500;
const RESUBMIT_INTERVAL_MS = 250;
const REFUSAL_RETRY_MS = 15;
// Core Haptics can take seconds to start, and refuses events meanwhile.
const REFUSAL_TIMEOUT_MS = 3000;
// The margin covers the motor lead and the silence or tap that ends the longest segment.
const READ_AHEAD_MS = LOOKAHEAD_MS + MAX_SEGMENT_MS + 800;
const PREFETCH_MS = 2000;

export interface SchedulerParameters extends MixSettings {
  /** Shifts the vibration later than the clock. */
  outputOffsetMs: number;
}

export interface SchedulerStatistics {
  driftMs: number;
  rescheduleCount: number;
  droppedEventCount: number;
}

export type SchedulerFailure = 'engineUnavailable' | 'timelineUnreadable';

interface SchedulerOptions {
  engine: EventSink;
  timeline: HapticTimeline;
  clock: MediaClock;
  parameters: SchedulerParameters;
  /** Called on every tick, and with silent levels on stopping. */
  onLevels?(levels: MeterLevels): void;
  /** Called on every tick for as long as the failure lasts. The scheduler keeps retrying. */
  onFailure(failure: SchedulerFailure): void;
}

/** While it is enabled and the clock runs, keeps the engine supplied with the events of a timeline. */
export class HapticScheduler {
  private readonly options: SchedulerOptions;
  private readonly unsubscribeFromClock: Unsubscribe;
  private readonly resubmission = createThrottle(
    () => this.reschedule(),
    RESUBMIT_INTERVAL_MS,
  );
  private readonly statistics: SchedulerStatistics = {
    driftMs: 0,
    rescheduleCount: 0,
    droppedEventCount: 0,
  };
  private parameters: SchedulerParameters;
  private isEnabled = false;
  private isLoading = false;
  private schedule: EventSchedule | null = null;
  private tickTimer: ReturnType<typeof setInterval> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private refusedSinceMs: number | null = null;

  /** Starts disabled, and loads the timeline at the clock's position. */
  constructor(options: SchedulerOptions) {
    this.options = options;
    this.parameters = options.parameters;
    this.unsubscribeFromClock = options.clock.subscribe(() =>
      this.followClock(),
    );
    this.followClock();
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled !== this.isEnabled) {
      this.isEnabled = isEnabled;
      this.followClock();
    }
  }

  /** Resubmits at once, then at most every `RESUBMIT_INTERVAL_MS` while changes continue. */
  setParameters(changes: Partial<SchedulerParameters>): void {
    const keys = Object.keys(changes) as (keyof SchedulerParameters)[];
    const hasChanged = keys.some(key => changes[key] !== this.parameters[key]);
    this.parameters = {...this.parameters, ...changes};
    if (hasChanged && this.schedule) {
      this.resubmission.requestRun();
    }
  }

  /** Applies a throttled change at once, at the end of a drag. */
  flushParameters(): void {
    this.resubmission.flush();
  }

  /** Cancels the submitted events and submits again from the current position. */
  reschedule(): void {
    if (this.schedule) {
      const isSeek =
        Math.abs(this.schedule.measureDriftMs()) > MIN_SEEK_DRIFT_MS;
      const firstTapPositionMs = this.schedule.cancel();
      this.statistics.rescheduleCount++;
      this.startSchedule(isSeek ? undefined : firstTapPositionMs);
    }
  }

  getStatistics(): SchedulerStatistics {
    return {...this.statistics};
  }

  dispose(): void {
    this.unsubscribeFromClock();
    this.stopSchedule();
  }

  private followClock(): void {
    if (!this.isEnabled || !this.options.clock.isRunning()) {
      this.stopSchedule();
      this.prefetchFrames();
    } else if (this.schedule) {
      this.reschedule();
    } else {
      this.tickTimer = setInterval(() => this.runTick(), TICK_INTERVAL_MS);
      this.startSchedule();
    }
  }

  private startSchedule(firstTapPositionMs?: number): void {
    const {engine, clock} = this.options;
    this.schedule = new EventSchedule(
      engine,
      clock,
      this.parameters.outputOffsetMs,
      firstTapPositionMs,
    );
    this.runTick();
  }

  private stopSchedule(): void {
    if (this.schedule) {
      this.schedule.cancel();
      this.schedule = null;
      this.refusedSinceMs = null;
      this.resubmission.cancel();
      clearInterval(this.tickTimer);
      clearTimeout(this.retryTimer);
      this.options.onLevels?.(SILENT_LEVELS);
    }
  }

  private runTick(): void {
    if (!this.schedule) {
      return;
    }
    this.statistics.driftMs = this.schedule.measureDriftMs();
    if (Math.abs(this.statistics.driftMs) > MAX_DRIFT_MS) {
      this.reschedule();
      return;
    }

    const positionMs = this.getHeardPositionMs();
    const frames = this.options.timeline.readRange(
      ...this.getReadRange(positionMs),
    );
    if (frames) {
      this.submitDueEvents(this.schedule, frames);
      this.options.onLevels?.(
        computeMeterLevels(frames, positionMs, this.parameters),
      );
    }
    this.prefetchFrames();
  }

  private submitDueEvents(
    schedule: EventSchedule,
    frames: TimelineFrames,
  ): void {
    const {status, droppedTapCount} = schedule.submitDueEvents(
      frames,
      this.parameters,
    );
    this.statistics.droppedEventCount += droppedTapCount;
    if (status === 'accepted') {
      this.refusedSinceMs = null;
    } else if (status === 'refused') {
      this.handleRefusal();
    }
  }

  private handleRefusal(): void {
    this.refusedSinceMs ??= performance.now();
    if (performance.now() - this.refusedSinceMs >= REFUSAL_TIMEOUT_MS) {
      this.options.onFailure('engineUnavailable');
    } else {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.runTick(), REFUSAL_RETRY_MS);
    }
  }

  private async prefetchFrames(): Promise<void> {
    const {timeline, onFailure} = this.options;
    const [startMs, endMs] = this.getReadRange(this.getHeardPositionMs());
    if (
      this.isLoading ||
      timeline.isRangeCached(startMs, endMs + PREFETCH_MS)
    ) {
      return;
    }
    this.isLoading = true;
    try {
      await timeline.loadRange(startMs, endMs + PREFETCH_MS);
    } catch {
      // While stopped nothing is missed; the first tick repeats the load and reports it.
      if (this.schedule) {
        onFailure('timelineUnreadable');
      }
      return;
    } finally {
      this.isLoading = false;
    }
    this.runTick();
    // A seek during the load needs another range.
    await this.prefetchFrames();
  }

  private getHeardPositionMs(): number {
    const {clock} = this.options;
    // While a change is throttled, the schedule still has the previous offset.
    const {outputOffsetMs} = this.schedule ?? this.parameters;
    return clock.getPositionMs() - outputOffsetMs * clock.getRate();
  }

  private getReadRange(positionMs: number): [startMs: number, endMs: number] {
    return [
      positionMs - TAP_DECAY_MS,
      positionMs + READ_AHEAD_MS * this.options.clock.getRate(),
    ];
  }
}
