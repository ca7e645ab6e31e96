import {formatDuration} from '@/utils/formatDuration';

it.each([
  [-5, '0:00'],
  [59999, '0:59'],
  [728000, '12:08'],
  [3600000, '1:00:00'],
  [11045000, '3:04:05'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
