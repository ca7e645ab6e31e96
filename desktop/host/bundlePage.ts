import {build} from 'esbuild';
import {cp, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {bundleMediaWorker} from '../../libs/haptic-engine/web/browser/bundleMediaWorker';
import {MEDIA_WORKER_PATH} from '../../libs/haptic-engine/web/browser/workerMessages';
import {createTemporaryDirectory} from '../../scripts/createTemporaryDirectory';
import {buildThemeCss} from './buildThemeCss';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Maps a path in the output directory to its source. */
const COPIED_PATHS = {
  'index.html': 'desktop/page/index.html',
  fonts: 'assets/fonts',
  'fonts/Feather.ttf':
    require.resolve('@react-native-vector-icons/feather/fonts/Feather.ttf'),
  sample: 'assets/sample',
};

/** Builds the page and resolves with its directory, which no other running host shares. */
export async function bundlePage(): Promise<string> {
  const outputDirectory = createTemporaryDirectory();
  await build({
    entryPoints: [
      path.join(PROJECT_DIRECTORY, 'desktop/page/main.tsx'),
      path.join(PROJECT_DIRECTORY, 'desktop/page/main.css'),
    ],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    target: 'es2022',
  });
  await writeFile(path.join(outputDirectory, 'theme.css'), buildThemeCss());
  await writeFile(
    path.join(outputDirectory, MEDIA_WORKER_PATH),
    await bundleMediaWorker(),
  );
  for (const [outputPath, sourcePath] of Object.entries(COPIED_PATHS)) {
    await cp(
      path.resolve(PROJECT_DIRECTORY, sourcePath),
      path.join(outputDirectory, outputPath),
      {recursive: true},
    );
  }
  return outputDirectory;
}
