import path from 'node:path';
import {
  holdToUnlock,
  importAndOpen,
  seekToFraction,
  waitForMedia,
} from '../../scripts/browser/playerDriver';
import {
  getControl,
  getEngineCalls,
  pressControl,
} from '../../scripts/browser/previewDriver';
import {
  getLastClick,
  getMediaPositionMs,
  listEventsInMediaTime,
  startMediaLog,
  waitForMediaPosition,
} from './support/mediaLog';
import {setUpBrowser} from './support/setUpBrowser';

// Both fixtures last 8 s. Every 500 ms a kick drum sounds and a note starts;
// the notes rise twice through eight whole tones from 220 Hz.
const NOTE_DURATION_MS = 500;

const {openApp} = setUpBrowser();

function getNoteIndex(sharpness) {
  const pitchHz = 80 + ((sharpness - 0.2) / 0.8) * 920;
  return Math.round(6 * Math.log2(pitchHz / 220));
}

function getPlayedSharpness(events, positionMs) {
  const event = events.findLast(
    candidate =>
      candidate.layer === 'main' && candidate.positionMs <= positionMs,
  );
  return event.points.findLast(
    point => event.positionMs + point.offsetMs <= positionMs,
  ).sharpness;
}

function getMedian(values) {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}

async function openFixture(fileName) {
  const page = await openApp();
  await importAndOpen(
    page,
    path.join(__dirname, '../fixtures/media', fileName),
  );
  return page;
}

async function openSample() {
  const page = await openApp();
  await pressControl(page, 'Sample');
  await waitForMedia(page);
  return page;
}

describe.each(['song.mp3', 'video.mp4'])(
  '%s, paused and then played from 3.1 s to its end',
  fileName => {
    let pauseClick;
    let lastCallWhilePaused;
    let events;

    beforeAll(async () => {
      const page = await openFixture(fileName);
      await startMediaLog(page);
      await pressControl(page, 'Play');
      await page.waitForFunction(
        () => window.tunefeltPreview.getEngineCalls().length > 0,
      );
      await pressControl(page, 'Pause');
      pauseClick = await getLastClick(page);
      await seekToFraction(page, 3100 / 8000);
      lastCallWhilePaused = (await getEngineCalls(page)).at(-1);
      await pressControl(page, 'Play');
      await getControl(page, 'Play again').waitFor();
      events = await listEventsInMediaTime(page, pauseClick.endMs);
    });

    it('stops the engine within the task of the click on Pause', () => {
      expect(lastCallWhilePaused.method).toBe('stop');
      expect(lastCallWhilePaused.timeMs).toBeLessThanOrEqual(pauseClick.endMs);
    });

    it('resumes with the note at the position of the seek', () => {
      const [firstPoint] = events.find(event => event.layer === 'main').points;
      expect(getNoteIndex(firstPoint.sharpness)).toBe(6);
    });

    it('taps on the drum', () => {
      const tapErrorsMs = events
        .filter(event => event.type === 'transient')
        .map(({positionMs}) =>
          Math.abs(
            positionMs -
              NOTE_DURATION_MS * Math.round(positionMs / NOTE_DURATION_MS),
          ),
        );
      expect(tapErrorsMs.length).toBeGreaterThanOrEqual(5);
      expect(getMedian(tapErrorsMs)).toBeLessThan(30);
    });

    it('follows the melody', () => {
      const noteIndices = [5350, 6350, 7350].map(positionMs =>
        getNoteIndex(getPlayedSharpness(events, positionMs)),
      );
      expect(noteIndices).toEqual([2, 4, 6]);
    });
  },
);

it('seeks on a tap on the seek bar', async () => {
  const page = await openSample();
  await pressControl(page, 'Position', 'slider');
  await waitForMediaPosition(page, 1);
  const playedFraction = await page
    .locator('video')
    .evaluate(video => video.currentTime / video.duration);
  expect(playedFraction).toBeCloseTo(0.5);
});

// Jest does not apply a shared value to a text.
it('shows the level as a number on the meter', async () => {
  const page = await openSample();
  await pressControl(page, 'Play');
  const number = await page.waitForFunction(() =>
    Number(
      document
        .querySelector('[aria-label="Taps level"]')
        .textContent.replace('Taps', ''),
    ),
  );
  expect(await number.jsonValue()).toBeLessThanOrEqual(100);
});

it('skips back on a double tap on the left of a full-screen video', async () => {
  const page = await openFixture('video.mp4');
  await seekToFraction(page, 0.5);
  await waitForMediaPosition(page, 3000);
  await pressControl(page, 'Full screen');
  await getControl(page, 'Exit full screen').hover();
  await page.mouse.dblclick(40, 200);
  await page.waitForFunction(
    () => document.querySelector('video').currentTime < 1,
  );
  expect(await getMediaPositionMs(page)).toBe(0);
});

it('ignores touches until the lock is held', async () => {
  const page = await openSample();
  const {x, y} = await getControl(page, 'Play').boundingBox();
  await pressControl(page, 'Touch lock');
  await pressControl(page, 'Hold to unlock');
  await page.mouse.click(x + 30, y + 30);

  await holdToUnlock(page);
  expect(await getMediaPositionMs(page)).toBe(0);
});
