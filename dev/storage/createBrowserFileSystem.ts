import type {DirectoryEntry, FileSystem} from '@/platform/fileSystem';
import type {SimulatedDevice} from '../simulatedDevice';
import {readFile} from './browserFiles';
import {STORAGE_URI} from './storagePaths';
import {locateEntry, openDirectory, writeStoredFile} from './storedFiles';

/** Resolves with null when `operation` fails because its entry does not exist. */
async function ignoreMissingEntry<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
}

async function listEntries(uri: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for await (const handle of (await openDirectory(uri)).values()) {
    entries.push({
      name: handle.name,
      isDirectory: handle.kind === 'directory',
      sizeBytes: handle.kind === 'file' ? (await handle.getFile()).size : 0,
    });
  }
  return entries;
}

async function removeEntry(uri: string): Promise<void> {
  const {parent, name} = await locateEntry(uri);
  await parent.removeEntry(name, {recursive: true});
}

async function copyFile(
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  await writeStoredFile(destinationUri, await readFile(sourceUri));
}

export function createBrowserFileSystem(device: SimulatedDevice): FileSystem {
  return {
    storageUri: STORAGE_URI,
    getFreeBytes: async () => {
      const {quota = 0, usage = 0} = await navigator.storage.estimate();
      return device.getState().isStorageLow ? 0 : quota - usage;
    },
    createDirectory: async uri => {
      await openDirectory(uri, {create: true});
    },
    listDirectory: async uri =>
      (await ignoreMissingEntry(listEntries(uri))) ?? [],
    getFileSize: async uri =>
      (await ignoreMissingEntry(readFile(uri)))?.size ?? null,
    readBytes: async (uri, position, length) => {
      const range = (await readFile(uri)).slice(position, position + length);
      return new Uint8Array(await range.arrayBuffer());
    },
    readText: async uri => (await readFile(uri)).text(),
    writeText: writeStoredFile,
    copyFile,
    moveFile: async (sourceUri, destinationUri) => {
      await copyFile(sourceUri, destinationUri);
      await removeEntry(sourceUri);
    },
    deleteEntry: async uri => {
      await ignoreMissingEntry(removeEntry(uri));
    },
  };
}
