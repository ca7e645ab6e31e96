import type {Tap} from '@/haptics/timelineTypes';

// A motor reaches a third of its strength in 30 ms, and all of it in 80 ms.
const MIN_PULSE_MS = 30;
export const MAX_PULSE_MS = 80;
/** Closer pulses blur into one. */
export const MIN_PULSE_INTERVAL_MS = 70;
// Leaves time for a rest and for the continuous layers between fast taps.
const MAX_DUTY_CYCLE = 0.4;
// Amplitude alone cannot render pitch, so a sharper tap is a shorter one.
const SHARPNESS_SHORTENING = 0.6;

/** A tap as one motor plays it. */
export interface Pulse extends Tap {
  endMs: number;
}

/** Keeps the strongest taps that are `MIN_PULSE_INTERVAL_MS` apart. Of equal taps, the earlier is kept. */
function thinTaps(taps: Tap[]): Tap[] {
  const isRemoved = taps.map(() => false);
  const indicesByStrength = taps
    .map((_, index) => index)
    .sort((a, b) => taps[b].strength - taps[a].strength || a - b);

  const removeNeighbours = (keptIndex: number, direction: 1 | -1): void => {
    for (
      let index = keptIndex + direction;
      index >= 0 &&
      index < taps.length &&
      Math.abs(taps[index].timeMs - taps[keptIndex].timeMs) <
        MIN_PULSE_INTERVAL_MS;
      index += direction
    ) {
      isRemoved[index] = true;
    }
  };

  for (const index of indicesByStrength) {
    if (!isRemoved[index]) {
      removeNeighbours(index, -1);
      removeNeighbours(index, 1);
    }
  }
  return taps.filter((_, index) => !isRemoved[index]);
}

export function createPulses(taps: Tap[]): Pulse[] {
  return thinTaps(taps).map(
    ({timeMs, strength, sharpness}, index, keptTaps) => {
      const weight = strength * (1 - SHARPNESS_SHORTENING * sharpness);
      const intervalMs = (keptTaps[index + 1]?.timeMs ?? Infinity) - timeMs;
      const durationMs = Math.min(
        MIN_PULSE_MS + weight * (MAX_PULSE_MS - MIN_PULSE_MS),
        Math.max(MIN_PULSE_MS, MAX_DUTY_CYCLE * intervalMs),
      );
      return {timeMs, strength, sharpness, endMs: timeMs + durationMs};
    },
  );
}
