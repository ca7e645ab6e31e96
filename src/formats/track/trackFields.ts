// These readers replace zod, which takes almost a second on a 5 MB track without a JIT.
import {HapticTrackError} from './hapticTrack';

export type JsonObject = Record<string, unknown>;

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

/** Sorts in place and keeps the order of equal times, which form a step. */
export function sortByTime<Item extends {timeMs: number}>(
  items: Item[],
): Item[] {
  // Hermes's sort has no fast path for sorted input, which is the usual case.
  for (let index = 1; index < items.length; index++) {
    if (items[index].timeMs < items[index - 1].timeMs) {
      return items.sort((first, second) => first.timeMs - second.timeMs);
    }
  }
  return items;
}

export function getLastTimeMs(...sortedLists: {timeMs: number}[][]): number {
  return Math.max(...sortedLists.map(list => list.at(-1)?.timeMs ?? 0));
}
