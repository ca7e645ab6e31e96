// Entry point of the worker. It runs one task and is then terminated.
import {MediaError, type MediaErrorReason} from '@/types/MediaError';
import {AiffError, convertAiffToWav} from '../wasm/convertAiffToWav';
import hapticCore from '../wasm/haptic-core.wasm';
import {AnalyserError} from '../wasm/WasmAnalyser';
import {analyseMedia} from './analyseMedia';
import {probeMedia} from './probeMedia';
import type {WorkerRequest, WorkerResponse} from './workerMessages';

function sendResponse(response: WorkerResponse): void {
  postMessage(response);
}

function runTask(request: WorkerRequest): Promise<unknown> {
  switch (request.task) {
    case 'probe':
      return probeMedia(request.file);
    case 'convertAiff':
      return convertAiffToWav(hapticCore, request.file, request.maxDurationMs);
    case 'analyse':
      return analyseMedia(request.file, hapticCore, {
        maxDurationMs: request.maxDurationMs,
        onProgress: percent => sendResponse({type: 'progress', percent}),
      });
  }
}

function getErrorReason(error: unknown): MediaErrorReason {
  if (error instanceof MediaError) {
    return error.reason;
  }
  if (error instanceof AiffError) {
    return error.status;
  }
  return error instanceof AnalyserError && error.status === 'tooLong'
    ? 'tooLong'
    : 'unsupported';
}

addEventListener('message', async ({data}: MessageEvent<WorkerRequest>) => {
  try {
    sendResponse({type: 'result', result: await runTask(data)});
  } catch (error) {
    sendResponse({
      type: 'error',
      reason: getErrorReason(error),
      message: String(error),
    });
  }
});
