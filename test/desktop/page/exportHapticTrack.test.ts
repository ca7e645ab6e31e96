import {readFileSync} from 'node:fs';
import {openAnalysisBytes} from '@/formats/analysisFile';
import {MAX_TRACK_SIZE_BYTES} from '@/formats/track/hapticTrack';
import {parseHapticTrack} from '@/formats/track/parseHapticTrack';
import {
  exportHapticTrack,
  getTrackFileName,
} from '../../../desktop/page/media/exportHapticTrack';

let sample;
let sampleFrames;

beforeAll(async () => {
  sample = await openAnalysisBytes(readFileSync('assets/sample/sample.tfha'));
  sampleFrames = await sample.readFrames(0, sample.durationMs / 10);
});

/** The intensity of a parsed curve at each frame of the sample. */
function sampleCurve(points) {
  const intensities = Array(sampleFrames.mainIntensity.length).fill(0);
  points.slice(1).forEach((end, index) => {
    const start = points[index];
    const slope =
      (end.intensity - start.intensity) / (end.timeMs - start.timeMs);
    for (let timeMs = start.timeMs; timeMs <= end.timeMs; timeMs += 10) {
      intensities[timeMs / 10] =
        start.intensity + slope * (timeMs - start.timeMs);
    }
  });
  return intensities;
}

it.each([
  ['rumble', 'bassIntensity'],
  ['buzz', 'mainIntensity'],
])('writes %s within 0.03 of %s', async (listName, layerName) => {
  const track = parseHapticTrack(
    await exportHapticTrack(sample, MAX_TRACK_SIZE_BYTES),
  );

  const errors = sampleCurve(track[listName]).map((intensity, index) =>
    Math.abs(intensity - sampleFrames[layerName][index]),
  );
  expect(Math.max(...errors)).toBeLessThan(0.03);
});

describe('with a third of the space that full detail needs', () => {
  let maxSizeBytes;
  let json;

  beforeAll(async () => {
    maxSizeBytes = (await exportHapticTrack(sample, Infinity)).length / 3;
    json = await exportHapticTrack(sample, maxSizeBytes);
  });

  it('fits', () => {
    expect(json.length).toBeLessThanOrEqual(maxSizeBytes);
  });

  it('keeps the time of every tap', () => {
    const getTimeMs = ({timeMs}) => timeMs;

    expect(parseHapticTrack(json).events.map(getTimeMs)).toEqual(
      sampleFrames.taps.map(getTimeMs),
    );
  });

  it('stays still through every half-second silence', () => {
    const isWithinSilence = index =>
      index >= 25 &&
      sampleFrames.mainIntensity
        .subarray(index - 25, index + 25)
        .every(intensity => intensity === 0);

    const intensities = sampleCurve(parseHapticTrack(json).buzz).filter(
      (_, index) => isWithinSilence(index),
    );

    expect(new Set(intensities)).toEqual(new Set([0]));
  });
});

it('resolves with null when no simplification fits', async () => {
  expect(await exportHapticTrack(sample, 100)).toBeNull();
});

it.each([
  ['Night tide', 'night-tide.haptics.json'],
  ['Café "Noir" <live> #2?', 'café-noir-live-2.haptics.json'],
  ['♪♪♪', 'track.haptics.json'],
])('names the track of %s as %s', (title, expectedName) => {
  expect(getTrackFileName(title)).toBe(expectedName);
});
