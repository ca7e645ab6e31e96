import {persist, type StorageValue} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ReadonlyStore} from '@/types/subscription';
import {
  loadStoredState,
  type LoadProblem,
  type StoredStateFormat,
} from './loadStoredState';

/** `writeFailed` means that the latest state exists only in memory. */
export type PersistenceProblem = LoadProblem | 'writeFailed';

interface PersistenceStatus {
  problem: PersistenceProblem | null;
}

export interface PersistedStore<State> extends StoreApi<State> {
  persistenceStatus: ReadonlyStore<PersistenceStatus>;
  hydrateState(): Promise<void>;
  /** Waits for pending writes and retries a failed one. It never rejects. */
  flushState(): Promise<void>;
}

interface PersistedStoreOptions<State> extends StoredStateFormat<State> {
  initialState: State;
}

/** Writes are sequential, and changes made during a write are coalesced into the next one. */
export function createPersistedStore<State>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const {storage, key, version, initialState} = options;
  const persistenceStatus = createStore<PersistenceStatus>(() => ({
    problem: null,
  }));
  let unsavedValue: StorageValue<State> | null = null;
  let lastWrite = Promise.resolve();

  async function readValue(): Promise<StorageValue<State> | null> {
    const {state, problem = null} = await loadStoredState(options);
    persistenceStatus.setState({problem});
    return state === undefined ? null : {state, version};
  }

  async function writeUnsavedValue(): Promise<void> {
    const value = unsavedValue;
    const {problem} = persistenceStatus.getState();
    if (!value || problem === 'unreadable') {
      return;
    }
    unsavedValue = null;
    try {
      await storage.setItem(key, JSON.stringify(value));
      if (problem === 'writeFailed') {
        persistenceStatus.setState({problem: null});
      }
    } catch {
      unsavedValue ??= value;
      persistenceStatus.setState({problem: 'writeFailed'});
    }
  }

  function flushState(): Promise<void> {
    lastWrite = lastWrite.then(writeUnsavedValue);
    return lastWrite;
  }

  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version,
      skipHydration: true,
      storage: {
        getItem: readValue,
        setItem: (_key, value) => {
          unsavedValue = value;
          flushState();
        },
        removeItem: () => storage.removeItem(key),
      },
    }),
  );

  return {
    ...store,
    persistenceStatus,
    hydrateState: async () => store.persist.rehydrate(),
    flushState,
  };
}
