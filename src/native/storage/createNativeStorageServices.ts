import AsyncStorage from '@react-native-async-storage/async-storage';
import type {PlatformServices} from '@/platform/PlatformServices';
import {createNativeFilePickers} from './createNativeFilePickers';
import {createNativeFileSystem} from './createNativeFileSystem';

export function createNativeStorageServices(): Pick<
  PlatformServices,
  'fileSystem' | 'filePickers' | 'keyValueStorage'
> {
  return {
    fileSystem: createNativeFileSystem(),
    filePickers: createNativeFilePickers(),
    // The default store is excluded from iCloud backup, as the media files are.
    keyValueStorage: AsyncStorage,
  };
}
