import type {FileSystem} from '@/platform/fileSystem';
import {normaliseTitle} from './fileNames';
import {getItemFiles} from './itemFiles';
import type {LibraryContext} from './libraryContext';

/** Copies the record's title beside the media. An item without media has no directory. */
export async function writeTitleFile(
  {fileSystem, records}: LibraryContext,
  mediaId: string,
): Promise<void> {
  const item = records.findItem(mediaId);
  if (!item?.sourceUri) {
    return;
  }
  try {
    const {titleUri} = getItemFiles(fileSystem, mediaId);
    await fileSystem.writeText(titleUri, item.title);
  } catch {
    // The record is the primary copy, and its store reports its own write failures.
  }
}

/** Resolves with null when the file is missing, unreadable or blank. */
export function readTitleFile(
  fileSystem: FileSystem,
  mediaId: string,
): Promise<string | null> {
  return fileSystem
    .readText(getItemFiles(fileSystem, mediaId).titleUri)
    .then(normaliseTitle, () => null);
}
