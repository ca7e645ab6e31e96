import {createPointTimelineSource} from '@/haptics/createPointTimelineSource';

function readFrames(timeline) {
  return createPointTimelineSource({durationMs: 1000, ...timeline}).readFrames(
    1,
    4,
  );
}

function createCurve(...pairs) {
  return pairs.map(([timeMs, value]) => ({timeMs, value}));
}

it.each([
  [
    'interpolates linearly',
    createCurve([0, 0], [80, 1]),
    [0.125, 0.25, 0.375, 0.5],
  ],
  ['is silent outside its points', createCurve([20, 1], [40, 1]), [0, 1, 1, 0]],
  [
    'steps at two points with one time',
    createCurve([0, 0], [30, 0], [30, 1], [90, 1]),
    [0, 0, 1, 1],
  ],
  ['is silent without points', [], [0, 0, 0, 0]],
])('a curve %s', async (_name, mainIntensity, expectedValues) => {
  const frames = await readFrames({mainIntensity});
  expect([...frames.mainIntensity]).toEqual(expectedValues);
});

it('accepts a constant sharpness', async () => {
  const frames = await readFrames({mainSharpness: 0.75});
  expect([...frames.mainSharpness]).toEqual([0.75, 0.75, 0.75, 0.75]);
});

it('returns only the taps of the requested frames', async () => {
  const taps = [9, 10, 49, 50].map(timeMs => ({
    timeMs,
    strength: 1,
    sharpness: 1,
  }));
  expect((await readFrames({taps})).taps).toEqual([taps[1], taps[2]]);
});

it('keeps the strongest tap of a frame', async () => {
  const taps = [0.2, 0.9, 0.4].map((strength, index) => ({
    timeMs: 20 + index,
    strength,
    sharpness: 1,
  }));
  expect((await readFrames({taps})).taps).toEqual([taps[1]]);
});
