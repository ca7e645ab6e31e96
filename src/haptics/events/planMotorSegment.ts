import {isStrongTap} from '@/haptics/mixing';
import {MIN_SEGMENT_MS} from './builderTypes';
import {MIN_SILENCE_MS, type LevelCurve} from './LevelCurve';
import {MIN_STEP_MS, REST_MS, type MotorSegment} from './motorSteps';
import {MAX_PULSE_MS, MIN_PULSE_INTERVAL_MS, type Pulse} from './pulses';

export interface SegmentLimits {
  maxDurationMs: number;
  maxPulseCount: number;
}

type SegmentCurves = Record<'combined' | 'main' | 'bass', LevelCurve>;

interface SegmentPlan extends MotorSegment {
  /** The earliest start of the next segment. */
  nextMs: number;
}

/** Of equal pulses, returns the last. */
function findStrongestPulse(pulses: Pulse[]): Pulse | undefined {
  const maxStrength = Math.max(...pulses.map(pulse => pulse.strength));
  return pulses.filter(pulse => pulse.strength === maxStrength).at(-1);
}

/** Returns the earliest time after `pulse` at which another segment can start. */
function getRestEndMs(pulse: Pulse): number {
  return Math.max(pulse.endMs + REST_MS, pulse.timeMs + MIN_PULSE_INTERVAL_MS);
}

/** Moves a split point that would cut a pulse or its rests to the nearer side of that pulse. */
function moveSplitOutsidePulses(splitMs: number, pulses: Pulse[]): number {
  const pulse = findStrongestPulse(
    pulses.filter(
      other =>
        other.timeMs - REST_MS < splitMs && splitMs < getRestEndMs(other),
    ),
  );
  if (!pulse) {
    return splitMs;
  }
  const restEndMs = getRestEndMs(pulse);
  return splitMs - pulse.timeMs < restEndMs - splitMs
    ? pulse.timeMs
    : restEndMs;
}

/** Returns the start of the next segment when this one has to end by `limitMs`. */
function findForcedSplitMs(
  curves: SegmentCurves,
  pulses: Pulse[],
  startMs: number,
  limitMs: number,
): number {
  const candidates = pulses.filter(
    pulse => pulse.timeMs > startMs && pulse.timeMs <= limitMs,
  );
  const earliestMs = startMs + MAX_PULSE_MS + REST_MS;
  const boundaryMs =
    curves.main.findLastNoteBoundaryMs(earliestMs, limitMs) ??
    curves.bass.findLastNoteBoundaryMs(earliestMs, limitMs);
  return boundaryMs === null
    ? (findStrongestPulse(candidates)?.timeMs ?? limitMs)
    : moveSplitOutsidePulses(boundaryMs, candidates);
}

/**
 * Every call interrupts the motor, so a segment ends where that is felt least:
 *
 * 1. At the first silence, or in the rest before the first strong tap.
 * 2. When it reaches a limit, between two notes.
 * 3. When it is all one note, before its strongest tap, or else at the limit.
 *
 * `pulses` has none before `startMs`.
 */
export function planMotorSegment(
  curves: SegmentCurves,
  pulses: Pulse[],
  startMs: number,
  limits: SegmentLimits,
): SegmentPlan {
  const limitMs = startMs + limits.maxDurationMs;
  const createPlan = (endMs: number, nextMs: number): SegmentPlan => ({
    startMs,
    endMs: Math.max(endMs, startMs + MIN_STEP_MS),
    pulses: pulses.filter(pulse => pulse.timeMs < nextMs),
    nextMs,
  });
  const splitBefore = (timeMs: number): SegmentPlan =>
    createPlan(timeMs - REST_MS, timeMs);

  for (let index = 0; ; index++) {
    const pulse = pulses.at(index);
    const pulseMs = pulse?.timeMs ?? Infinity;
    const silenceMs = curves.combined.findSilenceMs(
      index > 0 ? pulses[index - 1].endMs : startMs,
      Math.min(pulseMs, limitMs + MIN_SILENCE_MS),
    );
    if (silenceMs !== null) {
      return createPlan(silenceMs, silenceMs + MIN_SILENCE_MS);
    }
    if (
      pulse &&
      isStrongTap(pulse) &&
      pulseMs >= startMs + MIN_SEGMENT_MS &&
      pulseMs <= limitMs
    ) {
      return splitBefore(pulseMs);
    }
    if (!pulse || pulse.endMs > limitMs || index === limits.maxPulseCount) {
      return splitBefore(
        findForcedSplitMs(curves, pulses, startMs, Math.min(pulseMs, limitMs)),
      );
    }
  }
}
