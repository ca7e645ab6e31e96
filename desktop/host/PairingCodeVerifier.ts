import {randomInt, timingSafeEqual} from 'node:crypto';
import {PAIRING_CODE_LENGTH} from '@/formats/pairingPayload';

const RATE_LIMIT_WINDOW_MS = 60_000;
const MAX_FAILURES_PER_ADDRESS = 5;
// One device can take many addresses on its network. At this rate, trying every code takes 23 days.
const MAX_TOTAL_FAILURES = 30;

export type CodeVerdict = 'accepted' | 'wrongCode' | 'rateLimited';

/** Generates the pairing code for one run of the host, and limits the rate of guesses. */
export class PairingCodeVerifier {
  readonly pairingCode = String(randomInt(10 ** PAIRING_CODE_LENGTH)).padStart(
    PAIRING_CODE_LENGTH,
    '0',
  );
  private failures: {remoteAddress: string; timeMs: number}[] = [];

  /** `candidateCode` must have `PAIRING_CODE_LENGTH` digits. */
  verifyCode(candidateCode: string, remoteAddress: string): CodeVerdict {
    if (this.isRateLimited(remoteAddress)) {
      return 'rateLimited';
    }
    if (
      timingSafeEqual(Buffer.from(candidateCode), Buffer.from(this.pairingCode))
    ) {
      return 'accepted';
    }
    this.failures.push({remoteAddress, timeMs: performance.now()});
    return 'wrongCode';
  }

  private isRateLimited(remoteAddress: string): boolean {
    const windowStartMs = performance.now() - RATE_LIMIT_WINDOW_MS;
    this.failures = this.failures.filter(({timeMs}) => timeMs > windowStartMs);
    const addressFailures = this.failures.filter(
      failure => failure.remoteAddress === remoteAddress,
    );
    return (
      addressFailures.length >= MAX_FAILURES_PER_ADDRESS ||
      this.failures.length >= MAX_TOTAL_FAILURES
    );
  }
}
