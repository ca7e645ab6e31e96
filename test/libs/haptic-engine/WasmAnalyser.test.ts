import {readFileSync} from 'node:fs';
import {openAnalysisBytes} from '@/formats/analysisFile';
import {HAPTIC_CORE_PATH} from '../../../libs/haptic-engine/web/wasm/hapticCorePath';
import {WasmAnalyser} from '../../../libs/haptic-engine/web/wasm/WasmAnalyser';

const SAMPLE_RATE_HZ = 44100;
const coreBytes = readFileSync(HAPTIC_CORE_PATH);

function createAnalyser(options = {}) {
  return WasmAnalyser.createAnalyser(coreBytes, {
    maxDurationMs: 600_000,
    ...options,
  });
}

/** One second of a sine. */
function createToneChunk(frequencyHz, timestampMs = 0) {
  return {
    samples: new Float32Array(SAMPLE_RATE_HZ).map(
      (_, index) =>
        0.3 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
    ),
    sampleRateHz: SAMPLE_RATE_HZ,
    channelCount: 1,
    timestampUs: timestampMs * 1000,
  };
}

async function analyseChunks(...chunks) {
  const analyser = await createAnalyser();
  chunks.forEach(chunk => analyser.appendPcm(chunk));
  return analyser.finishAnalysis();
}

async function analyseToFrames(chunk) {
  const file = await openAnalysisBytes(await analyseChunks(chunk));
  return file.readFrames(0, Math.ceil(file.durationMs / 10));
}

describe('WasmAnalyser', () => {
  it('maps a 540 Hz tone to a main curve with sharpness 0.6', async () => {
    const frames = await analyseToFrames(createToneChunk(540));

    expect(frames.mainIntensity[50]).toBeGreaterThan(0.9);
    expect(frames.mainSharpness[50]).toBeCloseTo(0.6, 2);
  });

  it('maps a 40 Hz tone to the bass curve alone', async () => {
    const frames = await analyseToFrames(createToneChunk(40));

    expect(frames.bassIntensity[50]).toBeGreaterThan(0.9);
    expect(frames.mainIntensity[50]).toBe(0);
  });

  it('puts the tap of a delayed chunk at its timestamp', async () => {
    const {taps} = await analyseToFrames(createToneChunk(440, 61_234));

    expect(taps).toHaveLength(1);
    expect(Math.abs(taps[0].timeMs - 61_234)).toBeLessThanOrEqual(2);
  });

  it('gives the same file for views of one buffer as for the whole buffer', async () => {
    const chunk = createToneChunk(440);
    const middleIndex = SAMPLE_RATE_HZ / 2;

    const splitFile = await analyseChunks(
      {...chunk, samples: chunk.samples.subarray(0, middleIndex)},
      {
        ...chunk,
        samples: chunk.samples.subarray(middleIndex),
        timestampUs: 500_000,
      },
    );

    expect(splitFile).toEqual(await analyseChunks(chunk));
  });

  it('writes a readable file for empty input', async () => {
    const file = await openAnalysisBytes(await analyseChunks());

    expect(file.durationMs).toBe(0);
  });

  it('reports progress against expectedDurationMs', async () => {
    const analyser = await createAnalyser({expectedDurationMs: 4000});

    analyser.appendPcm(createToneChunk(440));

    expect(analyser.getProgressPercent()).toBe(25);
  });

  it.each([
    ['tooLong', {timestampUs: 600_000_000}],
    ['invalidArgument', {channelCount: 0}],
  ])('throws %s for a chunk with %j', async (status, overrides) => {
    const analyser = await createAnalyser();

    expect(() =>
      analyser.appendPcm({...createToneChunk(440), ...overrides}),
    ).toThrow(expect.objectContaining({name: 'AnalyserError', status}));
  });
});
