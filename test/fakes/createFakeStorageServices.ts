import {createFakeFilePickers} from './createFakeFilePickers';
import {createFakeFileSystem} from './createFakeFileSystem';

export function createFakeKeyValueStorage() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

export function createFakeStorageServices() {
  const fileSystem = createFakeFileSystem();
  return {
    fileSystem,
    filePickers: createFakeFilePickers(fileSystem),
    keyValueStorage: createFakeKeyValueStorage(),
  };
}
