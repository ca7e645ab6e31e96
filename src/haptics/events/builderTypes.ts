import type {ContinuousEvent, TransientEvent} from '@/haptics/engineTypes';
import type {PerChannel} from '@/haptics/mixing';
import type {Tap, TimelineFrames} from '@/haptics/timelineTypes';

// Event builders work in playback time: media time divided by the playback rate.
// A millisecond of it is a real millisecond, so the motor's limits hold at every speed.

export const MAX_SEGMENT_MS = 5000;
/** A strong tap ends a segment only after this long, because every restart costs a dip. */
export const MIN_SEGMENT_MS = 400;

/** The playback time up to which each channel has been built. */
export type Cursors = PerChannel<number>;

export interface BuildRequest {
  /** From the earliest cursor until more than `MAX_SEGMENT_MS` after `untilMs`. */
  frames: TimelineFrames;
  rate: number;
  gains: PerChannel<number>;
  /** The taps that remain to be played, in playback time. */
  taps: Tap[];
  cursors: Cursors;
  /** Every event that starts before this time is built. */
  untilMs: number;
}

export type TimedEvent = {startMs: number} & (
  Omit<TransientEvent, 'delayMs'> | Omit<ContinuousEvent, 'delayMs'>
);

export interface BuildResult {
  events: TimedEvent[];
  cursors: Cursors;
}

export interface EventBuilder {
  /** How long before its content an event can start. */
  attackMs: number;
  buildEvents(request: BuildRequest): BuildResult;
}
