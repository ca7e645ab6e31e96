import {MEDIA_ID_PATTERN, type MediaItem} from '@/types/media';
import {chooseDurationMs} from './decodeItem';
import {deleteItemDirectory, purgeDeletedItem} from './deleteFiles';
import {guessMediaKind} from './fileNames';
import type {ImportQueue} from './ImportQueue';
import {
  findSourcePath,
  getItemFiles,
  listStoredIds,
  resolveStoragePath,
} from './itemFiles';
import type {LibraryContext} from './libraryContext';
import {createPendingItem} from './MediaRecords';
import {openStoredAnalysis} from './openStoredAnalysis';
import {readRecordBackup} from './recordBackup';

export interface RecoveryReport {
  /** Imports that ended before their media was copied. The user must pick these files again. */
  abandonedItems: MediaItem[];
}

/** Reads the fields of a finished item from its files. A failed probe loses only the thumbnail. */
async function readFinishedFields(
  {fileSystem, hapticEngine}: LibraryContext,
  mediaId: string,
  sourcePath: string,
): Promise<Partial<MediaItem>> {
  const analysis = await openStoredAnalysis(fileSystem, mediaId);
  const probe = await hapticEngine
    .probeMedia(
      resolveStoragePath(fileSystem, sourcePath),
      getItemFiles(fileSystem, mediaId).thumbnailUri,
    )
    .catch(() => undefined);
  return {
    analysisState: 'ready',
    sourceUri: sourcePath,
    kind: probe?.kind ?? guessMediaKind(sourcePath),
    durationMs: chooseDurationMs(
      probe,
      analysis?.durationMs ?? probe?.durationMs ?? 0,
    ),
    hasThumbnail: probe?.hasThumbnail ?? false,
  };
}

/** Resolves with false, after deleting the item, when its media was not completely copied. */
async function resumeUnfinishedItem(
  context: LibraryContext,
  importQueue: ImportQueue,
  mediaId: string,
): Promise<boolean> {
  const {fileSystem, records} = context;
  const sourcePath = await findSourcePath(fileSystem, mediaId);
  if (sourcePath === null) {
    records.replaceWithTombstone(mediaId);
    await purgeDeletedItem(context, mediaId);
    return false;
  }
  if (await openStoredAnalysis(fileSystem, mediaId)) {
    // The import finished, and only the last write of its record was lost.
    const fields = await readFinishedFields(context, mediaId, sourcePath);
    records.updateItem(mediaId, fields);
  } else {
    records.updateItem(mediaId, {
      sourceUri: sourcePath,
      analysisState: 'pending',
    });
    importQueue.resumeImport(
      mediaId,
      resolveStoragePath(fileSystem, sourcePath),
    );
  }
  return true;
}

/**
 * Gives a directory without a record a new one. The item is marked as ready even without an
 * analysis, which Player then rebuilds, because a failed import would delete the media.
 */
async function restoreUnrecordedItem(
  context: LibraryContext,
  mediaId: string,
): Promise<void> {
  const {fileSystem, records} = context;
  const sourcePath = await findSourcePath(fileSystem, mediaId);
  if (sourcePath !== null) {
    const item =
      (await readRecordBackup(fileSystem, mediaId)) ??
      createPendingItem({
        id: mediaId,
        title: 'Restored file',
        kind: guessMediaKind(sourcePath),
        importedAt: new Date().toISOString(),
      });
    const fields = await readFinishedFields(context, mediaId, sourcePath);
    records.addItems([{...item, ...fields, id: mediaId}]);
  } else if (!(await openStoredAnalysis(fileSystem, mediaId))) {
    // With neither media nor analysis, the directory holds only an incomplete copy.
    await deleteItemDirectory(context, mediaId);
  }
}

/**
 * Reconciles the records with the files at launch:
 * 1. Finishes interrupted deletions.
 * 2. Resumes interrupted imports.
 * 3. Deletes the remaining files of failed imports.
 * 4. Restores media whose record was lost. A missing record is never a reason to delete media.
 */
export async function recoverLibrary(
  context: LibraryContext,
  importQueue: ImportQueue,
): Promise<RecoveryReport> {
  const {fileSystem, records} = context;
  // These snapshots exclude imports that start during the recovery.
  const itemsById = new Map(records.listItems().map(item => [item.id, item]));
  const deletedIds = records.listTombstones();
  const storedIds = await listStoredIds(fileSystem);
  // The records are read again, because an import or a deletion can start during the listing.
  const knownIds = new Set([
    ...itemsById.keys(),
    ...records.listItems().map(item => item.id),
    ...records.listTombstones(),
  ]);
  const abandonedItems: MediaItem[] = [];

  for (const mediaId of deletedIds) {
    await purgeDeletedItem(context, mediaId);
  }
  for (const item of itemsById.values()) {
    const isUnfinished =
      item.analysisState === 'pending' || item.analysisState === 'analysing';
    if (
      isUnfinished &&
      !(await resumeUnfinishedItem(context, importQueue, item.id))
    ) {
      abandonedItems.push(item);
    }
  }
  for (const mediaId of storedIds) {
    if (itemsById.get(mediaId)?.analysisState === 'failed') {
      await deleteItemDirectory(context, mediaId);
    } else if (!knownIds.has(mediaId) && MEDIA_ID_PATTERN.test(mediaId)) {
      await restoreUnrecordedItem(context, mediaId);
    }
  }
  return {abandonedItems};
}
