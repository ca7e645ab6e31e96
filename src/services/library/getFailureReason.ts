import type {FailureReason} from '@/types/media';
import {MediaError} from '@/types/MediaError';

export function getFailureReason(error: unknown): FailureReason {
  // Decoding rejects with a MediaError, so any other error comes from the file system.
  if (!(error instanceof MediaError)) {
    return 'storage';
  }
  // A cancelled item has no record, and an interruption gets here only when it keeps recurring.
  return error.reason === 'cancelled' || error.reason === 'interrupted'
    ? 'unsupported'
    : error.reason;
}
