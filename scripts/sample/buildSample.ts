// Renders the bundled audio, and analyses it with the real analyser. Needs ffmpeg.
// With --check, writes nothing and fails if a committed analysis is stale.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {TIMING_CLICKS} from '@/services/timingClicks';
import {MAX_MEDIA_DURATION_MS} from '@/types/media';
import {HAPTIC_CORE_PATH} from '../../libs/haptic-engine/web/wasm/hapticCorePath';
import {WasmAnalyser} from '../../libs/haptic-engine/web/wasm/WasmAnalyser';
import {
  PROJECT_DIRECTORY,
  runCommand,
  SAMPLE_RATE_HZ,
} from '../bench/audioTools';
import {SAMPLE_DURATION_SECONDS, SAMPLE_SECTIONS} from './composition';
import {renderClick} from './instruments';
import {StereoMix} from './StereoMix';

function getAssetPath(fileName: string): string {
  return path.join(PROJECT_DIRECTORY, 'assets/sample', fileName);
}

function renderSample(): Float32Array {
  const mix = new StereoMix(SAMPLE_DURATION_SECONDS);
  SAMPLE_SECTIONS.forEach(section =>
    section.addSounds(mix, section.startSeconds),
  );
  return mix.renderSamples();
}

function renderTimingClicks(): Float32Array {
  const {firstClickMs, intervalMs, durationMs} = TIMING_CLICKS;
  const mix = new StereoMix(durationMs / 1000);
  for (let timeMs = firstClickMs; timeMs < durationMs; timeMs += intervalMs) {
    mix.addSound(renderClick(), timeMs / 1000, 1);
  }
  return mix.renderSamples();
}

function formatCueTime(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(11, 23);
}

function formatCaptions(): string {
  const cues = SAMPLE_SECTIONS.map(({caption, startSeconds}, index) => {
    const endSeconds =
      SAMPLE_SECTIONS[index + 1]?.startSeconds ?? SAMPLE_DURATION_SECONDS;
    return `${formatCueTime(startSeconds)} --> ${formatCueTime(endSeconds)}\n${caption}\n`;
  });
  return ['WEBVTT\n', ...cues].join('\n');
}

function writeAudio(baseName: string, samples: Float32Array): void {
  const options = `-y -v error -f f32le -ar ${SAMPLE_RATE_HZ} -ac 2 -i - -c:a aac -b:a 128k -movflags +faststart -bitexact`;
  runCommand(
    ['ffmpeg', ...options.split(' '), getAssetPath(`${baseName}.m4a`)],
    Buffer.from(samples.buffer),
  );
}

async function analyseSamples(samples: Float32Array): Promise<Uint8Array> {
  const analyser = await WasmAnalyser.createAnalyser(
    readFileSync(HAPTIC_CORE_PATH),
    {maxDurationMs: MAX_MEDIA_DURATION_MS},
  );
  analyser.appendPcm({
    samples,
    sampleRateHz: SAMPLE_RATE_HZ,
    channelCount: 2,
    timestampUs: 0,
  });
  return analyser.finishAnalysis();
}

const RENDERERS = {sample: renderSample, timing: renderTimingClicks};

async function writeAssets(): Promise<void> {
  for (const [baseName, renderSamples] of Object.entries(RENDERERS)) {
    const samples = renderSamples();
    writeAudio(baseName, samples);
    writeFileSync(
      getAssetPath(`${baseName}.tfha`),
      await analyseSamples(samples),
    );
  }
  writeFileSync(getAssetPath('sample.vtt'), formatCaptions());
  writeFileSync(
    getAssetPath('sample.json'),
    `${JSON.stringify({durationMs: SAMPLE_DURATION_SECONDS * 1000}, null, 2)}\n`,
  );
}

async function checkAnalyses(): Promise<void> {
  for (const [baseName, renderSamples] of Object.entries(RENDERERS)) {
    const committedBytes = readFileSync(getAssetPath(`${baseName}.tfha`));
    if (!committedBytes.equals(await analyseSamples(renderSamples()))) {
      console.error(
        `${baseName}.tfha is stale: run "npm run build:sample" and commit the result.`,
      );
      process.exitCode = 1;
    }
  }
}

if (parseArgs({options: {check: {type: 'boolean'}}}).values.check) {
  checkAnalyses();
} else {
  writeAssets();
}
