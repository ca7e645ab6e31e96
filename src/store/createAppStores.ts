import type {PlatformServices} from '@/platform/PlatformServices';
import {MediaLibrary} from '@/services/library/MediaLibrary';
import type {RecoveryReport} from '@/services/library/recoverLibrary';
import type {ImportState, LibraryState} from '@/types/library';
import type {ReadonlyStore} from '@/types/subscription';
import {createBookmarkStore, type BookmarkState} from './bookmarkStore';
import {createImportStore} from './importStore';
import {createLibraryStore} from './libraryStore';
import type {PersistedStore} from './persistence/createPersistedStore';
import {createSettingsStore, type Settings} from './settingsStore';

export const PERSISTED_STORE_NAMES = [
  'settings',
  'bookmarks',
  'library',
] as const;

export interface AppStores {
  settings: PersistedStore<Settings>;
  bookmarks: PersistedStore<BookmarkState>;
  library: PersistedStore<LibraryState>;
  imports: ReadonlyStore<ImportState>;
  mediaLibrary: MediaLibrary;
  /** Resolves with null when app storage could not be listed. */
  libraryRecovery: Promise<RecoveryReport | null>;
}

/** Resolves once every persisted store is hydrated. The library's recovery continues afterwards. */
export async function createAppStores(
  platform: PlatformServices,
): Promise<AppStores> {
  const stores = {
    settings: createSettingsStore(platform.keyValueStorage),
    bookmarks: createBookmarkStore(platform.keyValueStorage),
    library: createLibraryStore(platform.keyValueStorage),
    imports: createImportStore(),
  };
  await Promise.all(
    PERSISTED_STORE_NAMES.map(name => stores[name].hydrateState()),
  );
  const mediaLibrary = new MediaLibrary(
    platform,
    stores.library,
    stores.imports,
  );
  return {
    ...stores,
    mediaLibrary,
    libraryRecovery: mediaLibrary.recoverItems().catch(() => null),
  };
}
