import {readFileSync} from 'node:fs';
import {parseHapticTrack} from '@/formats/track/parseHapticTrack';
import {MEDIA_WORKER_PATH} from '../../libs/haptic-engine/web/browser/workerMessages';
import {
  openDesktopSession,
  playFrom,
  scanQrCode,
} from '../../scripts/browser/desktopDriver';
import {
  getControl,
  getEngineCalls,
  pickFiles,
  pressControl,
} from '../../scripts/browser/previewDriver';
import {spawnDesktopHost} from '../../scripts/browser/spawnDesktopHost';
import {setUpBrowser} from './support/setUpBrowser';

const {openApp, openPage} = setUpBrowser();

let host;
let desktopPage;

/** Starts one `host` for the enclosing block, and opens `desktopPage` for each test. */
function setUpDesktopPage() {
  beforeAll(async () => {
    host = await spawnDesktopHost();
  });

  beforeEach(async () => {
    desktopPage = await openPage({viewport: {width: 800, height: 640}});
    await desktopPage.goto(host.url);
  });

  afterAll(() => host.stopServer());
}

async function openVideo() {
  await pickFiles(
    desktopPage,
    'Open a video or song',
    'test/fixtures/media/video.mp4',
  );
  await desktopPage.getByText('Vibration ready').waitFor();
}

describe('a session', () => {
  setUpDesktopPage();

  it('vibrates the phone while the computer plays, from pairing until the host stops', async () => {
    const app = await openApp();
    const getLastMethod = async () => (await getEngineCalls(app)).at(-1).method;
    const waitForVibration = () =>
      app.waitForFunction(
        () => window.tunefeltPreview.getEngineCalls().at(-1)?.method === 'play',
        undefined,
        {polling: 100},
      );
    await openDesktopSession(app);
    await scanQrCode(app, desktopPage);
    await desktopPage.getByText('1 of 8 phones connected').waitFor();

    await pressControl(desktopPage, 'Try the sample');
    await playFrom(desktopPage, 10000);
    await waitForVibration();

    await desktopPage.locator('video').evaluate(video => video.pause());
    await app.getByText(/^Press play on your computer/).waitFor();
    expect(await getLastMethod()).toBe('stop');

    await playFrom(desktopPage, 20000);
    await waitForVibration();

    host.stopServer();
    await app.getByText('Connection lost').waitFor();
    expect(await getLastMethod()).toBe('stop');
  });
});

describe('the page', () => {
  setUpDesktopPage();

  it('saves a haptic track that the app accepts, and shows the line to paste', async () => {
    await openVideo();

    const [download] = await Promise.all([
      desktopPage.waitForEvent('download'),
      pressControl(desktopPage, 'Save haptic track'),
    ]);

    const track = parseHapticTrack(readFileSync(await download.path(), 'utf8'));
    expect(track.events.length).toBeGreaterThan(8);
    expect(await desktopPage.getByRole('code').innerText()).toBe(
      `<link rel="haptic-track" href="${download.suggestedFilename()}">`,
    );
  });

  it('keeps the open video when the next file cannot be felt', async () => {
    await openVideo();

    await pickFiles(
      desktopPage,
      'Open a video or song',
      'test/fixtures/media/no-audio.mp4',
    );

    expect(await desktopPage.getByRole('alert').innerText()).toContain(
      'This video has no sound to feel.',
    );
    expect(await desktopPage.getByText('Vibration ready').isVisible()).toBe(
      true,
    );
  });

  it('pauses the open video while the next file is analysed', async () => {
    await openVideo();
    const video = desktopPage.locator('video');
    await video.evaluate(element => {
      element.loop = true;
      return element.play();
    });
    // A worker script that never loads keeps the analysis pending.
    await desktopPage.route(`**${MEDIA_WORKER_PATH}`, () => {});

    await pickFiles(
      desktopPage,
      'Open a video or song',
      'assets/sample/sample.m4a',
    );
    await pressControl(desktopPage, 'Cancel');

    expect(await video.evaluate(element => element.paused)).toBe(true);
  });

  it('shows a dropped caption file as text', async () => {
    await openVideo();

    await desktopPage.evaluate(() => {
      const dataTransfer = new DataTransfer();
      const captions = '1\n00:00:00,000 --> 00:00:05,000\nFish & chips < 5\n';
      dataTransfer.items.add(new File([captions], 'video.srt'));
      window.dispatchEvent(new DragEvent('drop', {dataTransfer}));
    });

    await getControl(desktopPage, 'Change captions').waitFor();
    const cueText = await desktopPage
      .locator('video')
      .evaluate(
        video => video.textTracks[0].cues[0].getCueAsHTML().textContent,
      );
    expect(cueText).toBe('Fish & chips < 5');
  });

  it('names the caption formats when a file has another one', async () => {
    await openVideo();

    await pickFiles(desktopPage, 'Add captions', {
      name: 'video.ttml',
      mimeType: 'application/ttml+xml',
      buffer: Buffer.from('<tt></tt>'),
    });

    expect(await desktopPage.getByRole('alert').innerText()).toContain('SRT');
  });
});
