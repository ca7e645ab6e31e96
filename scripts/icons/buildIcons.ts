// Writes the app icon and the launch mark of both phones from the theme.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {brandGradient, darkPalette, lightPalette} from '@/theme/palettes';
import {launchChromium} from '../browser/launchChromium';
import {
  drawAndroidGradient,
  drawAndroidMark,
  drawSvgMark,
  type MarkLayout,
} from './markDrawings';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main/res');
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios/Tunefelt/Images.xcassets');

/** The mark's share of the icon's visible width. */
const ICON_MARK_FRACTION = 0.7;
const LAUNCH_MARK_SIZE_DP = 128;

const IOS_ICON_SIZE_PX = 1024;
const ADAPTIVE_ICON_SIZE_DP = 108;
const ADAPTIVE_ICON_VISIBLE_SIZE_DP = 72;
const SPLASH_ICON_SIZE_DP = 288;

function writeAndroidDrawables(): void {
  const launchSizes = {
    canvasSize: SPLASH_ICON_SIZE_DP,
    markSize: LAUNCH_MARK_SIZE_DP,
  };
  const drawables = {
    'drawable/ic_launcher_background.xml': drawAndroidGradient(brandGradient),
    'drawable/ic_launcher_foreground.xml': drawAndroidMark({
      canvasSize: ADAPTIVE_ICON_SIZE_DP,
      markSize: ADAPTIVE_ICON_VISIBLE_SIZE_DP * ICON_MARK_FRACTION,
      palette: darkPalette,
    }),
    'drawable/launch_mark.xml': drawAndroidMark({
      ...launchSizes,
      palette: lightPalette,
    }),
    'drawable-night/launch_mark.xml': drawAndroidMark({
      ...launchSizes,
      palette: darkPalette,
    }),
  };
  for (const [fileName, xml] of Object.entries(drawables)) {
    writeFileSync(path.join(ANDROID_DIRECTORY, fileName), xml);
  }
}

/** With a `background` the PNG has no alpha channel, as the App Store requires of an icon. */
async function writeIosImage(
  page: Page,
  fileName: string,
  {background, ...layout}: MarkLayout & {background?: string},
): Promise<void> {
  await page.setViewportSize({
    width: layout.canvasSize,
    height: layout.canvasSize,
  });
  await page.setContent(
    `<body style="display: flex; margin: 0; background: ${background ?? 'none'}">${drawSvgMark(layout)}</body>`,
  );
  await page.screenshot({
    path: path.join(IOS_DIRECTORY, fileName),
    omitBackground: background === undefined,
  });
}

async function writeIosImages(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await writeIosImage(page, 'AppIcon.appiconset/icon.png', {
      canvasSize: IOS_ICON_SIZE_PX,
      markSize: IOS_ICON_SIZE_PX * ICON_MARK_FRACTION,
      palette: darkPalette,
      background: `linear-gradient(135deg, ${brandGradient.join(', ')})`,
    });
    const palettes = {light: lightPalette, dark: darkPalette};
    for (const [themeName, palette] of Object.entries(palettes)) {
      for (const scale of [2, 3]) {
        const sizePx = LAUNCH_MARK_SIZE_DP * scale;
        await writeIosImage(
          page,
          `LaunchMark.imageset/${themeName}@${scale}x.png`,
          {canvasSize: sizePx, markSize: sizePx, palette},
        );
      }
    }
  } finally {
    await browser.close();
  }
}

writeAndroidDrawables();
writeIosImages();
