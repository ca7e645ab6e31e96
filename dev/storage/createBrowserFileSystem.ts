import type {DirectoryEntry, FileSystem} from '@/platform/fileSystem';
import type {SimulatedDevice} from '../simulatedDevice';
import {readFile} from './browserFiles';
import {STORAGE_URI} from './storagePaths';
import {
  locateEntry,
  openDirectory,
  openFile,
  writeStoredFile,
} from './storedFiles';

declare global {
  // Browsers implement this method, but TypeScript's DOM types lack it.
  interface FileSystemFileHandle {
    move(parent: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

const COPY_BLOCK_SIZE_BYTES = 16 * 1024 * 1024;

// A browser's file is empty until its stream closes, whereas a phone's grows during a copy.
const copiedBytesByUri = new Map<string, number>();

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
  const source = await readFile(sourceUri);
  const destination = await openFile(destinationUri, {create: true});
  const stream = await destination.createWritable();
  try {
    for (let start = 0; start < source.size; start += COPY_BLOCK_SIZE_BYTES) {
      copiedBytesByUri.set(destinationUri, start);
      await stream.write(source.slice(start, start + COPY_BLOCK_SIZE_BYTES));
    }
    await stream.close();
  } finally {
    copiedBytesByUri.delete(destinationUri);
  }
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
      copiedBytesByUri.get(uri) ??
      (await ignoreMissingEntry(readFile(uri)))?.size ??
      null,
    readBytes: async (uri, position, length) => {
      const range = (await readFile(uri)).slice(position, position + length);
      return new Uint8Array(await range.arrayBuffer());
    },
    readText: async uri => (await readFile(uri)).text(),
    writeText: writeStoredFile,
    copyFile,
    moveFile: async (sourceUri, destinationUri) => {
      const {parent, name} = await locateEntry(destinationUri);
      await (await openFile(sourceUri)).move(parent, name);
    },
    deleteEntry: async uri => {
      await ignoreMissingEntry(removeEntry(uri));
    },
  };
}
