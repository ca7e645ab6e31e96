// Usage: npm run screenshots -- [AREA...] [--theme dark|light] [--size 390x844|360x640]
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Browser} from 'playwright-core';
import {launchChromium} from '../browser/launchChromium';
import {openPreview} from '../browser/previewDriver';
import {spawnPreview} from '../browser/spawnPreview';
import type {Scene} from './Scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const ANIMATION_SETTLE_MS = 500;

const PHONES = [
  {width: 390, height: 844, topInset: 47, bottomInset: 34},
  {width: 360, height: 640, topInset: 24, bottomInset: 16},
];
const VARIANTS = PHONES.flatMap(phone =>
  (['dark', 'light'] as const).map(theme => ({
    ...phone,
    theme,
    size: `${phone.width}x${phone.height}`,
  })),
);

async function captureScene(
  browser: Browser,
  url: string,
  scene: Scene,
  variant: (typeof VARIANTS)[number],
): Promise<void> {
  const {width, height, topInset, bottomInset, theme, size} = variant;
  const page = await openPreview(browser, url, {
    viewport: {width, height},
    colorScheme: theme,
    deviceScaleFactor: 2,
    deviceState: scene.deviceState,
  });
  page.on('pageerror', error => console.error(error));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: topInset, bottom: bottomInset},
  });

  await scene.runScene({
    page,
    captureScreen: async (name, capturedPage = page) => {
      await capturedPage.waitForTimeout(ANIMATION_SETTLE_MS);
      await capturedPage.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${size}-${theme}`, `${name}.png`),
      });
    },
    rotateToLandscape: async () => {
      await page.setViewportSize({width: height, height: width});
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: {left: topInset, right: topInset, bottom: 16},
      });
    },
  });
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const {values: filters, positionals} = parseArgs({
    allowPositionals: true,
    options: {theme: {type: 'string'}, size: {type: 'string'}},
  });
  const areas =
    positionals.length > 0
      ? positionals
      : readdirSync(SCENE_DIRECTORY).map(fileName => path.parse(fileName).name);
  const variants = VARIANTS.filter(
    ({theme, size}) =>
      theme === (filters.theme ?? theme) && size === (filters.size ?? size),
  );
  const browser = await launchChromium();
  const preview = await spawnPreview();
  try {
    for (const area of areas) {
      const {scenes}: {scenes: Scene[]} = require(
        path.join(SCENE_DIRECTORY, area),
      );
      for (const variant of variants) {
        console.log(`Capturing ${area} at ${variant.size}, ${variant.theme}`);
        for (const scene of scenes) {
          await captureScene(browser, preview.url, scene, variant);
        }
      }
    }
    console.log(`Screenshots are in ${path.relative('.', OUTPUT_DIRECTORY)}`);
  } finally {
    await browser.close();
    preview.stopServer();
  }
}

captureScreenshots();
