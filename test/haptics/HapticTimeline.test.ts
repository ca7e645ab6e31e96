import {createPointTimelineSource} from '@/haptics/createPointTimelineSource';
import {HapticTimeline} from '@/haptics/HapticTimeline';

const DURATION_MS = 3600000;

function createRampTimeline() {
  const source = createPointTimelineSource({
    durationMs: DURATION_MS,
    mainIntensity: [
      {timeMs: 9980, value: 0},
      {timeMs: 10020, value: 1},
    ],
    bassIntensity: [
      {timeMs: 0, value: 1},
      {timeMs: DURATION_MS, value: 1},
    ],
    taps: [9975, 9995, 10000, 10020].map(timeMs => ({
      timeMs,
      strength: 1,
      sharpness: 1,
    })),
  });
  const readFrames = jest.spyOn(source, 'readFrames');
  return {timeline: new HapticTimeline(source), readFrames};
}

it('reads synchronously only what has been loaded', async () => {
  const {timeline} = createRampTimeline();
  expect(timeline.readRange(0, 100)).toBeNull();
  const frames = await timeline.loadRange(0, 100);
  expect(timeline.readRange(0, 100)).toEqual(frames);
});

it('joins frames and taps across a block boundary', async () => {
  const frames = await createRampTimeline().timeline.loadRange(9980, 10020);
  expect([...frames.mainIntensity]).toEqual([0, 0.25, 0.5, 0.75]);
  expect(frames.taps.map(tap => tap.timeMs)).toEqual([9995, 10000]);
});

it.each([
  ['before the start', 0, [0, 0, 1, 1]],
  ['after the end', DURATION_MS, [1, 1, 0, 0]],
])('is silent %s', async (_name, edgeMs, expectedLevels) => {
  const frames = await createRampTimeline().timeline.loadRange(
    edgeMs - 20,
    edgeMs + 20,
  );
  expect([...frames.bassIntensity]).toEqual(expectedLevels);
});

it('reads a block once for concurrent and repeated loads', async () => {
  const {timeline, readFrames} = createRampTimeline();
  await Promise.all([timeline.loadRange(0, 100), timeline.loadRange(50, 200)]);
  await timeline.loadRange(0, 100);
  expect(readFrames).toHaveBeenCalledTimes(1);
});

it('evicts the blocks that were used least recently', async () => {
  const {timeline} = createRampTimeline();
  for (let startMs = 0; startMs < 600000; startMs += 10000) {
    await timeline.loadRange(startMs, startMs + 100);
    timeline.readRange(0, 100);
  }
  expect(timeline.isRangeCached(0, 100)).toBe(true);
  expect(timeline.isRangeCached(10000, 10100)).toBe(false);
});
