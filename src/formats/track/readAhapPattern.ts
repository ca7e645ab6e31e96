import type {CurvePoint} from '@/haptics/createPointTimelineSource';
import {clampValue} from '@/utils/clampValue';
import {MAX_TRACK_DURATION_MS} from './hapticTrack';
import {
  createFieldError,
  readArray,
  readObject,
  sortByTime,
  TICKS_PER_MS,
  type JsonObject,
} from './trackFields';

// Apple publishes no default values.
const DEFAULT_INTENSITY = 1;
const DEFAULT_SHARPNESS = 0.5;

export interface AhapEvent {
  timeMs: number;
  intensity: number;
  sharpness: number;
}

export interface AhapContinuousEvent extends AhapEvent {
  endTimeMs: number;
}

/** A `ParameterCurve`, or a `Parameter` as a curve of one point. `timeMs` is that of its first point. */
export interface AhapControlCurve {
  timeMs: number;
  points: CurvePoint[];
}

/** The haptic entries of an AHAP file in file order, with absolute times. */
export interface AhapPattern {
  transients: AhapEvent[];
  continuousEvents: AhapContinuousEvent[];
  intensityCurves: AhapControlCurve[];
  sharpnessCurves: AhapControlCurve[];
}

/** As Core Haptics does, it clamps out-of-range values and ignores unknown keys. */
export function readAhapPattern(root: JsonObject): AhapPattern {
  const pattern: AhapPattern = {
    transients: [],
    continuousEvents: [],
    intensityCurves: [],
    sharpnessCurves: [],
  };
  readArray(root.Pattern, 'Pattern').forEach((value, index) => {
    const path = `Pattern[${index}]`;
    const entry = readObject(value, path);
    if (entry.Event) {
      addEvent(pattern, entry.Event, `${path}.Event`);
    }
    if (entry.Parameter) {
      addControl(pattern, entry.Parameter, `${path}.Parameter`);
    }
    if (entry.ParameterCurve) {
      addControl(pattern, entry.ParameterCurve, `${path}.ParameterCurve`);
    }
  });
  return pattern;
}

function addEvent(pattern: AhapPattern, value: unknown, path: string): void {
  const fields = readObject(value, path);
  if (fields.EventType === 'HapticTransient') {
    pattern.transients.push(readEvent(fields, path));
  } else if (fields.EventType === 'HapticContinuous') {
    const {timeMs, intensity, sharpness} = readEvent(fields, path);
    // Apple's article names the key Duration; its API and the design tools write EventDuration.
    const durationKey = 'Duration' in fields ? 'Duration' : 'EventDuration';
    const durationSeconds = readNumber(fields, durationKey, path);
    const endTimeMs = addSeconds(timeMs, durationSeconds);
    pattern.continuousEvents.push({timeMs, endTimeMs, intensity, sharpness});
  }
}

function readEvent(fields: JsonObject, path: string): AhapEvent {
  const event = {
    timeMs: readTimeMs(fields, 0, path),
    intensity: DEFAULT_INTENSITY,
    sharpness: DEFAULT_SHARPNESS,
  };
  const listPath = `${path}.EventParameters`;
  readArray(fields.EventParameters ?? [], listPath).forEach((value, index) => {
    const parameterPath = `${listPath}[${index}]`;
    const parameter = readObject(value, parameterPath);
    if (parameter.ParameterID === 'HapticIntensity') {
      event.intensity = readParameterValue(parameter, 0, parameterPath);
    } else if (parameter.ParameterID === 'HapticSharpness') {
      event.sharpness = readParameterValue(parameter, 0, parameterPath);
    }
  });
  return event;
}

function addControl(pattern: AhapPattern, value: unknown, path: string): void {
  const fields = readObject(value, path);
  const isIntensity = fields.ParameterID === 'HapticIntensityControl';
  if (!isIntensity && fields.ParameterID !== 'HapticSharpnessControl') {
    return;
  }
  const points = readControlPoints(fields, isIntensity ? 0 : -1, path);
  if (points.length > 0) {
    const curves = isIntensity
      ? pattern.intensityCurves
      : pattern.sharpnessCurves;
    curves.push({timeMs: points[0].timeMs, points});
  }
}

function readControlPoints(
  fields: JsonObject,
  minimumValue: number,
  path: string,
): CurvePoint[] {
  const startTimeMs = readTimeMs(fields, 0, path);
  if ('ParameterValue' in fields) {
    const value = readParameterValue(fields, minimumValue, path);
    return [{timeMs: startTimeMs, value}];
  }
  const listPath = `${path}.ParameterCurveControlPoints`;
  const entries = readArray(fields.ParameterCurveControlPoints, listPath);
  const points = entries.map((entry, index) => {
    const pointPath = `${listPath}[${index}]`;
    const point = readObject(entry, pointPath);
    return {
      timeMs: readTimeMs(point, startTimeMs, pointPath),
      value: readParameterValue(point, minimumValue, pointPath),
    };
  });
  return sortByTime(points);
}

function readNumber(fields: JsonObject, key: string, path: string): number {
  const value = fields[key];
  if (typeof value !== 'number') {
    throw createFieldError(`${path}.${key}`, 'a number', value);
  }
  return value;
}

function readParameterValue(
  fields: JsonObject,
  minimumValue: number,
  path: string,
): number {
  return clampValue(
    readNumber(fields, 'ParameterValue', path),
    minimumValue,
    1,
  );
}

function readTimeMs(
  fields: JsonObject,
  originMs: number,
  path: string,
): number {
  return 'Time' in fields
    ? addSeconds(originMs, readNumber(fields, 'Time', path))
    : originMs;
}

/** Rounds to a tick, so that an event ends exactly where the next one starts. */
function addSeconds(timeMs: number, seconds: number): number {
  const tickCount = Math.round((timeMs + seconds * 1000) * TICKS_PER_MS);
  return clampValue(tickCount / TICKS_PER_MS, timeMs, MAX_TRACK_DURATION_MS);
}
