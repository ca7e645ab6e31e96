import {once} from 'node:events';
import {get} from 'node:http';
import {REPLACED_CLOSE_CODE} from '../../../desktop/controlMessages';
import {setUpHost, startLoopbackHost} from './setUpHost';

const {getHost, openControlSocket, pairPhone} = setUpHost();

const getPagePort = () => Number(new URL(getHost().pageUrl).port);

async function readMessageWhere(client, isExpected) {
  const message = await client.readMessage();
  return isExpected(message) ? message : readMessageWhere(client, isExpected);
}

async function openPageWithMedia() {
  const page = await openControlSocket();
  page.sendMessage({type: 'openMedia', title: 'Night tide'});
  page.socket.send(Buffer.from('0123456789'));
  return page;
}

async function pairAndAwaitAnalysis() {
  const phone = await pairPhone();
  const {media} = await readMessageWhere(
    phone,
    message => message.media?.analysisSizeBytes,
  );
  return {...phone, media};
}

describe('access', () => {
  it.each([
    ['127.0.0.1', 200],
    ['localhost', 200],
    ['rebound.example', 403],
  ])('answers the Host header %s with %i', async (hostname, expectedStatus) => {
    const headers = {host: `${hostname}:${getPagePort()}`};

    const [response] = await once(
      get(getHost().pageUrl, {headers}),
      'response',
    );

    expect(response.resume().statusCode).toBe(expectedStatus);
  });

  it.each([
    ['another site', 'https://example.com'],
    ['another local port', 'http://127.0.0.1:1'],
    ['no origin', undefined],
  ])('refuses a control socket from %s', async (_, origin) => {
    await expect(openControlSocket({origin})).rejects.toThrow('403');
  });

  it('refuses a control socket whose Host and Origin name another site', async () => {
    const host = `rebound.example:${getPagePort()}`;

    const opening = openControlSocket({
      origin: `http://${host}`,
      headers: {host},
    });

    await expect(opening).rejects.toThrow('403');
  });
});

describe('relaying', () => {
  it('tells the page when a phone joins and leaves', async () => {
    const page = await openControlSocket();
    expect(await page.readMessage()).toEqual({
      pairing: getHost().pairing,
      phones: [],
    });

    const phone = await pairPhone({operatingSystem: 'android'});
    expect((await page.readMessage()).phones).toEqual(['android']);

    phone.socket.close();
    expect((await page.readMessage()).phones).toEqual([]);
  });

  it("serves a range of the page's analysis file", async () => {
    await openPageWithMedia();
    const phone = await pairAndAwaitAnalysis();

    phone.sendMessage({
      type: 'readAnalysis',
      requestId: 7,
      mediaId: phone.media.id,
      position: 2,
      length: 3,
    });

    expect(await phone.readMessage()).toEqual({
      type: 'analysisBytes',
      requestId: 7,
      base64: btoa('234'),
    });
  });

  it('sends playback to every phone', async () => {
    const page = await openPageWithMedia();
    const phones = [await pairAndAwaitAnalysis(), await pairAndAwaitAnalysis()];
    const playback = {isPlaying: true, positionMs: 61000, rate: 1};

    page.sendMessage({type: 'playback', playback, unixTimeMs: Date.now()});

    for (const phone of phones) {
      expect(await phone.readMessage()).toMatchObject(playback);
    }
  });

  it('timestamps a delayed position with its capture time', async () => {
    const page = await openPageWithMedia();
    const phone = await pairAndAwaitAnalysis();
    const playback = {isPlaying: true, positionMs: 61000, rate: 1};

    page.sendMessage({
      type: 'playback',
      playback,
      unixTimeMs: Date.now() - 60000,
    });

    const {hostTimeMs} = await phone.readMessage();
    expect(performance.now() - hostTimeMs).toBeGreaterThanOrEqual(60000);
  });

  it('closes the media when the page closes', async () => {
    const page = await openPageWithMedia();
    const phone = await pairAndAwaitAnalysis();

    page.socket.close();

    expect(await phone.readMessage()).toEqual({type: 'media', media: null});
  });

  it('gives control to the newest tab', async () => {
    const olderPage = await openControlSocket();

    await openControlSocket();

    expect(await olderPage.closed).toBe(REPLACED_CLOSE_CODE);
  });
});

describe('a port in use', () => {
  it('names the option for the pairing port', async () => {
    const {port} = getHost().pairing.address;

    await expect(startLoopbackHost({port})).rejects.toThrow(
      new RegExp(`^Port ${port} is in use.* --port `),
    );
  });

  it('names the option for the page port', async () => {
    await expect(startLoopbackHost({pagePort: getPagePort()})).rejects.toThrow(
      '--page-port',
    );
  });
});
