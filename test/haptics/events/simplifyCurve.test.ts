import fc from 'fast-check';
import {simplifyCurve} from '@/haptics/events/simplifyCurve';

function createPoints(intensities, sharpnesses = []) {
  return intensities.map((intensity, index) => ({
    offsetMs: index * 10,
    intensity,
    sharpness: sharpnesses[index] ?? 0,
  }));
}

function listKeptOffsets(points, maxGapMs = Infinity) {
  return simplifyCurve(points, 0.02, maxGapMs).map(point => point.offsetMs);
}

function interpolateIntensity(points, offsetMs) {
  const nextIndex = Math.max(
    1,
    points.findIndex(point => point.offsetMs >= offsetMs),
  );
  const [previous, next] = points.slice(nextIndex - 1);
  const fraction =
    (offsetMs - previous.offsetMs) / (next.offsetMs - previous.offsetMs);
  return previous.intensity + fraction * (next.intensity - previous.intensity);
}

it('reduces a straight line to its ends', () => {
  expect(listKeptOffsets(createPoints([0, 0.25, 0.5, 0.75, 1]))).toEqual([
    0, 40,
  ]);
});

it('keeps a pitch step of one semitone', () => {
  const points = createPoints([1, 1, 1], [0.3, 0.31, 0.3]);
  expect(listKeptOffsets(points)).toEqual([0, 10, 20]);
});

it('keeps a point at least every maxGapMs', () => {
  expect(listKeptOffsets(createPoints(Array(8).fill(1)), 30)).toEqual([
    0, 30, 60, 70,
  ]);
});

it('stays within the tolerance of every point', () => {
  const intensities = fc.array(
    fc.nat(20).map(percent => percent / 100),
    {minLength: 2, maxLength: 60, size: 'max'},
  );
  fc.assert(
    fc.property(
      intensities.map(values => createPoints(values)),
      points => {
        const keptPoints = simplifyCurve(points, 0.05);
        const errors = points.map(point =>
          Math.abs(
            interpolateIntensity(keptPoints, point.offsetMs) - point.intensity,
          ),
        );
        expect(Math.max(...errors)).toBeLessThan(0.0501);
      },
    ),
    {seed: 1},
  );
});
