import {computeGains} from '@/haptics/mixing';

it.each([
  [0, 1, {bass: 1, taps: 1, main: 0}],
  [25, 1, {bass: 0.75, taps: 1, main: 0.25}],
  [100, 1, {bass: 0, taps: 1, main: 1}],
  [50, 0.2, {bass: 0.1, taps: 0.2, main: 0.1}],
])(
  'mix %i at intensity %d has the gains %j',
  (mix, intensity, expectedGains) => {
    expect(computeGains({mix, intensity, tapFilter: 'all'})).toEqual(
      expectedGains,
    );
  },
);
