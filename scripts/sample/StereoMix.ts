import {SAMPLE_RATE_HZ} from '../bench/audioTools';
import type {Sound} from './synthesis';

// Leaves room for the overshoot of AAC encoding.
const PEAK_AMPLITUDE = 0.85;

export class StereoMix {
  private readonly samples: Float32Array;

  constructor(durationSeconds: number) {
    this.samples = new Float32Array(2 * durationSeconds * SAMPLE_RATE_HZ);
  }

  /** `pan` runs from -1 (left) to 1 (right) at constant power. */
  addSound(
    sound: Sound,
    startSeconds: number,
    gain: number,
    pan: number = 0,
  ): void {
    const angle = ((pan + 1) * Math.PI) / 4;
    const startIndex = 2 * Math.round(startSeconds * SAMPLE_RATE_HZ);
    sound.forEach((sample, index) => {
      this.samples[startIndex + 2 * index] += sample * gain * Math.cos(angle);
      this.samples[startIndex + 2 * index + 1] +=
        sample * gain * Math.sin(angle);
    });
  }

  /** Returns interleaved samples, normalised to PEAK_AMPLITUDE. */
  renderSamples(): Float32Array {
    const peak = this.samples.reduce(
      (maximum, sample) => Math.max(maximum, Math.abs(sample)),
      0,
    );
    return this.samples.map(sample => (sample * PEAK_AMPLITUDE) / peak);
  }
}
