import {LIBRARY_VERSION, parseLibraryState} from '@/formats/libraryRecords';
import type {KeyValueStorage} from '@/platform/keyValueStorage';
import type {LibraryState} from '@/types/library';
import {
  createPersistedStore,
  type PersistedStore,
} from './persistence/createPersistedStore';

export function createLibraryStore(
  storage: KeyValueStorage,
): PersistedStore<LibraryState> {
  return createPersistedStore<LibraryState>({
    storage,
    key: 'library',
    version: LIBRARY_VERSION,
    initialState: {
      items: [],
      deletedIds: [],
      samplePreferences: {lastPositionMs: 0},
      sortOrder: 'recent',
    },
    parseState: parseLibraryState,
  });
}
