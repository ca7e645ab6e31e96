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

export async function readStoredFile(uri: string): Promise<File> {
  const {parent, name} = await locateEntry(uri);
  return (await parent.getFileHandle(name)).getFile();
}

export async function writeStoredFile(
  uri: string,
  content: FileSystemWriteChunkType,
): Promise<void> {
  const {parent, name} = await locateEntry(uri);
  const stream = await (
    await parent.getFileHandle(name, {create: true})
  ).createWritable();
  await stream.write(content);
  await stream.close();
}
