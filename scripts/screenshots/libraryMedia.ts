// Generates the media of the Library's scenes from the Sample. It requires ffmpeg.
import {existsSync} from 'node:fs';
import path from 'node:path';
import {createTemporaryDirectory} from '../createTemporaryDirectory';
import {PROJECT_DIRECTORY, runFfmpeg} from '../bench/audioTools';

const SAMPLE_PATH = path.join(PROJECT_DIRECTORY, 'assets/sample/sample.m4a');
const ENCRYPTION_KEY = '0'.repeat(32);

const outputDirectory = createTemporaryDirectory();

interface MediaOptions {
  durationSeconds: number;
  /** Adds a video track with a gradient of these colours. */
  videoColors?: [string, string, string];
  isEncrypted?: boolean;
}

export function generateMedia(
  fileName: string,
  {durationSeconds, videoColors, isEncrypted}: MediaOptions,
): string {
  const outputPath = path.join(outputDirectory, fileName);
  if (existsSync(outputPath)) {
    return outputPath;
  }
  const colors = videoColors?.map((color, index) => `c${index}=${color}`);
  const options = [
    colors &&
      `-f lavfi -i gradients=s=320x180:r=0.1:n=3:x0=60:y0=0:x1=220:y1=179:${colors.join(':')} -pix_fmt yuv420p -preset ultrafast`,
    isEncrypted &&
      `-encryption_scheme cenc-aes-ctr -encryption_key ${ENCRYPTION_KEY} -encryption_kid ${ENCRYPTION_KEY}`,
    `-c:a copy -map_metadata -1 -t ${durationSeconds}`,
  ].flatMap(group => (group ? group.split(' ') : []));
  runFfmpeg(['-stream_loop', '-1', '-i', SAMPLE_PATH, ...options, outputPath]);
  return outputPath;
}
