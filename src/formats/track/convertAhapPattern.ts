import type {CurvePoint} from '@/haptics/createPointTimelineSource';
import {HapticTrackError, type AhapTrack} from './hapticTrack';
import type {
  AhapContinuousEvent,
  AhapControlCurve,
  AhapPattern,
} from './readAhapPattern';
import {getLastTimeMs, sortByTime} from './trackFields';

/**
 * Turns the entries of an AHAP file into functions of time:
 * 1. Join the curves of each control into one.
 * 2. Merge overlapping continuous events into consecutive spans.
 * 3. Scale each transient by the intensity control. It keeps its own sharpness.
 */
export function convertAhapPattern(pattern: AhapPattern): AhapTrack {
  if (pattern.transients.length + pattern.continuousEvents.length === 0) {
    throw new HapticTrackError(
      'Pattern must contain a HapticTransient or HapticContinuous event',
    );
  }
  const intensityControl = joinCurves(pattern.intensityCurves, 1);
  const spans = mergeOverlappingEvents(pattern.continuousEvents);
  const intensity = createStepCurve(spans, 'intensity');
  const readIntensityControl = createCurveReader(intensityControl);
  const events = sortByTime(pattern.transients).map(transient => ({
    timeMs: transient.timeMs,
    strength: transient.intensity * readIntensityControl(transient.timeMs),
    sharpness: transient.sharpness,
  }));
  return {
    durationMs: getLastTimeMs(intensity, events),
    intensity,
    sharpness: createStepCurve(spans, 'sharpness'),
    intensityControl,
    sharpnessControl: joinCurves(pattern.sharpnessCurves, 0),
    events,
  };
}

/** Returns a function that interpolates `points`, for ascending times from that of the first point. */
function createCurveReader(points: CurvePoint[]): (timeMs: number) => number {
  let nextIndex = 1;
  return timeMs => {
    while (nextIndex < points.length && points[nextIndex].timeMs <= timeMs) {
      nextIndex++;
    }
    const start = points[nextIndex - 1];
    const end = points[nextIndex];
    if (!end) {
      return start.value;
    }
    const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
    return start.value * (1 - fraction) + end.value * fraction;
  };
}

/** A control holds its value after a curve, and a curve replaces the remainder of an earlier one. */
function joinCurves(
  curves: AhapControlCurve[],
  initialValue: number,
): CurvePoint[] {
  const initialCurve = {timeMs: 0, points: [{timeMs: 0, value: initialValue}]};
  const sortedCurves = [initialCurve, ...sortByTime(curves)];
  return sortedCurves.flatMap(({points}, index) => {
    const endTimeMs = sortedCurves[index + 1]?.timeMs ?? Infinity;
    const endValue = createCurveReader(points)(endTimeMs);
    return points
      .filter(point => point.timeMs <= endTimeMs)
      .concat({timeMs: endTimeMs, value: endValue});
  });
}

/** Where events overlap, intensities add and sharpness is their intensity-weighted mean. */
function mergeOverlappingEvents(
  events: AhapContinuousEvent[],
): AhapContinuousEvent[] {
  const boundaries = sortByTime(
    events.flatMap(event => [
      {timeMs: event.timeMs, sign: 1, event},
      {timeMs: event.endTimeMs, sign: -1, event},
    ]),
  );
  const spans: AhapContinuousEvent[] = [];
  let activeCount = 0;
  let intensitySum = 0;
  let weightedSharpnessSum = 0;
  boundaries.forEach(({timeMs, sign, event}, index) => {
    activeCount += sign;
    intensitySum += sign * event.intensity;
    weightedSharpnessSum += sign * event.intensity * event.sharpness;
    const endTimeMs = boundaries[index + 1]?.timeMs ?? timeMs;
    if (activeCount > 0 && intensitySum > 0 && endTimeMs > timeMs) {
      const intensity = Math.min(intensitySum, 1);
      const sharpness = weightedSharpnessSum / intensitySum;
      spans.push({timeMs, endTimeMs, intensity, sharpness});
    }
  });
  return spans;
}

function createStepCurve(
  spans: AhapContinuousEvent[],
  key: 'intensity' | 'sharpness',
): CurvePoint[] {
  return spans.flatMap(span => [
    {timeMs: span.timeMs, value: 0},
    {timeMs: span.timeMs, value: span[key]},
    {timeMs: span.endTimeMs, value: span[key]},
    {timeMs: span.endTimeMs, value: 0},
  ]);
}
