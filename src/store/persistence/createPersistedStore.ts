import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '@/platform/keyValueStorage';

export interface PersistedStore<State> extends StoreApi<State> {
  hydrateState(): Promise<void>;
}

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  version: number;
  initialState: State;
  /** Validates the stored value and throws when it is damaged. */
  parseState(storedState: unknown): State;
}

export function createPersistedStore<State>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => options.initialState, {
      name: options.key,
      version: options.version,
      storage: createJSONStorage(() => options.storage),
      skipHydration: true,
      merge: (storedState, currentState) =>
        storedState === undefined
          ? currentState
          : options.parseState(storedState),
    }),
  );
  return {...store, hydrateState: async () => store.persist.rehydrate()};
}
