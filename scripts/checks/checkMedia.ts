// Imports every file of a directory in the preview, plays it, and prints what a user would see.
import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import type {Browser, Page} from 'playwright-core';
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

/** Plays the item that is open in Player, describes it and deletes it. */
async function playAndDeleteItem(page: Page): Promise<string> {
  const startMs = await page.evaluate(() => performance.now());
  await pressControl(page, 'Play');
  await page.waitForTimeout(PLAYBACK_DURATION_MS);
  await pressControl(page, 'Close player');
  const events = (await getEngineCalls(page))
    .filter(call => call.timeMs >= startMs)
    .flatMap(call => call.events);
  const row = getRow(page, '.*', 'Ready');
  const details = [
    await row.getAttribute('aria-label'),
    `${events.length} events`,
    (await row.locator('img').count()) > 0 ? 'thumbnail' : 'waveform',
  ];
  await pressControl(page, /^Options for /);
  await pressControl(page, 'Delete');
  await getControl(page, 'Cancel').waitFor();
  await pressControl(page, 'Delete');
  return details.join('; ');
}

/** Leaves the Library empty. Throws when the file neither plays nor fails with a reason. */
async function checkFile(page: Page, filePath: string): Promise<string> {
  const removeButton = getControl(page, 'Remove from Library');
  await pickFiles(page, 'From Files', filePath);
  await getControl(page, /^(Play|Back)$/).waitFor({timeout: IMPORT_TIMEOUT_MS});

  if (await removeButton.isVisible()) {
    const reason = await page.getByRole('heading').innerText();
    await removeButton.click();
    return `rejected: ${reason}`;
  }
  return `played: ${await playAndDeleteItem(page)}`;
}

function reportError(subject: string, error: unknown): void {
  console.error(`${subject}: ERROR ${error}`);
  process.exitCode = 1;
}

async function openApp(browser: Browser, url: string): Promise<Page> {
  const page = await openPreview(browser, url);
  return page.on('pageerror', error => reportError('The app', error));
}

async function checkDirectory(directory: string): Promise<void> {
  const fileNames = readdirSync(directory).filter(name =>
    statSync(path.join(directory, name)).isFile(),
  );
  const browser = await launchChromium();
  const preview = await spawnPreview();
  try {
    let page = await openApp(browser, preview.url);
    for (const fileName of fileNames) {
      try {
        const outcome = await checkFile(page, path.join(directory, fileName));
        console.log(`${fileName}: ${outcome}`);
      } catch (error) {
        reportError(fileName, error);
        await page.close();
        page = await openApp(browser, preview.url);
      }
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
