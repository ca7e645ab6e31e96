import type {Locator, Page} from 'playwright-core';
import {getControl} from './previewDriver';

/** Finds the Library row whose title is `title` and whose details contain `stateText`. */
export function getRow(page: Page, title: string, stateText = ''): Locator {
  return getControl(page, new RegExp(`^${title}, .*${stateText}`));
}

export async function swipeRow(page: Page, title: string): Promise<void> {
  const row = getRow(page, title);
  await row.hover();
  const box = await row.boundingBox();
  if (!box) {
    throw new Error(`Row ${title} is not visible`);
  }
  const centreY = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 10, centreY);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 190, centreY, {steps: 10});
  await page.mouse.up();
}
