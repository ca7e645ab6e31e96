import {formatRecordBackup, parseRecordBackup} from '@/formats/libraryRecords';
import type {FileSystem} from '@/platform/fileSystem';
import type {MediaItem} from '@/types/media';
import {getItemFiles} from './itemFiles';
import type {LibraryContext} from './libraryContext';

/** Copies the item's record into its directory. An item without media has no directory. */
export async function writeRecordBackup(
  {fileSystem, records}: LibraryContext,
  mediaId: string,
): Promise<void> {
  const item = records.findItem(mediaId);
  if (!item?.sourceUri) {
    return;
  }
  try {
    const {recordBackupUri} = getItemFiles(fileSystem, mediaId);
    await fileSystem.writeText(recordBackupUri, formatRecordBackup(item));
  } catch {
    // The library store is the primary copy, and it reports its own write failures.
  }
}

/** Resolves with null when the backup is missing or damaged. */
export function readRecordBackup(
  fileSystem: FileSystem,
  mediaId: string,
): Promise<MediaItem | null> {
  return fileSystem
    .readText(getItemFiles(fileSystem, mediaId).recordBackupUri)
    .then(parseRecordBackup)
    .catch(() => null);
}
