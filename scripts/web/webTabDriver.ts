import type {FrameLocator, Page} from 'playwright-core';
import {getControl} from '../browser/previewDriver';

/** Types into the visible address field and presses Go. */
export async function submitAddress(page: Page, text: string): Promise<void> {
  const field = getControl(page, 'Web address', 'textbox');
  await field.fill(text);
  await field.press('Enter');
}

export function getSiteFrame(page: Page): FrameLocator {
  return page.getByTitle('Web page').contentFrame();
}
