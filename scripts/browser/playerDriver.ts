import type {Page} from 'playwright-core';
import {getControl, pickFiles} from './previewDriver';

/** Imports one file from the Library and waits until its media has loaded in the Player. */
export async function importAndOpen(
  page: Page,
  filePath: string,
): Promise<void> {
  await pickFiles(page, 'From Files', filePath);
  await getControl(page, 'Play').waitFor({timeout: 60_000});
  await waitForMedia(page);
}

export async function waitForMedia(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const video = document.querySelector('video');
    return (
      video && !video.seeking && video.readyState >= video.HAVE_FUTURE_DATA
    );
  });
}

/** Drags along the seek bar to `fraction` of its width, and keeps the pointer down. */
export async function dragSeekBar(page: Page, fraction: number): Promise<void> {
  const box = await getControl(page, 'Position', 'slider').boundingBox();
  if (!box) {
    throw new Error('The seek bar is not visible');
  }
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 1, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, y, {steps: 5});
}

export async function seekToFraction(
  page: Page,
  fraction: number,
): Promise<void> {
  await dragSeekBar(page, fraction);
  await page.mouse.up();
  await waitForMedia(page);
}

export async function holdToUnlock(page: Page): Promise<void> {
  await getControl(page, 'Hold to unlock').hover();
  await page.mouse.down();
  await getControl(page, 'Touch lock').waitFor();
  await page.mouse.up();
}
