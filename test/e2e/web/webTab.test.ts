import './defineDisposeSymbol';
import {
  getEngineCalls,
  pressControl,
} from '../../../scripts/browser/previewDriver';
import {startSiteServer} from '../../../scripts/web/startSiteServer';
import {getSiteFrame, submitAddress} from '../../../scripts/web/webTabDriver';
import {setUpBrowser} from '../support/setUpBrowser';
import {readGuideExample} from './readGuideExample';
import {waitUntil} from './setUpPageScript';

const {openApp} = setUpBrowser();
let site;

beforeAll(async () => {
  site = await startSiteServer();
});
afterAll(() => site.stopServer());

async function openAddress(pathname) {
  const page = await openApp();
  await pressControl(page, 'Web', 'tab');
  await submitAddress(page, site.origin + pathname);
  return page;
}

function waitForBothLayersAndTap(page) {
  return waitUntil(async () => {
    const events = (await getEngineCalls(page)).flatMap(call => call.events);
    expect(new Set(events.map(event => event.layer ?? 'tap'))).toEqual(
      new Set(['bass', 'main', 'tap']),
    );
  });
}

it('vibrates with the demo page while offline', async () => {
  const page = await openApp({deviceState: {network: 'offline'}});
  await pressControl(page, 'Web', 'tab');
  await pressControl(page, 'Try a haptic page');

  await pressControl(page, 'Turn on haptics');
  await getSiteFrame(page).getByRole('slider').fill('5.6');
  await getSiteFrame(page).getByRole('button', {name: 'Play'}).click();

  await waitForBothLayersAndTap(page);
});

it('vibrates with the complete example of the developer guide', async () => {
  site.setRoute('/storm', readGuideExample('html', '<video'));
  site.setRoute('/storm.haptics.json', readGuideExample('json', 'rumble'));
  site.setRoute('/storm.mp4', (_, response) =>
    response.writeHead(302, {location: '/audio.m4a'}).end(),
  );
  const page = await openAddress('/storm');

  await pressControl(page, 'Turn on haptics');
  await getSiteFrame(page)
    .locator('video')
    .evaluate(video => video.play());

  await waitForBothLayersAndTap(page);
});

it('follows a link, and goes back and forward', async () => {
  site.setRoute('/first', '<h1>First</h1><a href="/second">Next</a>');
  site.setRoute('/second', '<h1>Second</h1>');
  const page = await openAddress('/first');
  const waitForHeading = name =>
    getSiteFrame(page).getByRole('heading', {name}).waitFor();

  await getSiteFrame(page).getByRole('link').click();
  await waitForHeading('Second');
  await pressControl(page, 'Back');
  await waitForHeading('First');
  await pressControl(page, 'Forward');

  await waitForHeading('Second');
});
