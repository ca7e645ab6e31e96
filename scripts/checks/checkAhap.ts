// Reads track and AHAP files as the app does, and prints what each one would play.
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {createTrackSource} from '@/formats/track/createTrackSource';
import {parseHapticTrack} from '@/formats/track/parseHapticTrack';
import {FRAME_DURATION_MS} from '@/haptics/timelineTypes';

function listTrackFiles(inputPath: string): string[] {
  if (!statSync(inputPath, {throwIfNoEntry: false})?.isDirectory()) {
    return [inputPath];
  }
  return readdirSync(inputPath)
    .filter(name => /\.(ahap|json)$/i.test(name))
    .map(name => path.join(inputPath, name));
}

function formatPeak(levels: Float32Array): string {
  return levels.reduce((peak, level) => Math.max(peak, level), 0).toFixed(2);
}

async function describeTrackFile(filePath: string): Promise<string> {
  const track = parseHapticTrack(readFileSync(filePath, 'utf8'));
  const frameCount = Math.floor(track.durationMs / FRAME_DURATION_MS) + 1;
  const frames = await createTrackSource(track).readFrames(0, frameCount);
  return [
    `${Math.round(track.durationMs)} ms`,
    `rumble peak ${formatPeak(frames.bassIntensity)}`,
    `buzz peak ${formatPeak(frames.mainIntensity)}`,
    `tap count ${frames.taps.length}`,
  ].join(', ');
}

async function checkTrackFiles(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run check:ahap -- (FILE | DIRECTORY)...');
    console.error('A directory must contain .ahap or .json files.');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    const name = path.basename(filePath);
    try {
      console.log(`ok   ${name}: ${await describeTrackFile(filePath)}`);
    } catch (error) {
      console.error(`FAIL ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

checkTrackFiles(process.argv.slice(2).flatMap(listTrackFiles));
