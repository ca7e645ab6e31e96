import {
  createTrackText,
  setUpPageScript,
  TRACK_LINK,
  waitUntil,
} from './setUpPageScript';

const FILM = '<video id="film" src="/audio.m4a" controls></video>';

const openSite = setUpPageScript();

/** Waits until the clock runs within the 4 s after `startMs`. */
function waitForPlaybackFrom(clock, startMs) {
  return waitUntil(() => {
    expect(clock.isRunning()).toBe(true);
    expect(clock.getPositionMs()).toBeGreaterThanOrEqual(startMs);
    expect(clock.getPositionMs()).toBeLessThan(startMs + 4000);
  });
}

/** The clock also stalls by itself, so this checks that the page reported the stop. */
function waitForReportedStop(messageTypes) {
  return waitUntil(() => expect(messageTypes.at(-1)).toBe('mediaStopped'));
}

async function openPlayingFilm() {
  const site = await openSite(TRACK_LINK + FILM);
  await site.page.evaluate('film.play()');
  await waitForPlaybackFrom(site.clock, 0);
  return site;
}

/** A silent 16-bit stereo WAV file at 192 kHz, a rate that fills Chromium's read buffer quickly. */
function createWavFile(durationSeconds) {
  const bytesPerSecond = 192000 * 4;
  const file = Buffer.alloc(44 + durationSeconds * bytesPerSecond);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(2, 22);
  file.writeUInt32LE(192000, 24);
  file.writeUInt32LE(bytesPerSecond, 28);
  file.writeUInt16LE(4, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - 44, 40);
  return file;
}

describe('the clock', () => {
  it.each([
    ['a pause', 'film.pause()'],
    ['the removal of the element', 'film.remove()'],
    [
      'the end',
      'film.currentTime = 19.7; new Promise(resolve => film.onended = resolve)',
    ],
  ])('stops at %s', async (_, script) => {
    const {page, messageTypes} = await openPlayingFilm();

    await page.evaluate(script);

    await waitForReportedStop(messageTypes);
  });

  it('follows a seek', async () => {
    const {page, clock} = await openPlayingFilm();

    await page.evaluate('film.currentTime = 16');

    await waitForPlaybackFrom(clock, 16000);
  });

  it('follows a rate change', async () => {
    const {page, clock} = await openPlayingFilm();

    await page.evaluate('film.playbackRate = 1.5');

    await waitUntil(() => expect(clock.getRate()).toBe(1.5));
  });

  it('follows a loop', async () => {
    const {page, clock} = await openPlayingFilm();

    await page.evaluate('film.loop = true; film.currentTime = 19');
    await waitForPlaybackFrom(clock, 19000);

    await waitForPlaybackFrom(clock, 0);
  });

  it('stops during a stall, and runs again when data arrives', async () => {
    const file = createWavFile(4);
    let sendRemainder;
    const sendFirstQuarter = (_, response) => {
      response.writeHead(200, {'content-length': file.length});
      response.write(file.subarray(0, file.length / 4));
      sendRemainder = () => response.end(file.subarray(file.length / 4));
    };
    const {clock, messageTypes} = await openSite(
      `${TRACK_LINK}<audio src="/slow.wav" autoplay></audio>`,
      {
        routes: {'/slow.wav': sendFirstQuarter},
      },
    );

    await waitForReportedStop(messageTypes);
    sendRemainder();

    await waitForPlaybackFrom(clock, 1000);
  });
});

it('pauses the media on command', async () => {
  const {page, bridge} = await openPlayingFilm();

  bridge.pauseMedia();

  await waitUntil(async () =>
    expect(await page.evaluate('film.paused')).toBe(true),
  );
});

it('leaves full screen on command', async () => {
  const {page, bridge} = await openSite(FILM);
  await page.evaluate('film.requestFullscreen()');
  await waitUntil(() =>
    expect(bridge.store.getState().isFullScreen).toBe(true),
  );

  bridge.exitFullScreen();

  await waitUntil(async () =>
    expect(await page.evaluate('document.fullscreenElement')).toBeNull(),
  );
});

describe('among several elements', () => {
  it.each([
    [
      'a background video',
      `${TRACK_LINK}<video id="other" src="/audio.m4a" width="900" muted loop></video>`,
    ],
    [
      'an advert of another duration',
      `${TRACK_LINK}<video id="other" src="/advert.wav" width="900"></video>`,
    ],
    [
      'a video that data-media does not name',
      '<link rel="haptic-track" href="/track.json" data-media="#film"><video id="other" src="/audio.m4a" width="900"></video>',
    ],
  ])('the track ignores %s', async (_, html) => {
    const {page, clock} = await openSite(html + FILM, {
      routes: {
        '/advert.wav': (_request, response) => response.end(createWavFile(8)),
      },
    });

    await page.evaluate('other.play()');
    await page.evaluate('film.currentTime = 16; film.play()');

    await waitForPlaybackFrom(clock, 16000);
  });

  it('each video plays the track of its own link', async () => {
    const {page, clock, waitForTrack} = await openSite(
      `<link rel="haptic-track" href="/track.json" data-media="#film">
       <link rel="haptic-track" href="/other.json" data-media="#other">
       ${FILM}<video id="other" src="/audio.m4a"></video>`,
      {routes: {'/other.json': createTrackText(7000)}},
    );

    await page.evaluate('other.play()');

    await waitForTrack(7000);
    await waitForPlaybackFrom(clock, 0);
  });

  it('setTrack can name an element outside the document', async () => {
    const {clock} = await openSite(`${FILM}<script>
      const media = new Audio('/audio.m4a');
      tunefelt.setTrack('/track.json', {media});
      media.play();
    </script>`);

    await waitForPlaybackFrom(clock, 0);
  });
});
