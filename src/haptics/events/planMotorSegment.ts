import {isStrongTap} from '@/haptics/mixing';
import {MIN_SEGMENT_MS} from './builderTypes';
import {MIN_SILENCE_MS, type LevelCurve} from './LevelCurve';
import {MIN_STEP_MS, REST_MS, type MotorSegment} from './motorSteps';
import type {Pulse} from './pulses';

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
 * 2. When it reaches a limit, in the rest before its strongest tap.
 * 3. When it has no tap either, before the attack of a note, or else at the limit.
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
    .filter(pulse => pulse.timeMs > startMs);
  return splitBefore(
    candidates.length > 0
      ? findStrongestPulse(candidates).timeMs
      : (curve.findAttackMs(startMs + MIN_SEGMENT_MS, limitMs) ?? limitMs),
  );
}
