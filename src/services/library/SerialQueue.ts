import type {ImportJob} from './ImportJob';

/** Runs tasks one at a time, in order. A cancelled job leaves the queue immediately. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(
    job: ImportJob,
    task: () => Promise<Result>,
  ): Promise<Result> {
    job.startPhase('waiting');
    const result = job.waitUnlessCancelled(this.lastTask).then(task);
    this.lastTask = Promise.allSettled([this.lastTask, result]);
    return result;
  }
}
