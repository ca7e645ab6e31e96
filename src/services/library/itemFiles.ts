import type {FileSystem} from '@/platform/fileSystem';

const MEDIA_DIRECTORY = 'media';
const SOURCE_PREFIX = 'source.';

type StorageRoot = Pick<FileSystem, 'storageUri'>;

/** Every file of an item is inside `directoryUri`. */
interface ItemFiles {
  directoryUri: string;
  analysisUri: string;
  thumbnailUri: string;
  captionUri: string;
  /** A second copy of the record, for restoring the item when the library store is damaged. */
  recordBackupUri: string;
}

export function resolveStoragePath(root: StorageRoot, path: string): string {
  return `${root.storageUri}/${path}`;
}

export function getItemFiles(root: StorageRoot, mediaId: string): ItemFiles {
  const directoryUri = resolveStoragePath(
    root,
    `${MEDIA_DIRECTORY}/${mediaId}`,
  );
  return {
    directoryUri,
    analysisUri: `${directoryUri}/analysis.tfha`,
    thumbnailUri: `${directoryUri}/thumbnail.jpg`,
    captionUri: `${directoryUri}/captions.txt`,
    recordBackupUri: `${directoryUri}/record.json`,
  };
}

/** A media file gets this path by a rename, so a file at this path is complete. */
export function getSourcePath(mediaId: string, extension: string): string {
  return `${MEDIA_DIRECTORY}/${mediaId}/${SOURCE_PREFIX}${extension}`;
}

export async function findSourcePath(
  fileSystem: FileSystem,
  mediaId: string,
): Promise<string | null> {
  const {directoryUri} = getItemFiles(fileSystem, mediaId);
  const entries = await fileSystem.listDirectory(directoryUri);
  const source = entries.find(entry => entry.name.startsWith(SOURCE_PREFIX));
  return source
    ? getSourcePath(mediaId, source.name.slice(SOURCE_PREFIX.length))
    : null;
}

/** Lists the IDs that have a directory, with or without a record. */
export async function listStoredIds(fileSystem: FileSystem): Promise<string[]> {
  const entries = await fileSystem.listDirectory(
    resolveStoragePath(fileSystem, MEDIA_DIRECTORY),
  );
  return entries.filter(entry => entry.isDirectory).map(entry => entry.name);
}

export async function measureStoredBytes(
  fileSystem: FileSystem,
): Promise<number> {
  const storedIds = await listStoredIds(fileSystem);
  const listings = await Promise.all(
    storedIds.map(mediaId =>
      fileSystem.listDirectory(getItemFiles(fileSystem, mediaId).directoryUri),
    ),
  );
  return listings.flat().reduce((total, file) => total + file.sizeBytes, 0);
}
