// Parses track and AHAP files with the app's parser and prints what each one would play.
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {HapticTrackError} from '@/formats/track/hapticTrack';
import {parseHapticTrack} from '@/formats/track/parseHapticTrack';
import type {CurvePoint} from '@/haptics/createPointTimelineSource';

function listTrackFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) {
    return [inputPath];
  }
  return readdirSync(inputPath)
    .filter(name => /\.(ahap|json)$/i.test(name))
    .map(name => path.join(inputPath, name));
}

function formatPeak(points: CurvePoint[]): string {
  return points
    .reduce((peak, point) => Math.max(peak, point.value), 0)
    .toFixed(2);
}

function checkTrackFile(filePath: string): void {
  const name = path.basename(filePath);
  try {
    const track = parseHapticTrack(readFileSync(filePath, 'utf8'));
    const summary = [
      `${Math.round(track.durationMs)} ms`,
      `rumble peak ${formatPeak(track.rumble)}`,
      `buzz peak ${formatPeak(track.buzz)}`,
      `tap count ${track.events.length}`,
    ];
    console.log(`ok   ${name}: ${summary.join(', ')}`);
  } catch (error) {
    if (!(error instanceof HapticTrackError)) {
      throw error;
    }
    console.error(`FAIL ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}

const filePaths = process.argv.slice(2).flatMap(listTrackFiles);
if (filePaths.length === 0) {
  console.error('Usage: npm run check:ahap -- (FILE | DIRECTORY)...');
  console.error('A directory must contain .ahap or .json files.');
  process.exitCode = 2;
}
filePaths.forEach(checkTrackFile);
