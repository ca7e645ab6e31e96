import {clampValue} from '@/utils/clampValue';

const WINDOW_SIZE = 3;
const MIN_JUMP_MS = 20;
// An error counts as a jump only when it is this many times the feed's own jitter.
const JUMP_TO_JITTER_RATIO = 3;
const JITTER_GAIN = 0.1;
const MAX_JITTER_SAMPLE_MS = 40;
// The steady gain is this divided by the jitter, so a noisier feed is averaged over more samples.
const STEADY_CORRECTION_MS = 0.5;
const MAX_STEADY_GAIN = 0.1;

/**
 * Turns the errors of raw positions into corrections of a clock:
 *
 * 1. Take the median of the last three errors, which discards a single outlier.
 * 2. When all three agree on a jump, correct by the whole median.
 * 3. Otherwise correct by a fraction that falls as samples accumulate.
 */
export class PositionFilter {
  private errorsMs: number[] = [];
  private sampleCount = 0;
  /** Moving average of the difference between consecutive errors. */
  private jitterMs = 0;

  /** Discards the errors. The jitter estimate describes the feed, so it is kept. */
  reset(): void {
    this.errorsMs = [];
    this.sampleCount = 0;
  }

  /** `errorMs` is the reported minus the estimated position. The caller adds the result to its estimate. */
  computeCorrectionMs(errorMs: number): number {
    this.updateJitter(errorMs);
    this.sampleCount++;
    this.errorsMs = [...this.errorsMs, errorMs].slice(-WINDOW_SIZE);
    if (this.errorsMs.length < WINDOW_SIZE) {
      return 0;
    }

    const [minMs, medianMs, maxMs] = [...this.errorsMs].sort((a, b) => a - b);
    const jumpMs = Math.max(MIN_JUMP_MS, JUMP_TO_JITTER_RATIO * this.jitterMs);
    const isJump =
      (minMs > jumpMs || maxMs < -jumpMs) && maxMs - minMs <= jumpMs;
    this.sampleCount = isJump ? WINDOW_SIZE : this.sampleCount;
    const steadyGain = Math.min(
      MAX_STEADY_GAIN,
      STEADY_CORRECTION_MS / this.jitterMs,
    );
    const gain = Math.max(steadyGain, 1 / this.sampleCount);
    const correctionMs = isJump
      ? medianMs
      : gain * clampValue(medianMs, -jumpMs, jumpMs);

    this.errorsMs = this.errorsMs.map(storedMs => storedMs - correctionMs);
    return correctionMs;
  }

  private updateJitter(errorMs: number): void {
    const previousErrorMs = this.errorsMs.at(-1);
    if (previousErrorMs !== undefined) {
      const differenceMs = Math.min(
        MAX_JITTER_SAMPLE_MS,
        Math.abs(errorMs - previousErrorMs),
      );
      this.jitterMs += JITTER_GAIN * (differenceMs - this.jitterMs);
    }
  }
}
