import type {ControlPoint} from '@/haptics/engineTypes';
import {BASS_SHARPNESS} from '@/haptics/mixing';
import type {BuildRequest, BuildResult, TimedEvent} from './builderTypes';
import {LevelCurve} from './LevelCurve';
import {
  MIN_STEP_MS,
  PULSE_HEADROOM,
  renderSegment,
  REST_MS,
  type StepGroup,
} from './motorSteps';
import {planMotorSegment, type SegmentLimits} from './planMotorSegment';
import {createPulses} from './pulses';

/** Converts the steps of a segment to the points of one engine kind. */
export interface MotorEncoder extends SegmentLimits {
  /** How long before the first step the points start. */
  attackMs: number;
  encodeSteps(groups: StepGroup[]): ControlPoint[];
}

/** The level is the root sum of squares of both layers; the sharpness is their weighted mean. */
function createCombinedCurve(request: BuildRequest): LevelCurve {
  const {mainIntensity, mainSharpness, bassIntensity} = request.frames;
  const mainGain = request.gains.main * (1 - PULSE_HEADROOM);
  const bassGain = request.gains.bass * (1 - PULSE_HEADROOM);
  return new LevelCurve(request, {
    getLevel: frameOffset => {
      const main = mainGain * mainIntensity[frameOffset];
      const bass = bassGain * bassIntensity[frameOffset];
      return Math.sqrt(main * main + bass * bass);
    },
    getSharpness: frameOffset => {
      const main = mainGain * mainIntensity[frameOffset];
      const bass = bassGain * bassIntensity[frameOffset];
      return main === 0
        ? BASS_SHARPNESS
        : (main * mainSharpness[frameOffset] + bass * BASS_SHARPNESS) /
            (main + bass);
    },
  });
}

/** Builds non-overlapping continuous events that carry both layers and the taps, for a single motor. */
export function buildMotorEvents(
  request: BuildRequest,
  encoder: MotorEncoder,
): BuildResult {
  const {cursors, untilMs, gains} = request;
  if (cursors.main >= untilMs) {
    return {events: [], cursors};
  }

  const curve = createCombinedCurve(request);
  const events: TimedEvent[] = [];
  let pulses = createPulses(request.taps);
  let cursorMs = cursors.main;
  while (cursorMs < untilMs) {
    const onsetMs = curve.findOnsetMs(cursorMs, untilMs);
    const pulseMs = pulses[0]?.timeMs ?? Infinity;
    if (Math.min(onsetMs, pulseMs) >= untilMs) {
      cursorMs = untilMs;
      break;
    }
    // The layers start first only when a step and a rest fit before the pulse.
    const startMs =
      pulseMs - REST_MS - onsetMs < MIN_STEP_MS ? pulseMs : onsetMs;
    const plan = planMotorSegment(curve, pulses, startMs, encoder);
    events.push({
      type: 'continuous',
      startMs: startMs - encoder.attackMs,
      layer: 'main',
      points: encoder.encodeSteps(renderSegment(curve, plan, gains.taps)),
    });
    pulses = pulses.slice(plan.pulses.length);
    cursorMs = plan.nextMs;
  }
  return {
    events,
    cursors: {
      main: cursorMs,
      bass: cursorMs,
      taps: Math.max(cursors.taps, cursorMs),
    },
  };
}
