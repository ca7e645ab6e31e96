import {
  mapLevelToAmplitude,
  mapLevelToIntensity,
} from '@/haptics/events/responseCurves';

it.each([
  [0, 0, 0],
  [0.019, 0, 0],
  [0.0625, 0.25, 64],
  [0.5, 0.707, 122],
  [1, 1, 255],
  [1.3, 1, 255],
])(
  'level %d is intensity %d and amplitude %i',
  (level, expectedIntensity, expectedAmplitude) => {
    expect(mapLevelToIntensity(level)).toBeCloseTo(expectedIntensity);
    expect(mapLevelToAmplitude(level)).toBe(expectedAmplitude);
  },
);
