import type {CurvePoint} from '@/haptics/createPointTimelineSource';
import type {Tap} from '@/haptics/timelineTypes';

export const TRACK_FORMAT_VERSION = 1;
export const MAX_TRACK_SIZE_BYTES = 5 * 1024 * 1024;
export const MAX_TRACK_DURATION_MS = 24 * 60 * 60 * 1000;

/** The track format stores no sharpness, so each list plays at a fixed one. Rumble plays as the bass layer. */
export const TRACK_SHARPNESS = {buzz: 0.9, events: 0.6} as const;

/** The published JSON format. `t` is in ms; `i` (intensity) and `s` (strength) are 0 to 1. */
export interface HapticTrackFile {
  version: typeof TRACK_FORMAT_VERSION;
  durationMs: number;
  rumble: {t: number; i: number}[];
  buzz: {t: number; i: number}[];
  events: {t: number; s: number}[];
}

/** A parsed track. Each list is sorted by time and ends within `durationMs`. */
export interface HapticTrack {
  durationMs: number;
  rumble: CurvePoint[];
  buzz: CurvePoint[];
  events: Tap[];
}

/** A parsed AHAP file. Each list is sorted by time. */
export interface AhapTrack {
  durationMs: number;
  /** Of the continuous events, before the controls apply. */
  intensity: CurvePoint[];
  sharpness: CurvePoint[];
  /** Multiplies `intensity`. */
  intensityControl: CurvePoint[];
  /** Adds to `sharpness`; -1 to 1. */
  sharpnessControl: CurvePoint[];
  events: Tap[];
}

/** Its message names the invalid field and is written for the site's developer. */
export class HapticTrackError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'HapticTrackError';
  }
}
