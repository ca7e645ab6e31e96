import type {ImportPhase, ImportProgress} from '@/types/library';
import {MediaError} from '@/types/MediaError';
import type {Unsubscribe} from '@/types/subscription';
import {createEmitter} from '@/utils/createEmitter';
import {createThrottle} from '@/utils/createThrottle';

// A short item reports all 100 steps within a second, and each published step causes a render.
const PROGRESS_INTERVAL_MS = 150;

/** The progress and the cancellation state of the work on one item. */
export class ImportJob {
  private readonly cancellation = createEmitter();
  private readonly publication = createThrottle(
    () => this.onProgress(this.progress),
    PROGRESS_INTERVAL_MS,
  );
  private isCancelled = false;
  private isFinished = false;
  private progress: ImportProgress = {phase: 'waiting', percent: 0};
  private phaseStartPercent = 0;

  constructor(
    readonly mediaId: string,
    private readonly onProgress: (progress: ImportProgress) => void,
  ) {}

  startPhase(phase: ImportPhase): void {
    this.phaseStartPercent = this.progress.percent;
    this.progress = {...this.progress, phase};
    this.publication.cancel();
    this.onProgress(this.progress);
  }

  /** Maps `fraction` of the current phase onto the range from the phase's start to `endPercent`. */
  reportProgress(fraction: number, endPercent: number): void {
    const rangePercent = endPercent - this.phaseStartPercent;
    const percent = Math.round(
      this.phaseStartPercent + Math.min(fraction, 1) * rangePercent,
    );
    if (!this.isFinished && percent > this.progress.percent) {
      this.progress = {...this.progress, percent};
      this.publication.requestRun();
    }
  }

  /** Ignores later reports, since a progress event can arrive after the result. */
  stopReporting(): void {
    this.isFinished = true;
    this.publication.cancel();
  }

  requestCancellation(): void {
    this.isCancelled = true;
    this.cancellation.emit();
  }

  subscribeToCancellation(listener: () => void): Unsubscribe {
    return this.cancellation.subscribe(listener);
  }

  throwIfCancelled(): void {
    if (this.isCancelled) {
      throw new MediaError('cancelled', `Job ${this.mediaId} was cancelled`);
    }
  }

  /** Waits for `promise`, but rejects as soon as the job is cancelled. */
  async waitUnlessCancelled(promise: Promise<unknown>): Promise<void> {
    this.throwIfCancelled();
    await Promise.race([
      promise,
      new Promise<void>(resolve => this.subscribeToCancellation(resolve)),
    ]);
    this.throwIfCancelled();
  }
}
