import type {ControlPoint} from '@/haptics/engineTypes';
import type {BuildRequest, BuildResult, TimedEvent} from './builderTypes';
import {createCombinedCurve, createLayerCurve} from './mixedCurves';
import {
  MIN_STEP_MS,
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

/** Builds non-overlapping continuous events that carry both layers and the taps, for a single motor. */
export function buildMotorEvents(
  request: BuildRequest,
  encoder: MotorEncoder,
): BuildResult {
  const {cursors, untilMs, gains} = request;
  if (cursors.main >= untilMs) {
    return {events: [], cursors};
  }

  const curves = {
    combined: createCombinedCurve(request),
    main: createLayerCurve(request, 'main'),
    bass: createLayerCurve(request, 'bass'),
  };
  const events: TimedEvent[] = [];
  let pulses = createPulses(request.taps);
  let cursorMs = cursors.main;
  while (cursorMs < untilMs) {
    const onsetMs = curves.combined.findOnsetMs(cursorMs, untilMs);
    const pulseMs = pulses[0]?.timeMs ?? Infinity;
    if (Math.min(onsetMs, pulseMs) >= untilMs) {
      cursorMs = untilMs;
      break;
    }
    // The layers start first only when a step and a rest fit before the pulse.
    const startMs =
      pulseMs - REST_MS - onsetMs < MIN_STEP_MS ? pulseMs : onsetMs;
    const plan = planMotorSegment(curves, pulses, startMs, encoder);
    events.push({
      type: 'continuous',
      startMs: startMs - encoder.attackMs,
      layer: 'main',
      points: encoder.encodeSteps(
        renderSegment(curves.combined, plan, gains.taps),
      ),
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
