import type {ControlPoint} from '@/haptics/engineTypes';
import {MAX_SEGMENT_MS} from './builderTypes';
import type {MotorEncoder} from './buildMotorEvents';
import type {StepGroup} from './motorSteps';
import {mapLevelToAmplitude, MAX_AMPLITUDE} from './responseCurves';

// Android plays each step this much longer than requested: the Glide project measured 3.29 s for 300 steps of 10 ms.
const STEP_OVERRUN_MS = 1;
// Neighbouring steps this close feel equal, and fewer steps accumulate less timing error.
const MERGE_TOLERANCE_AMPLITUDE = 4;
// Amplitude 0 switches the motor off, which disturbs the timing of the later steps.
const IDLE_AMPLITUDE = 1;
// A motor without amplitude control may play any other amplitude than 0 at full strength.
const MIN_ON_OFF_AMPLITUDE = 64;

export function createWaveformEncoder(
  hasAmplitudeControl: boolean,
): MotorEncoder {
  function getAmplitude(level: number): number {
    const amplitude = mapLevelToAmplitude(level);
    if (hasAmplitudeControl) {
      return Math.max(IDLE_AMPLITUDE, amplitude);
    }
    return amplitude < MIN_ON_OFF_AMPLITUDE ? 0 : amplitude;
  }

  function encodeSteps(groups: StepGroup[]): ControlPoint[] {
    const steps = groups.flat();
    const points: ControlPoint[] = [];
    const addPoint = (
      timeMs: number,
      amplitude: number,
      sharpness: number,
    ): void => {
      points.push({
        offsetMs:
          Math.round(timeMs - steps[0].startMs) -
          points.length * STEP_OVERRUN_MS,
        intensity: amplitude / MAX_AMPLITUDE,
        sharpness,
      });
    };

    let heldAmplitude = -Infinity;
    for (const step of steps) {
      const amplitude = getAmplitude(step.level);
      if (Math.abs(amplitude - heldAmplitude) > MERGE_TOLERANCE_AMPLITUDE) {
        heldAmplitude = amplitude;
        addPoint(step.startMs, amplitude, step.sharpness);
      }
    }
    const lastStep = steps[steps.length - 1];
    addPoint(lastStep.endMs, 0, lastStep.sharpness);
    return points;
  }

  return {
    attackMs: 0,
    maxDurationMs: MAX_SEGMENT_MS,
    maxPulseCount: Infinity,
    encodeSteps,
  };
}
