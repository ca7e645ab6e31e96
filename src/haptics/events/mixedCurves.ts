import type {HapticLayer} from '@/haptics/engineTypes';
import {BASS_SHARPNESS} from '@/haptics/mixing';
import type {BuildRequest} from './builderTypes';
import {LevelCurve} from './LevelCurve';
import {PULSE_HEADROOM} from './motorSteps';

export function createLayerCurve(
  request: BuildRequest,
  layer: HapticLayer,
): LevelCurve {
  const {mainIntensity, mainSharpness, bassIntensity} = request.frames;
  const intensity = layer === 'main' ? mainIntensity : bassIntensity;
  const gain = request.gains[layer];
  return new LevelCurve(request, {
    getLevel: frameOffset => gain * intensity[frameOffset],
    getSharpness: frameOffset =>
      layer === 'main' ? mainSharpness[frameOffset] : BASS_SHARPNESS,
  });
}

/** Both layers on one motor: the root sum of squares of their levels, and the weighted mean of their sharpness. */
export function createCombinedCurve(request: BuildRequest): LevelCurve {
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
