import {createSilentFrames} from '@/haptics/timelineTypes';
import {buildTimelinePaths} from '@/utils/timelinePaths';

// One frame is one unit wide.
const VIEWPORT = {startMs: 2000, durationMs: 1000, width: 100, height: 100};

function createFrames() {
  return createSilentFrames(200, 100);
}

function parsePoints(path) {
  return [...path.matchAll(/[ML](\S+) ([\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

function measureRibbon({intensity = 1, sharpness = 0.5}) {
  const frames = createFrames();
  frames.mainIntensity.fill(intensity);
  frames.mainSharpness.fill(sharpness);
  const [upper, lower] = parsePoints(
    buildTimelinePaths(frames, VIEWPORT).melody,
  ).filter(point => point.x === 50);
  return {top: upper.y, thickness: lower.y - upper.y};
}

it('draws no melody in silence', () => {
  expect(buildTimelinePaths(createFrames(), VIEWPORT).melody).toBe('');
});

it('draws a higher note higher', () => {
  expect(measureRibbon({sharpness: 0.9}).top).toBeLessThan(
    measureRibbon({sharpness: 0.3}).top,
  );
});

it('makes the thickness of the ribbon proportional to intensity', () => {
  expect(measureRibbon({intensity: 0.5}).thickness).toBeCloseTo(
    measureRibbon({intensity: 1}).thickness / 2,
  );
});

it('starts a new ribbon at a pitch step', () => {
  const frames = createFrames();
  frames.mainIntensity.fill(1);
  frames.mainSharpness.fill(0.3).fill(0.6, 50);
  const {melody} = buildTimelinePaths(frames, VIEWPORT);
  expect(melody.match(/M\d+/g)).toEqual(['M0', 'M50']);
});

it('places strong and weak taps at their times', () => {
  const taps = [
    {timeMs: 2250, strength: 1},
    {timeMs: 2700, strength: 0.3},
  ];
  const paths = buildTimelinePaths({...createFrames(), taps}, VIEWPORT);
  expect(parsePoints(paths.strongTaps).map(point => point.x)).toEqual([25, 25]);
  expect(parsePoints(paths.weakTaps).map(point => point.x)).toEqual([70, 70]);
});

it('raises the bass area only where there is bass', () => {
  const frames = createFrames();
  frames.bassIntensity.fill(1, 50);
  const points = parsePoints(buildTimelinePaths(frames, VIEWPORT).bass);
  expect(points).toContainEqual({x: 25, y: 100});
  expect(points).toContainEqual({x: 75, y: 74});
});
