// Generates the media of the Player's scenes from the Sample. It requires ffmpeg.
import {existsSync} from 'node:fs';
import path from 'node:path';
import {createTemporaryDirectory} from '../createTemporaryDirectory';
import {PROJECT_DIRECTORY, runFfmpeg} from '../bench/audioTools';

const SAMPLE_PATH = path.join(PROJECT_DIRECTORY, 'assets/sample/sample.m4a');

// RGB colours of the upper sky, the horizon, the sun and the hills.
const SUNSET_COLORS = [0x2a1a5e, 0xff7a59, 0xffd08a, 0x41205c];
const HARBOUR_COLORS = [0x12394d, 0x4cc3dc, 0xe4faff, 0x0d4a61];

const outputDirectory = createTemporaryDirectory();

/** An ffmpeg source of one frame: a sun behind two ranges of hills. */
function buildLandscapeSource(colors: number[], size: string): string {
  const [red, green, blue] = [0x10000, 0x100, 1].map(divisor => {
    const [sky, horizon, sun, hill] = colors.map(
      color => Math.floor(color / divisor) % 0x100,
    );
    const skyOrSun = `if(lt(hypot(X-.55*W,Y-.48*H),.17*min(W,H)),${sun},lerp(${sky},${horizon},min(1,Y/H/.75)))`;
    return `if(gt(Y/H,.8+.05*sin(5*X/W+3)),${hill}/2.5,if(gt(Y/H,.64+.06*sin(9*X/W+4)),${hill},${skyOrSun}))`;
  });
  return `color=s=${size}:r=1:d=1,format=gbrp,geq=r='${red}':g='${green}':b='${blue}',scale=iw/2:-2`;
}

function generateFile(
  fileName: string,
  pictureSource: string,
  options: string,
): string {
  const outputPath = path.join(outputDirectory, fileName);
  if (!existsSync(outputPath)) {
    const inputs = ['-i', SAMPLE_PATH, '-f', 'lavfi', '-i', pictureSource];
    runFfmpeg([
      ...inputs,
      '-map_metadata',
      '-1',
      ...options.split(' '),
      outputPath,
    ]);
  }
  return outputPath;
}

export function generateSongWithCover(title: string): string {
  return generateFile(
    `${title}.mp3`,
    buildLandscapeSource(SUNSET_COLORS, '1200x1200'),
    '-map 0:a -map 1:v -c:v png -disposition:v attached_pic',
  );
}

export function generateVideo(title: string, size = '1920x1080'): string {
  return generateFile(
    `${title}.mp4`,
    buildLandscapeSource(HARBOUR_COLORS, size),
    '-vf tpad=stop_mode=clone:stop=47 -pix_fmt yuv420p -c:a copy',
  );
}
