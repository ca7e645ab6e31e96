import type {ControlPoint, EnvelopeLimits} from '@/haptics/engineTypes';
import {MAX_SEGMENT_MS} from './builderTypes';
import type {MotorEncoder} from './buildMotorEvents';
import type {StepGroup} from './motorSteps';
import {mapLevelToIntensity} from './responseCurves';
import {INTENSITY_TOLERANCE, simplifyCurve} from './simplifyCurve';

// Android guarantees that `minPointDurationMs` is at most 20 ms. A ramp is centred on the boundary of two steps.
const RAMP_MS = 20;
const HALF_RAMP_MS = RAMP_MS / 2;
// At the coarsest simplification: two for the pulse, one for each rest and two for the layers after it.
const POINTS_PER_PULSE = 6;
// The silent first and last points, and two for the layers before the first pulse.
const POINTS_PER_SEGMENT = 4;

function createGroupPoints(group: StepGroup, originMs: number): ControlPoint[] {
  const points: ControlPoint[] = [];
  for (const {startMs, endMs, level, sharpness} of group) {
    const intensity = mapLevelToIntensity(level);
    const firstMs = Math.round(startMs - originMs) + HALF_RAMP_MS;
    const lastMs = Math.round(endMs - originMs) - HALF_RAMP_MS;
    if (lastMs - firstMs >= RAMP_MS) {
      points.push(
        {offsetMs: firstMs, intensity, sharpness},
        {offsetMs: lastMs, intensity, sharpness},
      );
    } else {
      points.push({
        offsetMs: Math.round((firstMs + lastMs) / 2),
        intensity,
        sharpness,
      });
    }
  }
  return points;
}

export function createEnvelopeEncoder(limits: EnvelopeLimits): MotorEncoder {
  const {maxPointCount, maxPointDurationMs} = limits;
  const maxDurationMs =
    Math.min(MAX_SEGMENT_MS, limits.maxDurationMs) - RAMP_MS;
  const reservedPointCount =
    POINTS_PER_SEGMENT + Math.ceil(maxDurationMs / maxPointDurationMs);

  /** Each group is simplified alone, so the layers lose detail while every pulse and rest remains. */
  function encodeSteps(groups: StepGroup[]): ControlPoint[] {
    const steps = groups.flat();
    const firstStep = steps[0];
    const lastStep = steps[steps.length - 1];
    const originMs = firstStep.startMs - HALF_RAMP_MS;
    const pointGroups = groups.map(group => createGroupPoints(group, originMs));

    const simplifyToFit = (tolerance: number): ControlPoint[] => {
      const points = [
        {offsetMs: 0, intensity: 0, sharpness: firstStep.sharpness},
        ...pointGroups.flatMap(group =>
          simplifyCurve(group, tolerance, maxPointDurationMs),
        ),
        {
          offsetMs: Math.round(lastStep.endMs - originMs) + HALF_RAMP_MS,
          intensity: 0,
          sharpness: lastStep.sharpness,
        },
      ];
      return points.length <= maxPointCount
        ? points
        : simplifyToFit(4 * tolerance);
    };
    return simplifyToFit(INTENSITY_TOLERANCE);
  }

  return {
    attackMs: HALF_RAMP_MS,
    maxDurationMs,
    maxPulseCount: Math.floor(
      (maxPointCount - reservedPointCount) / POINTS_PER_PULSE,
    ),
    encodeSteps,
  };
}
