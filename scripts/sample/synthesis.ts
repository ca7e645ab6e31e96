import {SAMPLE_RATE_HZ} from '../bench/audioTools';

/** Mono samples at SAMPLE_RATE_HZ. */
export type Sound = Float32Array;

/** Maps a phase from 0 to 1 to an amplitude. */
type Waveform = (phase: number) => number;

// Removes the click at the end of a sound.
const DEFAULT_RELEASE_SECONDS = 0.03;

export function getNoteFrequency(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

/** Exponential decay from 1. */
export function getDecay(seconds: number, timeConstantSeconds: number): number {
  return Math.exp(-seconds / timeConstantSeconds);
}

/** Linear rise from 0 to 1. */
export function getRamp(seconds: number, riseSeconds: number): number {
  return Math.min(1, seconds / riseSeconds);
}

/** A sum of sine waves; `amplitudes[0]` is the fundamental. */
function createWaveform(amplitudes: number[]): Waveform {
  return phase =>
    amplitudes.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin(2 * Math.PI * phase * (index + 1)),
      0,
    );
}

/** Returns a function that yields the next sample at the given frequency. */
export function createOscillator(
  harmonicAmplitudes: number[] = [1],
): (frequencyHz: number) => number {
  const getAmplitude = createWaveform(harmonicAmplitudes);
  let phase = 0;
  return frequencyHz => {
    phase = (phase + frequencyHz / SAMPLE_RATE_HZ) % 1;
    return getAmplitude(phase);
  };
}

/** White noise from a Lehmer generator, so that every build gives the same audio. */
export function createNoise(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

/** Two one-pole low-pass filters in series. */
export function createLowPass(): (input: number, cutoffHz: number) => number {
  let firstStage = 0;
  let secondStage = 0;
  return (input, cutoffHz) => {
    const coefficient =
      1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
    firstStage += coefficient * (input - firstStage);
    secondStage += coefficient * (firstStage - secondStage);
    return secondStage;
  };
}

/** Noise with a second-order roll-off below `cutoffHz`. */
export function createHighPassNoise(
  seed: number,
  cutoffHz: number,
): () => number {
  const getNoise = createNoise(seed);
  const filters = [createLowPass(), createLowPass()];
  return () =>
    filters.reduce(
      (sample, applyLowPass) => sample - applyLowPass(sample, cutoffHz),
      getNoise(),
    );
}

/** Samples `getSample` in order, and fades out over the last `releaseSeconds`. */
export function renderSound(
  durationSeconds: number,
  getSample: (seconds: number) => number,
  releaseSeconds: number = DEFAULT_RELEASE_SECONDS,
): Sound {
  return Float32Array.from(
    {length: Math.round(durationSeconds * SAMPLE_RATE_HZ)},
    (_, index) => {
      const seconds = index / SAMPLE_RATE_HZ;
      return (
        getSample(seconds) * getRamp(durationSeconds - seconds, releaseSeconds)
      );
    },
  );
}
