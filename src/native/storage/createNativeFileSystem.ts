import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import type {FileSystem} from '@/platform/fileSystem';
import {convertPathToUri, convertUriToPath} from './fileUris';

export function createNativeFileSystem(): FileSystem {
  return {
    storageUri: convertPathToUri(DocumentDirectoryPath),
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
    createDirectory: uri =>
      mkdir(convertUriToPath(uri), {NSURLIsExcludedFromBackupKey: true}),
    listDirectory: async uri => {
      const path = convertUriToPath(uri);
      const entries = (await exists(path)) ? await readDir(path) : [];
      return entries.map(entry => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        sizeBytes: entry.size,
      }));
    },
    getFileSize: async uri => {
      const path = convertUriToPath(uri);
      return (await exists(path)) ? (await stat(path)).size : null;
    },
    readBytes: async (uri, position, length) =>
      // On iOS a `length` of 0 reads to the end of the file.
      length === 0
        ? new Uint8Array(0)
        : toByteArray(
            await read(convertUriToPath(uri), length, position, 'base64'),
          ),
    readText: uri => readFile(convertUriToPath(uri), 'utf8'),
    writeText: (uri, text) => writeFile(convertUriToPath(uri), text, 'utf8'),
    copyFile: (sourceUri, destinationUri) =>
      copyFile(convertUriToPath(sourceUri), convertUriToPath(destinationUri)),
    moveFile: (sourceUri, destinationUri) =>
      moveFile(convertUriToPath(sourceUri), convertUriToPath(destinationUri)),
    deleteEntry: async uri => {
      const path = convertUriToPath(uri);
      if (await exists(path)) {
        await unlink(path);
      }
    },
  };
}
