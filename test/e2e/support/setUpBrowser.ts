import {launchChromium} from '../../../scripts/browser/launchChromium';
import {openPreview} from '../../../scripts/browser/previewDriver';

/** Gives a test file one Chromium. After each test it closes the pages and fails on any uncaught app error. */
export function setUpBrowser() {
  let browser;
  const appErrors = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(appErrors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  return {
    openPage: options => browser.newPage(options),
    openApp: async options => {
      const page = await openPreview(browser, process.env.PREVIEW_URL, options);
      page.on('pageerror', error => appErrors.push(error.stack));
      return page;
    },
  };
}
