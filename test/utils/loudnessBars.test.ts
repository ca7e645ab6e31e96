import {buildBarsPath, resampleLevels} from '@/utils/loudnessBars';

it.each([
  ['averages and normalises', [10, 30, 80, 80], 2, [0.25, 1]],
  ['repeats levels to fill more bars', [1, 2], 4, [0.5, 0.5, 1, 1]],
  ['keeps silence at 0', [0, 0], 2, [0, 0]],
  ['treats no levels as silence', [], 2, [0, 0]],
])('resampleLevels %s', (_, levels, barCount, expectedLevels) => {
  expect(resampleLevels(levels, barCount)).toEqual(expectedLevels);
});

it('buildBarsPath keeps the round caps inside the layout', () => {
  const layout = {width: 10, height: 22, barWidth: 2, barCount: 2};
  expect(buildBarsPath([1, 2], layout)).toBe('M1.0 6.0v10.0M9.0 1.0v20.0');
});
