// Drives the preview as a user would. End-to-end tests, screenshots and checks share it.
import type {
  Browser,
  FileChooser,
  Locator,
  Page,
  ViewportSize,
} from 'playwright-core';
import type {EngineCall} from '../../dev/haptics/EngineCallLog';
import type {SimulatedDeviceState} from '../../dev/simulatedDevice';

export const PHONE_VIEWPORT = {width: 390, height: 844};

export interface PreviewOptions {
  viewport?: ViewportSize;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  /** The simulated phone at launch. */
  deviceState?: Partial<SimulatedDeviceState>;
}

type ControlRole = Parameters<Page['getByRole']>[0];

/** Opens a freshly installed app in a browser context of its own. Closing the page closes both. */
export async function openPreview(
  browser: Browser,
  url: string,
  {deviceState = {}, ...pageOptions}: PreviewOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    ...pageOptions,
  });
  await page.addInitScript(state => {
    if (window === window.top) {
      sessionStorage.simulatedDevice ??= JSON.stringify({state, version: 0});
    }
  }, deviceState);
  await page.goto(url);
  await page.locator('#app').getByRole('heading').first().waitFor();
  return page;
}

/** Finds a control by its exact accessible name, or by a pattern. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Locator {
  return page.getByRole(role, {name, exact: true});
}

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role?: ControlRole,
): Promise<void> {
  await getControl(page, name, role).click();
}

/** Presses the button that opens a picker, and chooses `files` in it. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

/** Drags a slider from its middle to `fraction` of its width. */
export async function dragSlider(
  page: Page,
  name: string | RegExp,
  fraction: number,
): Promise<void> {
  const box = await getControl(page, name, 'slider').boundingBox();
  if (!box) {
    throw new Error(`Slider ${name} is not visible`);
  }
  const trackY = box.y + box.height - 24;
  await page.mouse.move(box.x + box.width / 2, trackY);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, trackY, {steps: 5});
  await page.mouse.up();
}

export async function setDeviceState(
  page: Page,
  deviceState: Partial<SimulatedDeviceState>,
): Promise<void> {
  await page.evaluate(
    state => window.tunefeltPreview.setDeviceState(state),
    deviceState,
  );
}

export function getEngineCalls(page: Page): Promise<EngineCall[]> {
  return page.evaluate(() => window.tunefeltPreview.getEngineCalls());
}
