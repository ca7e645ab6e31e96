// Imports every file of a directory in the preview, plays it, and prints what a user would see.
import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {launchChromium} from '../browser/launchChromium';
import {getRow} from '../browser/libraryDriver';
import {
  getControl,
  getEngineCalls,
  openPreview,
  pickFiles,
  pressControl,
} from '../browser/previewDriver';
import {spawnPreview} from '../browser/spawnPreview';

const IMPORT_TIMEOUT_MS = 600_000;
const PLAYBACK_DURATION_MS = 2000;

/** Throws when the file neither plays nor fails with a reason. */
async function importAndPlayFile(
  page: Page,
  filePath: string,
): Promise<string> {
  const playButton = getControl(page, 'Play');
  const backButton = getControl(page, 'Back');
  await pickFiles(page, 'From Files', filePath);
  const startMs = performance.now();
  await playButton.or(backButton).waitFor({timeout: IMPORT_TIMEOUT_MS});
  const importTime = `${((performance.now() - startMs) / 1000).toFixed(1)} s`;

  if (await getControl(page, 'Remove from Library').isVisible()) {
    return `rejected in ${importTime}: ${await page.getByRole('heading').innerText()}`;
  }
  await playButton.click();
  await page.waitForTimeout(PLAYBACK_DURATION_MS);
  const events = (await getEngineCalls(page)).flatMap(call => call.events);
  await pressControl(page, 'Close player');
  const row = getRow(page, '.*', 'Ready');
  const details = [
    await row.getAttribute('aria-label'),
    `${events.length} events`,
    (await row.locator('img').count()) > 0 ? 'thumbnail' : 'waveform',
  ];
  return `imported in ${importTime}: ${details.join('; ')}`;
}

async function checkDirectory(directory: string): Promise<void> {
  const fileNames = readdirSync(directory).filter(name =>
    statSync(path.join(directory, name)).isFile(),
  );
  const browser = await launchChromium();
  const preview = await spawnPreview();
  try {
    for (const fileName of fileNames) {
      const page = await openPreview(browser, preview.url);
      const reportError = (error: Error): void => {
        console.error(`${fileName}: ERROR ${error.message}`);
        process.exitCode = 1;
      };
      page.on('pageerror', reportError);
      await importAndPlayFile(page, path.join(directory, fileName)).then(
        outcome => console.log(`${fileName}: ${outcome}`),
        reportError,
      );
      await page.close();
    }
  } finally {
    await browser.close();
    preview.stopServer();
  }
}

const inputDirectory = process.argv[2] ?? '';
if (statSync(inputDirectory, {throwIfNoEntry: false})?.isDirectory()) {
  checkDirectory(inputDirectory);
} else {
  console.error('Usage: npm run check:media -- DIRECTORY');
  process.exitCode = 2;
}
