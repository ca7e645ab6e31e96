import type {OutputRoute} from './engineTypes';

export interface OutputSettings {
  btOffsetMode: 'auto' | 'manual';
  btOffsetMs: number;
  isMuted: boolean;
}

/** Returns how much later than the media clock the vibration is scheduled. */
export function computeOutputOffsetMs(
  route: OutputRoute,
  {btOffsetMode, btOffsetMs, isMuted}: OutputSettings,
): number {
  if (route.kind !== 'bluetooth' || route.isVolumeZero || isMuted) {
    return 0;
  }
  return btOffsetMode === 'manual' ? btOffsetMs : route.latencyMs;
}
