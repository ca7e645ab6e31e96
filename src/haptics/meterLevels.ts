import {
  computeGains,
  filterTaps,
  type MixSettings,
  type PerChannel,
} from './mixing';
import {getFrameOffset, type TimelineFrames} from './timelineTypes';

/** A tap has no duration, so the meter shows it fading over this time. */
export const TAP_DECAY_MS = 500;

/** 0 to 1, after the mix and the intensity setting. */
export type MeterLevels = PerChannel<number>;

export const SILENT_LEVELS: MeterLevels = {bass: 0, taps: 0, main: 0};

/** `frames` covers `positionMs` and the `TAP_DECAY_MS` before it. */
export function computeMeterLevels(
  frames: TimelineFrames,
  positionMs: number,
  settings: MixSettings,
): MeterLevels {
  const gains = computeGains(settings);
  const frameOffset = getFrameOffset(frames, positionMs);
  const tapLevels = filterTaps(frames.taps, settings.tapFilter)
    .filter(tap => tap.timeMs <= positionMs)
    .map(tap => tap.strength * (1 - (positionMs - tap.timeMs) / TAP_DECAY_MS));
  return {
    bass: gains.bass * frames.bassIntensity[frameOffset],
    taps: gains.taps * Math.max(0, ...tapLevels),
    main: gains.main * frames.mainIntensity[frameOffset],
  };
}
