import {gzipSync} from 'node:zlib';
import {MAX_TRACK_SIZE_BYTES} from '@/formats/track/hapticTrack';
import {startSiteServer} from '../../../scripts/web/startSiteServer';
import {readGuideExample} from './readGuideExample';
import {
  createTrackText,
  setUpPageScript,
  TRACK_LINK,
  waitUntil,
} from './setUpPageScript';

const openSite = setUpPageScript();

describe('a link', () => {
  it('is loaded once, although the script is injected twice', async () => {
    const {messageTypes, waitForTrack} = await openSite(TRACK_LINK);

    await waitForTrack(20000);

    expect(messageTypes).toEqual(['trackLoading', 'trackLoaded']);
  });

  it('is found when it is added late', async () => {
    const {page, waitForTrack} = await openSite('<p>');

    await page.evaluate(`document.head.innerHTML = '${TRACK_LINK}'`);

    await waitForTrack(20000);
  });

  it('is replaced while its download is still pending', async () => {
    const {page, waitForStatus, waitForTrack} = await openSite(TRACK_LINK, {
      routes: {'/track.json': () => {}, '/next.json': createTrackText(7000)},
    });
    await waitForStatus('loading');

    await page.evaluate(`document.querySelector('link').href = '/next.json'`);

    await waitForTrack(7000);
  });

  it('takes its track away when it is removed', async () => {
    const {page, waitForStatus} = await openSite(TRACK_LINK);
    await waitForStatus('ready');

    await page.evaluate(`document.querySelector('link').remove()`);

    await waitForStatus('none');
  });
});

describe('setTrack', () => {
  it('overrides a link until it is called with null', async () => {
    const {page, waitForTrack} = await openSite(
      `<script>tunefelt.setTrack(${createTrackText(7000)})</script>${TRACK_LINK}`,
    );
    await waitForTrack(7000);

    await page.evaluate('tunefelt.setTrack(null)');

    await waitForTrack(20000);
  });

  it.each([true, false])(
    'works as the developer guide shows (injected early: %s)',
    async isInjectedEarly => {
      const {waitForTrack} = await openSite(
        `<script>${readGuideExample('js', 'setTrack')}</script>`,
        {
          isInjectedEarly,
          routes: {'/storm.haptics.json': readGuideExample('json', 'rumble')},
        },
      );

      await waitForTrack(4000);
    },
  );

  it('names an invalid media selector', async () => {
    const {waitForConsoleText} = await openSite(
      `<script>tunefelt.setTrack('/track.json', {media: '##'})</script>`,
    );

    await waitForConsoleText("'##' is not a valid selector");
  });
});

it('loads a track of exactly the size limit', async () => {
  const text = createTrackText(7000).padEnd(MAX_TRACK_SIZE_BYTES, '\n');

  const {waitForTrack} = await openSite(TRACK_LINK, {
    routes: {'/track.json': text},
  });

  await waitForTrack(7000);
});

describe('a failed track has its cause in the console', () => {
  const oversizedText = ' '.repeat(MAX_TRACK_SIZE_BYTES + 1);

  it.each([
    ['invalid', '{"events": [{"t": 0, "s": 2}]}', 'events[0].s must be'],
    ['missing', (_, response) => response.writeHead(404).end(), 'HTTP 404'],
    [
      'oversized and endless',
      (_, response) => response.write(oversizedText),
      'larger than 5242880 bytes',
    ],
    [
      'oversized once decompressed',
      (_, response) =>
        response
          .writeHead(200, {'content-encoding': 'gzip'})
          .end(gzipSync(oversizedText)),
      'larger than 5242880 bytes',
    ],
  ])('when it is %s', async (_, route, expectedCause) => {
    const {waitForStatus, waitForConsoleText} = await openSite(TRACK_LINK, {
      routes: {'/track.json': route},
    });

    await waitForStatus('failed');
    await waitForConsoleText(expectedCause);
  });
});

describe('a track on another origin', () => {
  let otherSite;

  beforeAll(async () => {
    otherSite = await startSiteServer();
    otherSite.setRoute('/private.json', createTrackText(7000));
    otherSite.setRoute('/public.json', (_, response) =>
      response
        .writeHead(200, {'access-control-allow-origin': '*'})
        .end(createTrackText(7000)),
    );
  });
  afterAll(() => otherSite.stopServer());

  it.each([
    ['public.json', 'ready'],
    ['private.json', 'failed'],
  ])('follows CORS: %s is %s', async (fileName, expectedStatus) => {
    const {waitForStatus} = await openSite(
      `<link rel="haptic-track" href="${otherSite.origin}/${fileName}">`,
    );

    await waitForStatus(expectedStatus);
  });
});

it('reports the title that a single-page app sets after its navigation', async () => {
  const {page, bridge} = await openSite('<title>Films</title>');

  await page.evaluate(`history.pushState(null, '', '/storm')`);
  await page.evaluate(`document.title = 'Storm'`);

  await waitUntil(() => expect(bridge.store.getState().title).toBe('Storm'));
});

it('ignores a scripted click on a detached file input', async () => {
  const {page} = await openSite(`<script>
    let isClicked = false;
    const input = document.createElement('input');
    input.type = 'file';
    input.onclick = () => (isClicked = true);
    input.click();
  </script>`);

  expect(await page.evaluate('isClicked')).toBe(false);
});

it('disables navigator.vibrate', async () => {
  const {page} = await openSite(
    '<button onclick="window.result = navigator.vibrate(100)">Vibrate</button>',
  );

  await page.getByRole('button').click();

  expect(await page.evaluate('result')).toBe(false);
});
