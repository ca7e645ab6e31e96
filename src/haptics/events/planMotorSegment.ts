import {isStrongTap} from '@/haptics/mixing';
import {MIN_SEGMENT_MS} from './builderTypes';
import {MIN_SILENCE_MS, type LevelCurve} from './LevelCurve';
import {MIN_STEP_MS, REST_MS, type MotorSegment} from './motorSteps';
import type {Pulse} from './pulses';

// At the duration limit, the split point is chosen from this many pulses, or else from this much time.
const SPLIT_CANDIDATE_COUNT = 4;
const SPLIT_SEARCH_MS = 500;

export interface SegmentLimits {
  maxDurationMs: number;
  maxPulseCount: number;
}

interface SegmentPlan extends MotorSegment {
  /** The earliest start of the next segment. */
  nextMs: number;
}

function findStrongestPulse(pulses: Pulse[]): Pulse {
  return pulses.reduce((strongest, pulse) =>
    pulse.strength >= strongest.strength ? pulse : strongest,
  );
}

/**
 * Every call interrupts the motor, so a segment ends where that is felt least:
 *
 * 1. At the first silence, or in the rest before the first strong tap.
 * 2. When it reaches a limit, in the rest before a weaker tap.
 * 3. When it has no tap either, at the lowest level near the duration limit.
 *
 * `pulses` has none before `startMs`.
 */
export function planMotorSegment(
  curve: LevelCurve,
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

  let pulseCount = 0;
  for (; pulseCount <= pulses.length; pulseCount++) {
    const pulse: Pulse | undefined = pulses[pulseCount];
    const silenceMs = curve.findSilenceMs(
      pulseCount > 0 ? pulses[pulseCount - 1].endMs : startMs,
      Math.min(pulse?.timeMs ?? Infinity, limitMs + MIN_SILENCE_MS),
    );
    if (silenceMs !== null) {
      return createPlan(silenceMs, silenceMs + MIN_SILENCE_MS);
    }
    if (!pulse || pulse.timeMs > limitMs) {
      break;
    }
    const exceedsLimits =
      pulseCount === limits.maxPulseCount || pulse.endMs > limitMs;
    if (
      exceedsLimits ||
      (isStrongTap(pulse) && pulse.timeMs >= startMs + MIN_SEGMENT_MS)
    ) {
      return splitBefore(pulse.timeMs);
    }
  }

  const candidates = pulses
    .slice(0, pulseCount)
    .filter(pulse => pulse.timeMs > startMs)
    .slice(-SPLIT_CANDIDATE_COUNT);
  return splitBefore(
    candidates.length > 0
      ? findStrongestPulse(candidates).timeMs
      : curve.findMinimumMs(limitMs - SPLIT_SEARCH_MS, limitMs),
  );
}
