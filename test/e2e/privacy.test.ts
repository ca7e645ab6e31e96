import {
  openDesktopSession,
  playFrom,
  readPairingTexts,
  scanQrCode,
} from '../../scripts/browser/desktopDriver';
import {importAndOpen} from '../../scripts/browser/playerDriver';
import {pickFiles, pressControl} from '../../scripts/browser/previewDriver';
import {spawnDesktopHost} from '../../scripts/browser/spawnDesktopHost';
import {startSiteServer} from '../../scripts/web/startSiteServer';
import {getSiteFrame, submitAddress} from '../../scripts/web/webTabDriver';
import {setUpBrowser} from './support/setUpBrowser';

const VIDEO_PATH = 'test/fixtures/media/video.mp4';

const {openApp, openPage} = setUpBrowser();

/**
 * Reloads `page` and collects the host of every socket and request from then on, workers included.
 * A GET from the page's own server stands for a read of the app bundle, so it is left out.
 */
async function recordContactedHosts(page) {
  const ownHost = new URL(page.url()).host;
  const hosts = new Set();
  page.on('websocket', socket => hosts.add(new URL(socket.url()).host));
  page.context().on('request', request => {
    const {host} = new URL(request.url());
    const isLocalRead =
      host === '' || (host === ownHost && request.method() === 'GET');
    if (!isLocalRead) {
      hosts.add(host);
    }
  });
  await page.reload();
  return hosts;
}

function waitForVibration(app) {
  return app.waitForFunction(() =>
    window.tunefeltPreview
      .getEngineCalls()
      .some(call => call.method === 'play'),
  );
}

it('contacts no host during import, playback, Settings and the demo page', async () => {
  const app = await openApp();
  const hosts = await recordContactedHosts(app);

  await importAndOpen(app, VIDEO_PATH);
  await pressControl(app, 'Play');
  await waitForVibration(app);
  await pressControl(app, 'Close player');
  await pressControl(app, 'Settings', 'tab');
  await pressControl(app, 'Web', 'tab');
  await pressControl(app, 'Try a haptic page');
  await pressControl(app, 'Turn on haptics');

  expect([...hosts]).toEqual([]);
});

describe('with a site', () => {
  let site;
  beforeAll(async () => {
    site = await startSiteServer();
  });
  afterAll(() => site.stopServer());

  it('contacts only the site that the user opens', async () => {
    site.setRoute('/', '<h1>Films</h1>');
    const app = await openApp();
    const hosts = await recordContactedHosts(app);

    await pressControl(app, 'Web', 'tab');
    await submitAddress(app, site.origin);
    const siteHost = await getSiteFrame(app)
      .getByRole('heading')
      .evaluate(() => window.location.host);

    expect([...hosts]).toEqual([siteHost]);
  });
});

describe('with a desktop host', () => {
  let host;
  beforeAll(async () => {
    host = await spawnDesktopHost();
  });
  afterAll(() => host.stopServer());

  it('contacts only the paired socket', async () => {
    const desktopPage = await openPage();
    await desktopPage.goto(host.url);
    const {addressText} = await readPairingTexts(desktopPage);
    const app = await openApp();
    const hosts = await recordContactedHosts(app);

    await openDesktopSession(app);
    await scanQrCode(app, desktopPage);
    await pickFiles(desktopPage, 'Open a video or song', VIDEO_PATH);
    await desktopPage.getByText('Vibration ready').waitFor();
    await playFrom(desktopPage, 0);
    await waitForVibration(app);

    expect([...hosts]).toEqual([addressText]);
  });
});
