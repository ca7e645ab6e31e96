import type {MediaErrorReason} from '@/types/MediaError';

/** Where a server must serve the result of `bundleMediaWorker`. */
export const MEDIA_WORKER_PATH = '/media-worker.js';

export type WorkerRequest =
  | {task: 'probe'; file: Blob}
  | {task: 'analyse' | 'convertAiff'; file: Blob; maxDurationMs: number};

export type WorkerResponse<Result = unknown> =
  | {type: 'progress'; percent: number}
  | {type: 'result'; result: Result}
  | {type: 'error'; reason: MediaErrorReason; message: string};
