// These readers replace zod, which takes almost a second on a 5 MB track without a JIT.
import {HapticTrackError} from './hapticTrack';

export type JsonObject = Record<string, unknown>;

/** Times within one tick count as equal. */
export const TICKS_PER_MS = 100;

const MAX_QUOTED_LENGTH = 40;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function describeValue(value: unknown): string {
  if (Array.isArray(value)) {
    return 'an array';
  }
  if (isJsonObject(value)) {
    return 'an object';
  }
  return typeof value === 'string'
    ? JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH))
    : String(value);
}

export function createFieldError(
  path: string,
  expected: string,
  value: unknown,
): HapticTrackError {
  return new HapticTrackError(
    `${path} must be ${expected}, received ${describeValue(value)}`,
  );
}

export function readObject(value: unknown, path: string): JsonObject {
  if (!isJsonObject(value)) {
    throw createFieldError(path, 'an object', value);
  }
  return value;
}

export function readArray(value: unknown, path: string): unknown[] {
  if (!Array.isArray(value)) {
    throw createFieldError(path, 'an array', value);
  }
  return value;
}

export function isNumberUpTo(value: unknown, maximum: number): value is number {
  return typeof value === 'number' && value >= 0 && value <= maximum;
}

function isSortedByTime(items: {timeMs: number}[]): boolean {
  for (let index = 1; index < items.length; index++) {
    if (items[index].timeMs < items[index - 1].timeMs) {
      return false;
    }
  }
  return true;
}

/** Keeps the order of equal times, which form a step. */
export function sortByTime<Item extends {timeMs: number}>(
  items: Item[],
): Item[] {
  if (isSortedByTime(items)) {
    return items;
  }
  // Each key packs a time and an index, because a typed array sorts natively and a comparator
  // takes seven times as long without a JIT. Keys are exact for 24 hours and a million items.
  const itemCount = items.length;
  const keys = new Float64Array(itemCount);
  for (let index = 0; index < itemCount; index++) {
    keys[index] =
      Math.round(items[index].timeMs * TICKS_PER_MS) * itemCount + index;
  }
  keys.sort();
  return items.map((_, index) => items[keys[index] % itemCount]);
}

export function getLastTimeMs(...sortedLists: {timeMs: number}[][]): number {
  return Math.max(...sortedLists.map(list => list.at(-1)?.timeMs ?? 0));
}
