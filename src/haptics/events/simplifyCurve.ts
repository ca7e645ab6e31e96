import type {ControlPoint} from '@/haptics/engineTypes';

/** Far below the change of intensity that skin notices, which is about 10%. */
export const INTENSITY_TOLERANCE = 0.02;
// A semitone at 200 Hz changes sharpness by only 0.01.
const SHARPNESS_TOLERANCE_RATIO = 0.25;

/**
 * Removes the points that a straight line reproduces within `tolerance`, in one pass:
 *
 * 1. From the last kept point, each point narrows the range of slopes that pass close to it.
 * 2. When the slope to a point is outside that range, or the line would be longer than
 *    `maxGapMs`, the previous point is kept and the range is reset.
 */
export function simplifyCurve(
  points: ControlPoint[],
  tolerance: number,
  maxGapMs: number = Infinity,
): ControlPoint[] {
  const keptPoints = points.slice(0, 1);
  let keptIndex = 0;
  while (keptIndex < points.length - 1) {
    keptIndex = findLineEndIndex(points, keptIndex, tolerance, maxGapMs);
    keptPoints.push(points[keptIndex]);
  }
  return keptPoints;
}

function findLineEndIndex(
  points: ControlPoint[],
  startIndex: number,
  tolerance: number,
  maxGapMs: number,
): number {
  const start = points[startIndex];
  let minIntensitySlope = -Infinity;
  let maxIntensitySlope = Infinity;
  let minSharpnessSlope = -Infinity;
  let maxSharpnessSlope = Infinity;

  for (let index = startIndex + 1; index < points.length; index++) {
    const point = points[index];
    const gapMs = point.offsetMs - start.offsetMs;
    const intensitySlope = (point.intensity - start.intensity) / gapMs;
    const sharpnessSlope = (point.sharpness - start.sharpness) / gapMs;
    if (
      gapMs > maxGapMs ||
      intensitySlope < minIntensitySlope ||
      intensitySlope > maxIntensitySlope ||
      sharpnessSlope < minSharpnessSlope ||
      sharpnessSlope > maxSharpnessSlope
    ) {
      return Math.max(startIndex + 1, index - 1);
    }
    const intensityMargin = tolerance / gapMs;
    const sharpnessMargin = intensityMargin * SHARPNESS_TOLERANCE_RATIO;
    minIntensitySlope = Math.max(
      minIntensitySlope,
      intensitySlope - intensityMargin,
    );
    maxIntensitySlope = Math.min(
      maxIntensitySlope,
      intensitySlope + intensityMargin,
    );
    minSharpnessSlope = Math.max(
      minSharpnessSlope,
      sharpnessSlope - sharpnessMargin,
    );
    maxSharpnessSlope = Math.min(
      maxSharpnessSlope,
      sharpnessSlope + sharpnessMargin,
    );
  }
  return points.length - 1;
}
