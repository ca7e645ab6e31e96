import type {FailureReason} from './media';

/** `interrupted` means that the system suspended the decoder, so a retry can succeed. */
export type MediaErrorReason = FailureReason | 'cancelled' | 'interrupted';

export class MediaError extends Error {
  readonly reason: MediaErrorReason;

  constructor(reason: MediaErrorReason, message: string) {
    super(message);
    this.name = 'MediaError';
    this.reason = reason;
  }
}
