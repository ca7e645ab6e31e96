import {readFileSync} from 'node:fs';
import {openAnalysisBytes} from '@/formats/analysisFile';
import {createTrackSource} from '@/formats/track/createTrackSource';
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

/** The frames that a phone plays from `json`. */
function readTrackFrames(json) {
  return createTrackSource(parseHapticTrack(json)).readFrames(
    0,
    sample.durationMs / 10,
  );
}

it.each(['bassIntensity', 'mainIntensity'])(
  'keeps %s within 0.03',
  async layerName => {
    const json = await exportHapticTrack(sample, MAX_TRACK_SIZE_BYTES);

    const errors = (await readTrackFrames(json))[layerName].map(
      (intensity, index) =>
        Math.abs(intensity - sampleFrames[layerName][index]),
    );
    expect(Math.max(...errors)).toBeLessThan(0.03);
  },
);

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

  it('stays still through every half-second silence', async () => {
    const isWithinSilence = index =>
      index >= 25 &&
      sampleFrames.mainIntensity
        .subarray(index - 25, index + 25)
        .every(intensity => intensity === 0);

    const {mainIntensity} = await readTrackFrames(json);
    const intensities = mainIntensity.filter((_, index) =>
      isWithinSilence(index),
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
