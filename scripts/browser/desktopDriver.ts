// Pairs the preview (`app`) with the desktop page as a user would.
import type {Page} from 'playwright-core';
import {getControl, pressControl} from './previewDriver';

export async function openDesktopSession(app: Page): Promise<void> {
  await pressControl(app, 'Web', 'tab');
  await pressControl(app, 'Desktop session');
}

/** Pastes a screenshot of the page's QR code into the preview's scanner. */
export async function scanQrCode(app: Page, desktopPage: Page): Promise<void> {
  const png = await getControl(
    desktopPage,
    'Pairing QR code',
    'img',
  ).screenshot();
  await app.getByText(/^Preview: copy/).waitFor();
  await app.evaluate(
    bytes => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File([new Uint8Array(bytes)], 'code.png'));
      window.dispatchEvent(new ClipboardEvent('paste', {clipboardData}));
    },
    [...png],
  );
}

export async function readPairingTexts(
  desktopPage: Page,
): Promise<{addressText: string; codeText: string}> {
  const definitions = desktopPage.getByRole('definition');
  return {
    addressText: await definitions.first().innerText(),
    codeText: await definitions.last().innerText(),
  };
}

export async function typePairing(
  app: Page,
  addressText: string,
  codeText: string,
): Promise<void> {
  await getControl(app, 'Address', 'textbox').fill(addressText);
  await getControl(app, 'Pairing code', 'textbox').fill(codeText);
}

export async function playFrom(
  desktopPage: Page,
  positionMs: number,
): Promise<void> {
  await desktopPage
    .locator('video')
    .evaluate((video: HTMLVideoElement, seconds) => {
      video.currentTime = seconds;
      return video.play();
    }, positionMs / 1000);
}
