import {MAX_MESSAGE_LENGTH} from '@/formats/parsePageMessage';

export const RATE_WINDOW_MS = 5000;
// Playback needs about 15 messages a second, and dragging a seek bar up to 60.
const MAX_MESSAGE_COUNT = 500;
const MAX_TOTAL_LENGTH = 2 * MAX_MESSAGE_LENGTH;

/** A fixed-window limit on the count and total length of a page's messages. */
export class MessageRateLimiter {
  private windowStartMs = -Infinity;
  private messageCount = 0;
  private totalLength = 0;

  /** Counts a message of `length` characters, and returns false when it exceeds the limit. */
  admitMessage(length: number): boolean {
    const nowMs = performance.now();
    if (nowMs - this.windowStartMs >= RATE_WINDOW_MS) {
      this.windowStartMs = nowMs;
      this.messageCount = 0;
      this.totalLength = 0;
    }
    this.messageCount += 1;
    this.totalLength += length;
    return (
      this.messageCount <= MAX_MESSAGE_COUNT &&
      this.totalLength <= MAX_TOTAL_LENGTH
    );
  }
}
