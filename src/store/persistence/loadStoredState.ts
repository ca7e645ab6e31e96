import {z} from 'zod';
import type {KeyValueStorage} from '@/platform/keyValueStorage';

export interface StoredStateFormat<State> {
  storage: KeyValueStorage;
  key: string;
  version: number;
  /** Validates the stored value and throws when it is damaged. */
  parseState(storedState: unknown): State;
}

/**
 * `quarantined`: the value was damaged and has been copied to another key.
 * `unreadable`: the only copy is still under `key`, which therefore must not be written.
 */
export type LoadProblem = 'quarantined' | 'unreadable';

interface LoadResult<State> {
  state?: State;
  problem?: LoadProblem;
}

const envelopeSchema = z.object({version: z.int(), state: z.unknown()});

export async function loadStoredState<State>(
  format: StoredStateFormat<State>,
): Promise<LoadResult<State>> {
  try {
    const storedText = await format.storage.getItem(format.key);
    return storedText === null
      ? {}
      : await parseOrQuarantineText(format, storedText);
  } catch {
    return {problem: 'unreadable'};
  }
}

async function parseOrQuarantineText<State>(
  format: StoredStateFormat<State>,
  storedText: string,
): Promise<LoadResult<State>> {
  try {
    const {version, state} = envelopeSchema.parse(JSON.parse(storedText));
    return version > format.version
      ? {problem: 'unreadable'}
      : {state: format.parseState(state)};
  } catch {
    await quarantineText(format.storage, format.key, storedText);
    return {problem: 'quarantined'};
  }
}

/** Moves `text` to the first unused key of the form `<key>.quarantine.<number>`. */
async function quarantineText(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  let copyNumber = 1;
  while ((await storage.getItem(`${key}.quarantine.${copyNumber}`)) !== null) {
    copyNumber += 1;
  }
  await storage.setItem(`${key}.quarantine.${copyNumber}`, text);
  await storage.removeItem(key);
}
