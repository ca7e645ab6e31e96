import type {PlatformServices} from '@/platform/PlatformServices';
import type {PersistedStore} from './persistence/createPersistedStore';
import {createSettingsStore, type Settings} from './settingsStore';

export interface AppStores {
  settings: PersistedStore<Settings>;
}

/** Resolves once every persisted store is hydrated. */
export async function createAppStores(
  platform: PlatformServices,
): Promise<AppStores> {
  const settings = createSettingsStore(platform.keyValueStorage);
  await settings.hydrateState();
  return {settings};
}
