/** The metronome of the timing check. scripts/sample renders it to timing.m4a. */
export const TIMING_CLICKS = {
  firstClickMs: 500,
  intervalMs: 1000,
  durationMs: 60000,
} as const;
