import type {PickedFile} from '@/platform/filePickers';
import type {FileSystem} from '@/platform/fileSystem';
import {getItemFiles} from './itemFiles';
import type {LibraryContext} from './libraryContext';

// Nothing here rejects: a deletion that fails is repeated at the next launch.

function tryDeleteEntry(fileSystem: FileSystem, uri: string): Promise<boolean> {
  return fileSystem.deleteEntry(uri).then(
    () => true,
    () => false,
  );
}

/** Deletes the picker's copy of `file`, and never the user's original. */
export async function deleteTemporaryCopy(
  fileSystem: FileSystem,
  file: PickedFile,
): Promise<void> {
  if (file.isTemporaryCopy) {
    await tryDeleteEntry(fileSystem, file.uri);
  }
}

/** Saves the records first, so that no stored record refers to deleted files. */
export async function deleteItemDirectory(
  {fileSystem, records}: LibraryContext,
  mediaId: string,
): Promise<boolean> {
  await records.flushChanges();
  const {directoryUri} = getItemFiles(fileSystem, mediaId);
  return tryDeleteEntry(fileSystem, directoryUri);
}

/** Deletes the files of a deleted item, and then its tombstone. */
export async function purgeDeletedItem(
  context: LibraryContext,
  mediaId: string,
): Promise<void> {
  const isDeleted = await deleteItemDirectory(context, mediaId);
  if (isDeleted) {
    context.records.removeTombstone(mediaId);
    await context.records.flushChanges();
  }
}
