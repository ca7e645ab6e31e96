import uuid from 'react-native-uuid';
import type {StoreApi} from 'zustand/vanilla';
import type {AnalysisFile} from '@/formats/analysisFile';
import type {PickedFile} from '@/platform/filePickers';
import type {ImportState} from '@/types/library';
import type {FailureReason, PlaybackPreferences} from '@/types/media';
import {purgeDeletedItem} from './deleteFiles';
import {
  getTitleFromFileName,
  guessMediaKind,
  normaliseTitle,
} from './fileNames';
import {getFailureReason} from './getFailureReason';
import {ImportQueue} from './ImportQueue';
import {resolveStoragePath} from './itemFiles';
import type {LibraryContext, LibraryPlatform} from './libraryContext';
import {
  createPendingItem,
  MediaRecords,
  type RecordStore,
} from './MediaRecords';
import {openStoredAnalysis} from './openStoredAnalysis';
import {recoverLibrary, type RecoveryReport} from './recoverLibrary';
import {writeRecordBackup} from './recordBackup';

export type AnalysisResult =
  | {status: 'ready'; analysis: AnalysisFile}
  | {status: 'mediaMissing'}
  | {status: 'failed'; reason: FailureReason};

/** The operations on imported items. It keeps their records and their files consistent. */
export class MediaLibrary {
  private readonly context: LibraryContext;
  private readonly importQueue: ImportQueue;

  constructor(
    platform: LibraryPlatform,
    recordStore: RecordStore,
    importStore: StoreApi<ImportState>,
  ) {
    this.context = {...platform, records: new MediaRecords(recordStore)};
    this.importQueue = new ImportQueue(this.context, importStore);
  }

  /** Call once at launch, before any other method. */
  recoverItems(): Promise<RecoveryReport> {
    return recoverLibrary(this.context, this.importQueue);
  }

  /** Adds a pending item for each file, queues the files and returns the items' IDs. */
  importFiles(files: PickedFile[]): string[] {
    const importedAt = new Date().toISOString();
    const items = files.map(file =>
      createPendingItem({
        id: uuid.v4(),
        title: getTitleFromFileName(file.name),
        kind: guessMediaKind(file.name),
        importedAt,
      }),
    );
    this.context.records.addItems(items);
    items.forEach((item, index) =>
      this.importQueue.importFile(item.id, files[index]),
    );
    return items.map(item => item.id);
  }

  /** Ignores a blank `text`. */
  async renameItem(mediaId: string, text: string): Promise<void> {
    const title = normaliseTitle(text);
    if (title !== null) {
      this.context.records.updateItem(mediaId, {title});
      await this.context.records.flushChanges();
      await writeRecordBackup(this.context, mediaId);
    }
  }

  /** Removes the record immediately, cancels the item's import, and then deletes its files. */
  async deleteItem(mediaId: string): Promise<void> {
    if (this.context.records.findItem(mediaId)) {
      this.context.records.replaceWithTombstone(mediaId);
      await this.importQueue.cancelJob(mediaId);
      await purgeDeletedItem(this.context, mediaId);
    }
  }

  /** Each call writes the whole library, so do not call it on every position update. */
  updatePreferences(
    mediaId: string,
    changes: Partial<PlaybackPreferences>,
  ): void {
    this.context.records.updatePreferences(mediaId, changes);
    writeRecordBackup(this.context, mediaId);
  }

  /** Opens the analysis of an imported item, after rebuilding it if necessary. Never rejects. */
  async openAnalysis(mediaId: string): Promise<AnalysisResult> {
    const {fileSystem, records} = this.context;
    const sourcePath = records.findItem(mediaId)?.sourceUri;
    if (!sourcePath) {
      return {status: 'mediaMissing'};
    }
    const mediaUri = resolveStoragePath(fileSystem, sourcePath);
    try {
      if ((await fileSystem.getFileSize(mediaUri)) === null) {
        return {status: 'mediaMissing'};
      }
      let analysis = await openStoredAnalysis(fileSystem, mediaId);
      if (!analysis) {
        await this.importQueue.rebuildAnalysis(mediaId, mediaUri);
        analysis = await openStoredAnalysis(fileSystem, mediaId);
      }
      return analysis
        ? {status: 'ready', analysis}
        : {status: 'failed', reason: 'storage'};
    } catch (error) {
      return {status: 'failed', reason: getFailureReason(error)};
    }
  }
}
