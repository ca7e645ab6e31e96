import type {ImportPhase, ImportProgress} from '@/types/library';
import {MediaError} from '@/types/MediaError';
import type {Unsubscribe} from '@/types/subscription';
import {createEmitter} from '@/utils/createEmitter';

/** The progress and the cancellation state of the work on one item. */
export class ImportJob {
  private readonly cancellation = createEmitter();
  private isCancelled = false;
  private progress: ImportProgress = {phase: 'waiting', percent: 0};
  private phaseStartPercent = 0;

  constructor(
    readonly mediaId: string,
    private readonly onProgress: (progress: ImportProgress) => void,
  ) {}

  startPhase(phase: ImportPhase): void {
    this.phaseStartPercent = this.progress.percent;
    this.publishProgress({...this.progress, phase});
  }

  /** Maps `fraction` of the current phase onto the range from the phase's start to `endPercent`. */
  reportProgress(fraction: number, endPercent: number): void {
    const rangePercent = endPercent - this.phaseStartPercent;
    const percent = Math.round(
      this.phaseStartPercent + Math.min(fraction, 1) * rangePercent,
    );
    if (percent > this.progress.percent) {
      this.publishProgress({...this.progress, percent});
    }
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

  private publishProgress(progress: ImportProgress): void {
    this.progress = progress;
    this.onProgress(progress);
  }
}
