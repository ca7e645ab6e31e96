import type {CurvePoint} from '@/haptics/createPointTimelineSource';
import type {Tap} from '@/haptics/timelineTypes';
import {
  HapticTrackError,
  MAX_TRACK_DURATION_MS,
  MAX_TRACK_SIZE_BYTES,
  TRACK_FORMAT_VERSION,
  TRACK_SHARPNESS,
  type AhapTrack,
  type HapticTrack,
} from './hapticTrack';
import {convertAhapPattern} from './convertAhapPattern';
import {readAhapPattern} from './readAhapPattern';
import {
  createFieldError,
  getLastTimeMs,
  isJsonObject,
  isNumberUpTo,
  readArray,
  readObject,
  sortByTime,
  type JsonObject,
} from './trackFields';

// A generator that normalises in floating point can exceed 1 by a rounding error.
const MAX_ROUNDED_LEVEL = 1.001;
const LEVEL_RANGE = 'a number from 0 to 1';
const TIME_RANGE = `a number from 0 to ${MAX_TRACK_DURATION_MS}`;

/** Parses a track or an AHAP file, and throws `HapticTrackError` with the cause. */
export function parseHapticTrack(text: string): HapticTrack | AhapTrack {
  if (text.length > MAX_TRACK_SIZE_BYTES) {
    throw new HapticTrackError(
      `the track is larger than ${MAX_TRACK_SIZE_BYTES} bytes`,
    );
  }
  const root = readObject(parseJson(text), 'the track');
  return 'Pattern' in root
    ? convertAhapPattern(readAhapPattern(root))
    : readTrackFile(root);
}

function parseJson(text: string): unknown {
  try {
    // `trimStart` also removes a byte-order mark.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw new HapticTrackError(`the track is not valid JSON (${error})`);
  }
}

function readTrackFile(root: JsonObject): HapticTrack {
  const version = root.version ?? TRACK_FORMAT_VERSION;
  if (version !== TRACK_FORMAT_VERSION) {
    throw createFieldError('version', String(TRACK_FORMAT_VERSION), version);
  }
  if (!('rumble' in root || 'buzz' in root || 'events' in root)) {
    throw new HapticTrackError(
      'the track must have a rumble, buzz or events list, or an AHAP Pattern',
    );
  }
  const declaredDurationMs = root.durationMs ?? 0;
  if (!isNumberUpTo(declaredDurationMs, MAX_TRACK_DURATION_MS)) {
    throw createFieldError('durationMs', TIME_RANGE, declaredDurationMs);
  }

  const rumble = readTimedList(root, 'rumble', 'i', createPoint);
  const buzz = readTimedList(root, 'buzz', 'i', createPoint);
  const events = readTimedList(root, 'events', 's', createTap);
  const lastTimeMs = getLastTimeMs(rumble, buzz, events);
  const durationMs = Math.max(declaredDurationMs, lastTimeMs);
  return {durationMs, rumble, buzz, events};
}

function createPoint(timeMs: number, intensity: number): CurvePoint {
  return {timeMs, value: intensity};
}

function createTap(timeMs: number, strength: number): Tap {
  return {timeMs, strength, sharpness: TRACK_SHARPNESS.events};
}

function readTimedList<Item extends {timeMs: number}>(
  root: JsonObject,
  listName: string,
  levelKey: 'i' | 's',
  createItem: (timeMs: number, level: number) => Item,
): Item[] {
  const entries = readArray(root[listName] ?? [], listName);
  const items = entries.map((entry, index) => {
    const fields = entry as JsonObject | null;
    const timeMs = fields?.t;
    const level = fields?.[levelKey];
    if (
      !isNumberUpTo(timeMs, MAX_TRACK_DURATION_MS) ||
      !isNumberUpTo(level, MAX_ROUNDED_LEVEL)
    ) {
      throw createEntryError(entry, `${listName}[${index}]`, levelKey);
    }
    return createItem(timeMs, level < 1 ? level : 1);
  });
  return sortByTime(items);
}

function createEntryError(
  entry: unknown,
  path: string,
  levelKey: string,
): HapticTrackError {
  if (!isJsonObject(entry)) {
    return createFieldError(path, 'an object', entry);
  }
  if (!isNumberUpTo(entry.t, MAX_TRACK_DURATION_MS)) {
    return createFieldError(`${path}.t`, TIME_RANGE, entry.t);
  }
  return createFieldError(`${path}.${levelKey}`, LEVEL_RANGE, entry[levelKey]);
}
