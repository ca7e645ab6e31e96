import {readFileSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {
  AnalysisFileError,
  openAnalysisBytes,
  openAnalysisFile,
} from '@/formats/analysisFile';
import {durationMs as sampleDurationMs} from '../../assets/sample/sample.json';
import {buildAnalysisBytes} from '../support/buildAnalysisBytes';

const VALID_BYTES = buildAnalysisBytes({durationMs: 200});

function replaceByte(position, value) {
  return VALID_BYTES.map((byte, index) => (index === position ? value : byte));
}

it('opens a file that the analyser wrote', async () => {
  const bytes = readFileSync(
    path.join(__dirname, '../../assets/sample/sample.tfha'),
  );
  const file = await openAnalysisBytes(bytes);
  const frames = await file.readFrames(0, 5000);
  expect(file.durationMs).toBeCloseTo(sampleDurationMs, -2);
  expect(file.loudnessOverview).toHaveLength(256);
  expect(frames.taps.length).toBeGreaterThan(50);
});

it('decodes the requested frames', async () => {
  const getFrame = timeMs =>
    timeMs === 510 ? {main: 1, bass: 0.2, sharpness: 0.3456} : {};
  const file = await openAnalysisBytes(buildAnalysisBytes({getFrame}));
  const frames = await file.readFrames(50, 3);
  expect([...frames.mainIntensity]).toEqual([0, 1, 0]);
  expect(frames.bassIntensity[1]).toBeCloseTo(0.2);
  expect(frames.mainSharpness[1]).toBeCloseTo(0.3456, 4);
});

it.each([
  ['beat', 0.5],
  ['drum', 0.7],
  ['onset', 1],
  ['syllable', 1],
])(
  'decodes the transient type %s under a high note with sharpness %d',
  async (type, sharpness) => {
    const taps = [{timeMs: 1237, strength: 0.8, type}];
    const file = await openAnalysisBytes(
      buildAnalysisBytes({taps, getFrame: () => ({sharpness: 1})}),
    );
    expect((await file.readFrames(100, 100)).taps).toEqual([
      {timeMs: 1237, strength: 0.8, sharpness},
    ]);
  },
);

it('reads only the header on opening', async () => {
  const readBytes = jest.fn(async (position, length) =>
    VALID_BYTES.subarray(position, position + length),
  );
  await openAnalysisFile({sizeBytes: VALID_BYTES.length, readBytes});
  expect(readBytes.mock.calls).toEqual([[0, 272]]);
});

it.each([
  [15, 5],
  [25, 0],
])(
  'from frame %i of 20 returns %i frames',
  async (startFrameIndex, expectedCount) => {
    const file = await openAnalysisBytes(VALID_BYTES);
    expect(
      (await file.readFrames(startFrameIndex, 10)).mainIntensity,
    ).toHaveLength(expectedCount);
  },
);

it.each([
  ['another version', 'outdated', replaceByte(4, 2)],
  ['no bytes', 'damaged', new Uint8Array(0)],
  ['another magic', 'damaged', replaceByte(0, 0)],
  ['another frame rate', 'damaged', replaceByte(6, 50)],
  ['a duration that its frames do not cover', 'damaged', replaceByte(15, 1)],
  ['a missing last byte', 'damaged', VALID_BYTES.subarray(0, -1)],
])('rejects a file with %s as %s', async (_name, reason, bytes) => {
  await expect(openAnalysisBytes(bytes)).rejects.toMatchObject({
    name: 'AnalysisFileError',
    reason,
  });
});

it('rejects a read from a file that was truncated after opening', async () => {
  const file = await openAnalysisFile({
    sizeBytes: VALID_BYTES.length,
    readBytes: async (position, length) =>
      VALID_BYTES.subarray(position, Math.min(300, position + length)),
  });
  await expect(file.readFrames(0, 20)).rejects.toMatchObject({
    reason: 'damaged',
  });
});

it('either rejects corrupt bytes or decodes them to values from 0 to 1', async () => {
  async function isRejectedOrInRange(bytes) {
    try {
      const frames = await (await openAnalysisBytes(bytes)).readFrames(0, 100);
      return [
        ...frames.mainIntensity,
        ...frames.mainSharpness,
        ...frames.bassIntensity,
        ...frames.taps.flatMap(tap => [
          tap.strength,
          tap.sharpness,
          tap.timeMs / 200,
        ]),
      ].every(value => value >= 0 && value <= 1);
    } catch (error) {
      return error instanceof AnalysisFileError;
    }
  }
  const position = fc.oneof(fc.nat(15), fc.nat(VALID_BYTES.length - 1));
  const length = fc.option(fc.nat(VALID_BYTES.length), {nil: undefined});

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(position, fc.nat(255)), {maxLength: 4}),
      length,
      async (edits, byteCount) => {
        const bytes = VALID_BYTES.slice();
        edits.forEach(([index, value]) => bytes.fill(value, index, index + 1));
        expect(await isRejectedOrInRange(bytes.subarray(0, byteCount))).toBe(
          true,
        );
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});
