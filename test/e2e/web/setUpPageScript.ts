import {setTimeout as sleep} from 'node:timers/promises';
import {createCommandScript} from '@/formats/pageProtocol';
import {PAGE_SCRIPT} from '@/platform/pageScript.generated';
import {PageBridge} from '@/services/web/PageBridge';
import {launchChromium} from '../../../scripts/browser/launchChromium';
import {PHONE_VIEWPORT} from '../../../scripts/browser/previewDriver';
import {startSiteServer} from '../../../scripts/web/startSiteServer';

const WAIT_TIMEOUT_MS = 15000;

export const TRACK_LINK = '<link rel="haptic-track" href="/track.json">';

export function createTrackText(durationMs) {
  return JSON.stringify({durationMs, events: [{t: 0, s: 1}]});
}

/** Retries `assertion` until it passes. */
export async function waitUntil(assertion) {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    try {
      return await assertion();
    } catch {
      await sleep(20);
    }
  }
  return assertion();
}

/** Connects the committed page script in Chromium to the app's `PageBridge`, as a web view does. */
export function setUpPageScript() {
  let site;
  let browser;
  // The tests share one tab, because a new tab costs several times as much as a navigation.
  let page;
  let receiveMessage;

  beforeAll(async () => {
    site = await startSiteServer();
    site.setRoute('/blank', '');
    browser = await launchChromium();
    page = await browser.newPage({viewport: PHONE_VIEWPORT});
    await page.exposeFunction('postToApp', text => receiveMessage(text));
    await page.addInitScript('ReactNativeWebView = {postMessage: postToApp}');
  });
  afterEach(async () => {
    await page.goto(`${site.origin}/blank`);
    page.removeAllListeners('console');
  });
  afterAll(async () => {
    await browser.close();
    site.stopServer();
  });

  /** By default /track.json has the duration of /audio.m4a. */
  return async function openSite(
    html,
    {routes = {}, isInjectedEarly = true} = {},
  ) {
    const allRoutes = {
      '/': isInjectedEarly ? `<script>${PAGE_SCRIPT}</script>${html}` : html,
      '/track.json': createTrackText(20000),
      ...routes,
    };
    Object.entries(allRoutes).forEach(route => site.setRoute(...route));

    const consoleMessages = [];
    const messageTypes = [];
    // A web view also drops a command when its page is closing.
    const bridge = new PageBridge(command =>
      page.evaluate(createCommandScript(command)).catch(() => {}),
    );
    page.on('console', message => consoleMessages.push(message.text()));
    receiveMessage = text => {
      messageTypes.push(JSON.parse(text).type);
      bridge.receiveMessage(text, site.origin);
    };
    bridge.setPageUrl(site.origin);
    await page.goto(site.origin, {waitUntil: 'domcontentloaded'});
    await page.evaluate(PAGE_SCRIPT);

    return {
      page,
      bridge,
      clock: bridge.clock,
      messageTypes,
      waitForStatus: expectedStatus =>
        waitUntil(() =>
          expect(bridge.store.getState().trackStatus).toBe(expectedStatus),
        ),
      waitForTrack: durationMs =>
        waitUntil(() =>
          expect(bridge.store.getState().timeline?.durationMs).toBe(durationMs),
        ),
      waitForConsoleText: text =>
        waitUntil(() => expect(consoleMessages.join('\n')).toContain(text)),
    };
  };
}
