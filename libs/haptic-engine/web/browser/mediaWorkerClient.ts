// Each function runs in a worker of its own and rejects with a MediaError.
import {MediaError} from '@/types/MediaError';
import type {AnalysisOptions} from './analyseMedia';
import type {BrowserMediaProbe} from './probeMedia';
import {
  MEDIA_WORKER_PATH,
  type WorkerRequest,
  type WorkerResponse,
} from './workerMessages';

interface TaskControls {
  onProgress?(percent: number): void;
  signal?: AbortSignal;
}

function runWorkerTask<Result>(
  request: WorkerRequest,
  {onProgress, signal}: TaskControls = {},
): Promise<Result> {
  const worker = new Worker(MEDIA_WORKER_PATH);
  return new Promise<Result>((resolve, reject) => {
    const cancelTask = (): void =>
      reject(new MediaError('cancelled', `Task ${request.task} was cancelled`));
    if (signal?.aborted) {
      cancelTask();
    }
    signal?.addEventListener('abort', cancelTask);
    worker.onerror = () =>
      reject(
        new MediaError('interrupted', `Worker ${MEDIA_WORKER_PATH} failed`),
      );
    worker.onmessage = ({data}: MessageEvent<WorkerResponse<Result>>) => {
      if (data.type === 'progress') {
        onProgress?.(data.percent);
      } else if (data.type === 'result') {
        resolve(data.result);
      } else {
        reject(new MediaError(data.reason, data.message));
      }
    };
    worker.postMessage(request);
  }).finally(() => worker.terminate());
}

export function probeInWorker(file: Blob): Promise<BrowserMediaProbe> {
  return runWorkerTask({task: 'probe', file});
}

/** Resolves with the bytes of the analysis file. */
export function analyseInWorker(
  file: Blob,
  {maxDurationMs, ...controls}: AnalysisOptions & TaskControls,
): Promise<Uint8Array<ArrayBuffer>> {
  return runWorkerTask({task: 'analyse', file, maxDurationMs}, controls);
}

/** Resolves with a WAV file, because browsers cannot play AIFF. */
export function convertAiffInWorker(
  file: Blob,
  maxDurationMs: number,
): Promise<Blob> {
  return runWorkerTask({task: 'convertAiff', file, maxDurationMs});
}
