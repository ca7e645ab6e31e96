import type {Tap} from './timelineTypes';

export const BASS_SHARPNESS = 0.1;
export const STRONG_TAP_STRENGTH = 0.6;

export type TapFilter = 'all' | 'strong' | 'off';

export interface MixSettings {
  /** 0 (bass layer only) to 100 (main layer only). */
  mix: number;
  intensity: number;
  tapFilter: TapFilter;
}

export interface PerChannel<Value> {
  bass: Value;
  taps: Value;
  main: Value;
}

export function computeGains({
  mix,
  intensity,
}: MixSettings): PerChannel<number> {
  return {
    bass: Math.min(1, (1 - mix / 100) * intensity),
    taps: Math.min(1, intensity),
    main: Math.min(1, (mix / 100) * intensity),
  };
}

export function isStrongTap(tap: Tap): boolean {
  return tap.strength >= STRONG_TAP_STRENGTH;
}

export function filterTaps(taps: Tap[], tapFilter: TapFilter): Tap[] {
  switch (tapFilter) {
    case 'all':
      return taps;
    case 'strong':
      return taps.filter(isStrongTap);
    case 'off':
      return [];
  }
}
