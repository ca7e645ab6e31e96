/** A lower level is played as silence: rounding it up would make the motor buzz constantly. */
export const PERCEPTIBLE_LEVEL = 0.02;
export const MAX_AMPLITUDE = 255;

// Motion relative to full amplitude, as the Glide project measured it on a Nothing Phone (2).
const MOTION_TABLE = [
  {amplitude: 15, motion: 0},
  {amplitude: 64, motion: 0.25},
  {amplitude: 96, motion: 0.55},
  {amplitude: 128, motion: 0.74},
  {amplitude: 192, motion: 0.92},
  {amplitude: MAX_AMPLITUDE, motion: 1},
];

/**
 * Maps a mixed level to the intensity of a `layered` or `envelope` engine.
 * The square root keeps the default mix, a gain of 0.5, firm.
 */
export function mapLevelToIntensity(level: number): number {
  return level < PERCEPTIBLE_LEVEL ? 0 : Math.sqrt(Math.min(1, level));
}

/** Maps a mixed level to the amplitude at which a `waveform` engine moves with that intensity. */
export function mapLevelToAmplitude(level: number): number {
  const motion = mapLevelToIntensity(level);
  if (motion === 0) {
    return 0;
  }
  const upperIndex = MOTION_TABLE.findIndex(row => row.motion >= motion);
  const lower = MOTION_TABLE[upperIndex - 1];
  const upper = MOTION_TABLE[upperIndex];
  const fraction = (motion - lower.motion) / (upper.motion - lower.motion);
  return Math.round(
    lower.amplitude + fraction * (upper.amplitude - lower.amplitude),
  );
}
