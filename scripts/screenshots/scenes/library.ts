import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../bench/audioTools';
import {getRow, swipeRow} from '../../browser/libraryDriver';
import {
  getControl,
  pickFiles,
  pressControl,
  setDeviceState,
} from '../../browser/previewDriver';
import {generateMedia} from '../libraryMedia';
import type {Scene, SceneContext} from '../Scene';

function generateSong(): string {
  return generateMedia('Afterglow.m4a', {durationSeconds: 222});
}

function generateProtectedVideo(): string {
  return generateMedia('Store movie.mp4', {
    durationSeconds: 20,
    videoColors: ['black', 'gray', 'white'],
    isEncrypted: true,
  });
}

async function captureImports({
  page,
  captureScreen,
}: SceneContext): Promise<void> {
  await captureScreen('library-empty');
  await pickFiles(page, 'From Files', [
    generateSong(),
    generateMedia('Harbour fireworks.mp4', {
      durationSeconds: 68,
      videoColors: ['#0E3A52', '#3BA7C4', '#F7D9A0'],
    }),
    generateProtectedVideo(),
    generateMedia('أغنية الصباح 🎶.m4a', {durationSeconds: 12}),
    generateMedia(`${'A very long name '.repeat(9)}.m4a`, {
      durationSeconds: 30,
    }),
  ]);
  await getRow(page, 'A very long name.*', 'Ready').waitFor({timeout: 120_000});

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'From Photos'),
  ]);
  await captureScreen('import-waiting');
  await fileChooser.setFiles(
    generateMedia('School concert.mp4', {
      durationSeconds: 2490,
      videoColors: ['#10301F', '#5E9B4F', '#F4F0B8'],
    }),
  );
  await page.getByText(/^[45]\d%$/).waitFor({timeout: 120_000});
  await captureScreen('import-progress');
  await pressControl(page, 'Keep importing and go to Library');
  await captureScreen('library-filled');
}

async function captureRowActions({
  page,
  captureScreen,
}: SceneContext): Promise<void> {
  await pressControl(page, /^Sort by/);
  await captureScreen('library-sort');
  await pressControl(page, 'Recent', 'radio');

  await swipeRow(page, 'Afterglow');
  await captureScreen('library-swiped');
  await pressControl(page, 'Rename');
  await captureScreen('library-rename');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Options for Afterglow');
  await captureScreen('library-menu');
  await pressControl(page, 'Delete');
  await page.getByText('Delete from Tunefelt?').waitFor();
  await captureScreen('library-delete');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Search');
  await captureScreen('library-search');
  await getControl(page, 'Search your imports', 'textbox').fill('Opera');
  await captureScreen('library-search-empty');
}

async function captureFailures({
  page,
  captureScreen,
}: SceneContext): Promise<void> {
  const pathsByReason = {
    protected: generateProtectedVideo(),
    unsupported: path.join(PROJECT_DIRECTORY, 'LOOK.md'),
    'no-audio': path.join(
      PROJECT_DIRECTORY,
      'test/fixtures/media/no-audio.mp4',
    ),
    'too-long': generateMedia('Full opera.m4a', {durationSeconds: 3700}),
    storage: generateSong(),
  };
  for (const [reason, filePath] of Object.entries(pathsByReason)) {
    await setDeviceState(page, {isStorageLow: reason === 'storage'});
    await pickFiles(page, 'From Files', filePath);
    await getControl(page, 'Back').waitFor();
    await captureScreen(`import-failed-${reason}`);
    await pressControl(page, 'Back');
  }
  await captureScreen('library-failed');
}

export const scenes: Scene[] = [
  {
    runScene: async context => {
      await captureImports(context);
      await captureRowActions(context);
    },
  },
  {runScene: captureFailures},
  {
    deviceState: {engineKind: 'none'},
    runScene: async ({page, captureScreen}) => {
      await pressControl(page, 'Look around anyway');
      await captureScreen('library-no-engine');
    },
  },
];
