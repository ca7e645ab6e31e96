function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/**
 * An in-memory file system. Like iOS, it rejects a write into a missing directory and a copy or
 * move onto an existing file.
 */
export function createFakeFileSystem(
  storageUri = 'file:///container/Documents',
) {
  const files = new Map();
  const directories = new Set([storageUri]);

  function addDirectory(uri) {
    for (let next = uri; next.includes('/'); next = getParentUri(next)) {
      directories.add(next);
    }
  }

  function getBytes(uri) {
    if (!files.has(uri)) {
      throw new Error(`ENOENT: no file at ${uri}`);
    }
    return files.get(uri);
  }

  function storeBytes(uri, bytes) {
    if (!directories.has(getParentUri(uri))) {
      throw new Error(`ENOENT: no parent directory for ${uri}`);
    }
    files.set(uri, bytes);
  }

  function copyBytes(sourceUri, destinationUri) {
    if (files.has(destinationUri)) {
      throw new Error(`EEXIST: ${destinationUri} exists`);
    }
    storeBytes(destinationUri, getBytes(sourceUri));
  }

  const fileSystem = {
    storageUri,
    getFreeBytes: async () => fileSystem.freeBytes,
    createDirectory: async uri => addDirectory(uri),
    listDirectory: async uri =>
      [...directories, ...files.keys()]
        .filter(entryUri => getParentUri(entryUri) === uri)
        .map(entryUri => ({
          name: entryUri.slice(uri.length + 1),
          isDirectory: directories.has(entryUri),
          sizeBytes: files.get(entryUri)?.length ?? 0,
        })),
    getFileSize: async uri => files.get(uri)?.length ?? null,
    readBytes: async (uri, position, length) =>
      getBytes(uri).slice(position, position + length),
    readText: async uri => Buffer.from(getBytes(uri)).toString(),
    writeText: async (uri, text) =>
      storeBytes(uri, new Uint8Array(Buffer.from(text))),
    copyFile: async (sourceUri, destinationUri) =>
      copyBytes(sourceUri, destinationUri),
    moveFile: async (sourceUri, destinationUri) => {
      copyBytes(sourceUri, destinationUri);
      files.delete(sourceUri);
    },
    deleteEntry: async uri => {
      for (const entryUri of [...directories, ...files.keys()]) {
        if (entryUri === uri || entryUri.startsWith(`${uri}/`)) {
          directories.delete(entryUri);
          files.delete(entryUri);
        }
      }
    },

    // The remaining members exist only for tests.
    freeBytes: 64e9,
    /** Creates missing parent directories too. */
    writeBytes: (uri, bytes) => {
      addDirectory(getParentUri(uri));
      files.set(uri, new Uint8Array(bytes));
    },
    /** The URI of every file that starts with `prefix`, sorted. */
    listFileUris: (prefix = storageUri) =>
      [...files.keys()].filter(uri => uri.startsWith(prefix)).sort(),
  };
  return fileSystem;
}
