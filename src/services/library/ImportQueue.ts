import type {StoreApi} from 'zustand/vanilla';
import type {PickedFile} from '@/platform/filePickers';
import type {ImportProgress, ImportState} from '@/types/library';
import {analyseItem, probeItem} from './decodeItem';
import {deleteItemDirectory, deleteTemporaryCopy} from './deleteFiles';
import {getFailureReason} from './getFailureReason';
import {ImportJob} from './ImportJob';
import type {LibraryContext} from './libraryContext';
import {SerialQueue} from './SerialQueue';
import {storePickedFile} from './storePickedFile';

type JobTask = (job: ImportJob) => Promise<void>;

/**
 * Copies one file at a time and analyses one item at a time. Copying does not wait for analysis,
 * so a whole selection is soon in app storage, where it survives a relaunch.
 */
export class ImportQueue {
  private readonly copyQueue = new SerialQueue();
  private readonly analysisQueue = new SerialQueue();
  private readonly activeJobs = new Map<
    string,
    {job: ImportJob; completion: Promise<void>}
  >();

  constructor(
    private readonly context: LibraryContext,
    private readonly importStore: StoreApi<ImportState>,
  ) {}

  /** Never rejects: the outcome is in the item's record. */
  importFile(mediaId: string, file: PickedFile): Promise<void> {
    return this.runImport(mediaId, async job => {
      const mediaUri = await this.copyQueue
        .runTask(job, () => storePickedFile(this.context, job, file))
        .finally(() => deleteTemporaryCopy(this.context.fileSystem, file));
      await this.queueAnalysis(job, mediaUri);
    });
  }

  /** Finishes an import whose media an earlier run stored at `mediaUri`. Never rejects. */
  resumeImport(mediaId: string, mediaUri: string): Promise<void> {
    return this.runImport(mediaId, async job => {
      await this.copyQueue.runTask(job, () =>
        probeItem(this.context, job, mediaUri),
      );
      await this.queueAnalysis(job, mediaUri);
    });
  }

  /** Skips the queue, because Player is waiting. A failure rejects and deletes nothing. */
  rebuildAnalysis(mediaId: string, mediaUri: string): Promise<void> {
    return (
      this.activeJobs.get(mediaId)?.completion ??
      this.runJob(mediaId, job => analyseItem(this.context, job, mediaUri))
    );
  }

  /** Resolves once the item's job, if it has one, has stopped writing files. */
  async cancelJob(mediaId: string): Promise<void> {
    const activeJob = this.activeJobs.get(mediaId);
    activeJob?.job.requestCancellation();
    await Promise.allSettled([activeJob?.completion]);
  }

  private queueAnalysis(job: ImportJob, mediaUri: string): Promise<void> {
    return this.analysisQueue.runTask(job, () => {
      this.context.records.updateItem(job.mediaId, {
        analysisState: 'analysing',
      });
      return analyseItem(this.context, job, mediaUri);
    });
  }

  /** A failed import keeps its record and reason, but no files. */
  private runImport(mediaId: string, task: JobTask): Promise<void> {
    return this.runJob(mediaId, async job => {
      try {
        await task(job);
      } catch (error) {
        this.context.records.updateItem(mediaId, {
          analysisState: 'failed',
          failureReason: getFailureReason(error),
          sourceUri: '',
          hasThumbnail: false,
        });
        await deleteItemDirectory(this.context, mediaId);
      }
    });
  }

  private runJob(mediaId: string, task: JobTask): Promise<void> {
    const job = new ImportJob(mediaId, progress =>
      this.setProgress(mediaId, progress),
    );
    const completion = task(job).finally(() => {
      job.stopReporting();
      this.activeJobs.delete(mediaId);
      this.setProgress(mediaId, undefined);
    });
    this.activeJobs.set(mediaId, {job, completion});
    return completion;
  }

  private setProgress(
    mediaId: string,
    progress: ImportProgress | undefined,
  ): void {
    const progressByMediaId = new Map(
      this.importStore.getState().progressByMediaId,
    );
    if (progress) {
      progressByMediaId.set(mediaId, progress);
    } else {
      progressByMediaId.delete(mediaId);
    }
    this.importStore.setState({progressByMediaId});
  }
}
