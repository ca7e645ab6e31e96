import type {CurvePoint} from '@/haptics/createPointTimelineSource';
import {clampValue} from '@/utils/clampValue';
import {HapticTrackError, type HapticTrack} from './hapticTrack';
import type {
  AhapContinuousEvent,
  AhapControlCurve,
  AhapPattern,
} from './readAhapPattern';
import {getLastTimeMs, sortByTime} from './trackFields';

// The product of an intensity ramp and a sharpness ramp is curved, so it needs intermediate points.
const MAX_SHARPNESS_STEP = 0.25;

/**
 * Converts an AHAP pattern into a track:
 * 1. Join the curves of each control into one function of time.
 * 2. Merge overlapping continuous events into consecutive spans.
 * 3. Apply the controls to each span; its intensity goes to rumble by
 *    1 - sharpness and to buzz by sharpness.
 * 4. Scale each transient by the intensity control. It keeps its own sharpness.
 */
export function convertAhapPattern(pattern: AhapPattern): HapticTrack {
  if (pattern.transients.length + pattern.continuousEvents.length === 0) {
    throw new HapticTrackError(
      'Pattern must contain a HapticTransient or HapticContinuous event',
    );
  }
  const intensityPoints = joinCurves(pattern.intensityCurves, 1);
  const sharpnessPoints = joinCurves(pattern.sharpnessCurves, 0);

  const {rumble, buzz} = renderLayers(
    mergeOverlappingEvents(pattern.continuousEvents),
    new ControlCursor(intensityPoints),
    new ControlCursor(sharpnessPoints),
  );

  const intensityControl = new ControlCursor(intensityPoints);
  const events = sortByTime(pattern.transients).map(
    ({timeMs, intensity, sharpness}) => {
      intensityControl.advanceTo(timeMs);
      const strength = intensity * intensityControl.getValue(timeMs);
      return {timeMs, strength, sharpness};
    },
  );

  return {durationMs: getLastTimeMs(rumble, events), rumble, buzz, events};
}

/** Reads a piecewise linear function one segment at a time, in ascending time. */
class ControlCursor {
  private index = 0;

  constructor(private readonly points: CurvePoint[]) {}

  advanceTo(timeMs: number): void {
    while (this.getSegmentEndMs() <= timeMs) {
      this.index++;
    }
  }

  getSegmentEndMs(): number {
    return this.points[this.index + 1]?.timeMs ?? Infinity;
  }

  getValue(timeMs: number): number {
    const start = this.points[this.index];
    return interpolateValue(start, this.points[this.index + 1], timeMs);
  }
}

function interpolateValue(
  start: CurvePoint,
  end: CurvePoint | undefined,
  timeMs: number,
): number {
  if (!end) {
    return start.value;
  }
  const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  return start.value * (1 - fraction) + end.value * fraction;
}

/** A control holds its value between curves, and a curve replaces the remainder of an earlier one. */
function joinCurves(
  curves: AhapControlCurve[],
  initialValue: number,
): CurvePoint[] {
  const joinedPoints = [{timeMs: 0, value: initialValue}];
  for (const {timeMs, points} of sortByTime(curves)) {
    let firstReplacedPoint: CurvePoint | undefined;
    while (getLastTimeMs(joinedPoints) > timeMs) {
      firstReplacedPoint = joinedPoints.pop();
    }
    const lastPoint = joinedPoints[joinedPoints.length - 1];
    const value = interpolateValue(lastPoint, firstReplacedPoint, timeMs);
    joinedPoints.push({timeMs, value});
    points.forEach(point => joinedPoints.push(point));
  }
  return joinedPoints;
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

function renderLayers(
  spans: AhapContinuousEvent[],
  intensityControl: ControlCursor,
  sharpnessControl: ControlCursor,
): Pick<HapticTrack, 'rumble' | 'buzz'> {
  const rumble: CurvePoint[] = [];
  const buzz: CurvePoint[] = [];

  function addPoint(timeMs: number, intensity: number, sharpness = 0): void {
    rumble.push({timeMs, value: intensity * (1 - sharpness)});
    buzz.push({timeMs, value: intensity * sharpness});
  }

  function addControlledPoint(span: AhapContinuousEvent, timeMs: number): void {
    addPoint(
      timeMs,
      span.intensity * intensityControl.getValue(timeMs),
      clampValue(span.sharpness + sharpnessControl.getValue(timeMs), 0, 1),
    );
  }

  /** Renders `span` from `startMs` for as long as both controls are linear, and returns that end time. */
  function addSegment(span: AhapContinuousEvent, startMs: number): number {
    intensityControl.advanceTo(startMs);
    sharpnessControl.advanceTo(startMs);
    const endMs = Math.min(
      span.endTimeMs,
      intensityControl.getSegmentEndMs(),
      sharpnessControl.getSegmentEndMs(),
    );
    const sharpnessChange = Math.abs(
      sharpnessControl.getValue(endMs) - sharpnessControl.getValue(startMs),
    );
    const stepCount = Math.ceil(sharpnessChange / MAX_SHARPNESS_STEP);
    addControlledPoint(span, startMs);
    for (let step = 1; step < stepCount; step++) {
      addControlledPoint(
        span,
        startMs + ((endMs - startMs) * step) / stepCount,
      );
    }
    addControlledPoint(span, endMs);
    return endMs;
  }

  for (const span of spans) {
    addPoint(span.timeMs, 0);
    let timeMs = span.timeMs;
    while (timeMs < span.endTimeMs) {
      timeMs = addSegment(span, timeMs);
    }
    addPoint(span.endTimeMs, 0);
  }
  return {rumble, buzz};
}
