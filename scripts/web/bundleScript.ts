import path from 'node:path';
import {buildSync} from 'esbuild';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Bundles `entryPath`, relative to the project, into one script for the oldest supported web views. */
export function bundleScript(entryPath: string): string {
  const {outputFiles} = buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['ios15', 'chrome90'],
    write: false,
  });
  return outputFiles[0].text;
}
