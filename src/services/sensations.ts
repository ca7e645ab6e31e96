import type {
  CurvePoint,
  PointTimeline,
} from '@/haptics/createPointTimelineSource';

export interface Sensation {
  timeline: PointTimeline;
  /** 0 plays only the bass layer and 100 only the main layer. */
  mix: number;
}

// Leaves time for the motor lead, so that the first pulse is complete.
const START_MS = 120;
const RAMP_MS = 20;

function listStartTimes(count: number, intervalMs: number): number[] {
  return Array.from(
    {length: count},
    (_, index) => START_MS + index * intervalMs,
  );
}

/** One pulse per start time: full strength for `holdMs`, then a fade over `releaseMs`. */
function createPulses(
  startTimesMs: number[],
  holdMs: number,
  releaseMs: number,
): CurvePoint[] {
  return startTimesMs.flatMap(timeMs => [
    {timeMs, value: 0},
    {timeMs: timeMs + RAMP_MS, value: 1},
    {timeMs: timeMs + holdMs, value: 1},
    {timeMs: timeMs + holdMs + releaseMs, value: 0},
  ]);
}

/** The demonstrations of the "What am I feeling?" sheet. */
export const SENSATIONS = {
  melody: {
    mix: 100,
    timeline: {
      durationMs: 2200,
      mainIntensity: createPulses(listStartTimes(4, 500), 320, 60),
      mainSharpness: [
        {timeMs: 0, value: 0.2},
        {timeMs: 2200, value: 1},
      ],
    },
  },
  taps: {
    mix: 50,
    timeline: {
      durationMs: 2000,
      taps: listStartTimes(7, 280).map((timeMs, index) => ({
        timeMs,
        strength: index % 2 === 0 ? 1 : 0.5,
        sharpness: 0.6,
      })),
    },
  },
  bass: {
    mix: 0,
    timeline: {
      durationMs: 2300,
      bassIntensity: createPulses(listStartTimes(2, 1100), 500, 450),
    },
  },
  motorTest: {
    mix: 100,
    timeline: {
      durationMs: 2000,
      mainIntensity: createPulses(listStartTimes(3, 600), 400, RAMP_MS),
    },
  },
} satisfies Record<string, Sensation>;

export type SensationName = keyof typeof SENSATIONS;
