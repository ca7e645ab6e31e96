import {STRONG_TAP_STRENGTH} from '@/haptics/mixing';
import type {LevelCurve} from './LevelCurve';
import type {Pulse} from './pulses';

/** A shorter step is imperceptible. */
export const MIN_STEP_MS = 25;
/** The continuous layers are ducked for this long on each side of a pulse. */
export const REST_MS = 30;
/** The part of the motor's range that only pulses use. */
export const PULSE_HEADROOM = 0.25;

interface MotorStep {
  startMs: number;
  endMs: number;
  level: number;
  sharpness: number;
}

/** Consecutive steps of one kind: a pulse, a rest, or the continuous layers between two rests. */
export type StepGroup = MotorStep[];

/** The content of one call to the motor. */
export interface MotorSegment {
  startMs: number;
  endMs: number;
  pulses: Pulse[];
}

function sampleStep(
  curve: LevelCurve,
  startMs: number,
  endMs: number,
  gain: number = 1,
): MotorStep {
  const peakOffset = curve.findPeakOffset(startMs, endMs);
  return {
    startMs,
    endMs,
    level: gain * curve.getLevel(peakOffset),
    sharpness: curve.getSharpness(peakOffset),
  };
}

function sampleSteps(
  curve: LevelCurve,
  startMs: number,
  endMs: number,
): StepGroup {
  const stepCount = Math.floor(Math.round(endMs - startMs) / MIN_STEP_MS);
  const stepMs = (endMs - startMs) / stepCount;
  const steps = [];
  for (let index = 0; index < stepCount; index++) {
    const stepStartMs = startMs + index * stepMs;
    steps.push(sampleStep(curve, stepStartMs, stepStartMs + stepMs));
  }
  return steps;
}

/** A strong tap silences its rests. A weak one only lowers them, so a held note stays whole. */
function getDuckingGain(pulse: Pulse): number {
  return Math.max(0, 1 - pulse.strength / STRONG_TAP_STRENGTH);
}

/** Renders the time between two pulses. In a short gap, the rest before the next pulse has priority. */
function renderGap(
  curve: LevelCurve,
  segment: MotorSegment,
  previous: Pulse | undefined,
  next: Pulse | undefined,
): StepGroup[] {
  const startMs = previous?.endMs ?? segment.startMs;
  const endMs = next?.timeMs ?? segment.endMs;
  const layersEndMs = next ? endMs - REST_MS : endMs;
  if (next && layersEndMs - startMs < MIN_STEP_MS) {
    return previous
      ? [[sampleStep(curve, startMs, endMs, getDuckingGain(next))]]
      : [];
  }

  const groups: StepGroup[] = [];
  let layersStartMs = startMs;
  if (previous && layersEndMs - startMs >= REST_MS + 2 * MIN_STEP_MS) {
    layersStartMs += REST_MS;
    groups.push([
      sampleStep(curve, startMs, layersStartMs, getDuckingGain(previous)),
    ]);
  }
  groups.push(sampleSteps(curve, layersStartMs, layersEndMs));
  if (next) {
    groups.push([sampleStep(curve, layersEndMs, endMs, getDuckingGain(next))]);
  }
  return groups;
}

function renderPulse(
  curve: LevelCurve,
  pulse: Pulse,
  tapGain: number,
): MotorStep {
  const {timeMs: startMs, endMs, strength, sharpness} = pulse;
  const layersLevel = sampleStep(curve, startMs, endMs).level;
  const level = Math.max(
    tapGain * strength,
    layersLevel + tapGain * PULSE_HEADROOM,
  );
  return {startMs, endMs, level, sharpness};
}

/** Draws the pulses of `segment` into `curve`. The steps are contiguous, and each lasts at least `MIN_STEP_MS`. */
export function renderSegment(
  curve: LevelCurve,
  segment: MotorSegment,
  tapGain: number,
): StepGroup[] {
  const {pulses} = segment;
  const groups = renderGap(curve, segment, undefined, pulses[0]);
  pulses.forEach((pulse, index) => {
    groups.push(
      [renderPulse(curve, pulse, tapGain)],
      ...renderGap(curve, segment, pulse, pulses[index + 1]),
    );
  });
  return groups.filter(group => group.length > 0);
}
