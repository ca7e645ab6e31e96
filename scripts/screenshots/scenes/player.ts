import type {Page} from 'playwright-core';
import {MEDIA_WORKER_PATH} from '../../../libs/haptic-engine/web/browser/workerMessages';
import {
  dragSeekBar,
  holdToUnlock,
  importAndOpen,
  seekToFraction,
  waitForMedia,
} from '../../browser/playerDriver';
import {
  dragSlider,
  getControl,
  pickFiles,
  pressControl,
} from '../../browser/previewDriver';
import {generateSongWithCover, generateVideo} from '../playerMedia';
import type {Scene, SceneContext} from '../Scene';

const LONG_TITLE =
  'Symphony No. 9 in D minor, Op. 125, fourth movement, live at the harbour festival';

async function closeSheet(page: Page): Promise<void> {
  await getControl(page, 'Close').click({position: {x: 8, y: 8}});
  await getControl(page, 'Close').waitFor({state: 'detached'});
}

async function attachCaptions(page: Page, fileText: string): Promise<void> {
  await pickFiles(page, 'Add a file', {
    name: 'captions.srt',
    mimeType: 'text/plain',
    buffer: Buffer.from(fileText),
  });
  await page.getByText('Captions added.').click();
  await page.getByText('Captions added.').waitFor({state: 'hidden'});
}

async function openCaptionSheet(page: Page): Promise<void> {
  await pressControl(page, 'Options');
  await pressControl(page, /^Captions and lyrics/);
  await getControl(page, 'Captions and lyrics', 'heading').waitFor();
}

/** Deletes the files of every item whose names start with `namePrefix`. */
async function deleteStoredFiles(
  page: Page,
  namePrefix: string,
): Promise<void> {
  await page.evaluate(async prefix => {
    const root = await navigator.storage.getDirectory();
    const directories = [root];
    for (const directory of directories) {
      for await (const [name, entry] of directory.entries()) {
        if (entry instanceof FileSystemDirectoryHandle) {
          directories.push(entry);
        } else if (name.startsWith(prefix)) {
          await directory.removeEntry(name);
        }
      }
    }
  }, namePrefix);
}

async function captureSample({
  page,
  captureScreen,
}: SceneContext): Promise<void> {
  await pressControl(page, 'Sample');
  await waitForMedia(page);
  await captureScreen('player-first-visit');
  await pressControl(page, 'Dismiss');
  await seekToFraction(page, 0.56);
  await pressControl(page, 'Play');
  await captureScreen('player-sample');

  await pressControl(page, 'Touch lock');
  await captureScreen('player-locked');
  await holdToUnlock(page);
  await seekToFraction(page, 0.99);
  await getControl(page, 'Play again').waitFor();
  await captureScreen('player-ended');

  await pressControl(page, 'Options');
  await pressControl(page, 'Speed: 0.75×', 'radio');
  await captureScreen('player-options');
  await closeSheet(page);
  await openCaptionSheet(page);
  await pressControl(page, 'Caption size: Large', 'radio');
  await captureScreen('player-captions');
  await closeSheet(page);

  await pressControl(page, 'Repeat', 'switch');
  await seekToFraction(page, 0.82);
  await dragSeekBar(page, 0.4);
  await captureScreen('player-seeking');
}

async function captureSong({page, captureScreen}: SceneContext): Promise<void> {
  await importAndOpen(page, generateSongWithCover('Afterglow'));
  await pressControl(page, 'Dismiss');
  await dragSlider(page, 'Voice / Bass', 0.6);
  await seekToFraction(page, 0.54);
  await pressControl(page, 'Play');
  await captureScreen('player-song');
  await pressControl(page, 'Options');
  await pressControl(page, 'Debug overlay', 'switch');
  await closeSheet(page);
  await captureScreen('player-debug');

  await pressControl(page, 'Close player');
  await importAndOpen(page, generateSongWithCover(LONG_TITLE));
  await openCaptionSheet(page);
  await captureScreen('player-no-captions');
  await attachCaptions(
    page,
    '[00:00.00]The sun goes down behind the hills, and all the evening bells are ringing',
  );
  await captureScreen('player-lyrics');
  await openCaptionSheet(page);
  await captureScreen('player-caption-file');
  await closeSheet(page);

  await page.locator('video').dispatchEvent('error');
  await captureScreen('player-error');
}

async function captureVideo({
  page,
  captureScreen,
  rotateToLandscape,
}: SceneContext): Promise<void> {
  await importAndOpen(page, generateVideo('Upright clip', '1080x1920'));
  await pressControl(page, 'Dismiss');
  await captureScreen('player-upright-video');
  await pressControl(page, 'Full screen');
  await captureScreen('player-upright-full-screen');
  await pressControl(page, 'Exit full screen');
  await pressControl(page, 'Close player');

  await importAndOpen(page, generateVideo('Harbour fireworks'));
  await openCaptionSheet(page);
  await attachCaptions(
    page,
    '1\n00:00:00,000 --> 00:00:48,000\n[fireworks boom]',
  );
  await pressControl(page, /^Sound/);
  await dragSlider(page, 'Voice / Bass', 0);
  await seekToFraction(page, 0.54);
  await pressControl(page, 'Play');
  await captureScreen('player-video');

  await pressControl(page, 'Full screen');
  await rotateToLandscape();
  await captureScreen('player-full-screen');
  await getControl(page, 'Pause').waitFor({state: 'hidden'});
  await captureScreen('player-full-screen-idle');
}

async function captureLostFiles({
  page,
  captureScreen,
}: SceneContext): Promise<void> {
  await importAndOpen(page, generateSongWithCover('Afterglow'));
  await pressControl(page, 'Close player');
  await deleteStoredFiles(page, 'analysis');
  // The rebuild waits for its worker's script.
  await page.route(`**${MEDIA_WORKER_PATH}`, async route => {
    await captureScreen('player-rebuilding');
    await route.continue();
  });
  await pressControl(page, /^Afterglow, /);

  await pressControl(page, 'Close player');
  await deleteStoredFiles(page, 'source');
  await pressControl(page, /^Afterglow, /);
  await captureScreen('player-missing-file');
}

async function captureDisabledPlayer({
  page,
  captureScreen,
}: SceneContext): Promise<void> {
  await pressControl(page, 'Look around anyway');
  await pressControl(page, 'Sample');
  await captureScreen('player-no-haptics');
}

export const scenes: Scene[] = [
  {runScene: captureSample},
  {deviceState: {outputRoute: 'bluetooth'}, runScene: captureSong},
  {runScene: captureVideo},
  {deviceState: {engineKind: 'none'}, runScene: captureDisabledPlayer},
  {runScene: captureLostFiles},
];
