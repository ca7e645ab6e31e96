import {
  createSilentFrames,
  FRAME_DURATION_MS,
  type Tap,
  type TimelineSource,
} from './timelineTypes';

const DEFAULT_MAIN_SHARPNESS = 0.5;

export interface CurvePoint {
  timeMs: number;
  value: number;
}

/** Every list is sorted by time. A curve is linear between its points and 0 outside them. */
export interface PointTimeline {
  durationMs: number;
  mainIntensity?: readonly CurvePoint[];
  /** A curve or a constant. */
  mainSharpness?: readonly CurvePoint[] | number;
  bassIntensity?: readonly CurvePoint[];
  taps?: readonly Tap[];
}

/** Returns the index of the first item at or after `timeMs`. */
function findLowerBound(
  items: readonly {timeMs: number}[],
  timeMs: number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (items[middle].timeMs < timeMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function sampleCurve(
  points: readonly CurvePoint[],
  startMs: number,
  output: Float32Array,
): void {
  let nextIndex = findLowerBound(points, startMs);
  for (let frameOffset = 0; frameOffset < output.length; frameOffset++) {
    const timeMs = startMs + frameOffset * FRAME_DURATION_MS;
    while (nextIndex < points.length && points[nextIndex].timeMs <= timeMs) {
      nextIndex++;
    }
    if (nextIndex > 0 && nextIndex < points.length) {
      const previous = points[nextIndex - 1];
      const next = points[nextIndex];
      const fraction =
        (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
      output[frameOffset] =
        previous.value + fraction * (next.value - previous.value);
    }
  }
}

/** Keeps the strongest tap of each frame, which bounds the work for a list of any density. */
function sampleTaps(
  taps: readonly Tap[],
  startMs: number,
  endMs: number,
): Tap[] {
  const tapsByFrame = new Map<number, Tap>();
  const endIndex = findLowerBound(taps, endMs);
  for (let index = findLowerBound(taps, startMs); index < endIndex; index++) {
    const tap = taps[index];
    const frameIndex = Math.floor(tap.timeMs / FRAME_DURATION_MS);
    if (tap.strength > (tapsByFrame.get(frameIndex)?.strength ?? 0)) {
      tapsByFrame.set(frameIndex, tap);
    }
  }
  return [...tapsByFrame.values()];
}

/** Samples the lists on demand, without copying them. */
export function createPointTimelineSource({
  durationMs,
  mainIntensity = [],
  mainSharpness = DEFAULT_MAIN_SHARPNESS,
  bassIntensity = [],
  taps = [],
}: PointTimeline): TimelineSource {
  return {
    durationMs,
    readFrames: async (startFrameIndex, frameCount) => {
      const startMs = startFrameIndex * FRAME_DURATION_MS;
      const endMs = startMs + frameCount * FRAME_DURATION_MS;
      const frames = createSilentFrames(startFrameIndex, frameCount);
      sampleCurve(mainIntensity, startMs, frames.mainIntensity);
      sampleCurve(bassIntensity, startMs, frames.bassIntensity);
      if (typeof mainSharpness === 'number') {
        frames.mainSharpness.fill(mainSharpness);
      } else {
        sampleCurve(mainSharpness, startMs, frames.mainSharpness);
      }
      frames.taps = sampleTaps(taps, startMs, endMs);
      return frames;
    },
  };
}
