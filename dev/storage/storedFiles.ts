interface EntryLocation {
  parent: FileSystemDirectoryHandle;
  name: string;
}

export async function openDirectory(
  uri: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of uri.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export async function locateEntry(uri: string): Promise<EntryLocation> {
  const separatorIndex = uri.lastIndexOf('/');
  return {
    parent: await openDirectory(uri.slice(0, separatorIndex)),
    name: uri.slice(separatorIndex + 1),
  };
}

export async function openFile(
  uri: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const {parent, name} = await locateEntry(uri);
  return parent.getFileHandle(name, options);
}

export async function readStoredFile(uri: string): Promise<File> {
  return (await openFile(uri)).getFile();
}

export async function writeStoredFile(
  uri: string,
  content: FileSystemWriteChunkType,
): Promise<void> {
  const stream = await (await openFile(uri, {create: true})).createWritable();
  await stream.write(content);
  await stream.close();
}
