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
  getLastClickTimeMs,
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
  await startMediaLog(page);
  return page;
}

describe.each(['song.mp3', 'video.mp4'])('%s', fileName => {
  it('taps on the drum and follows the melody', async () => {
    const page = await openFixture(fileName);
    await pressControl(page, 'Play');
    await waitForMediaPosition(page, 4000);

    const events = await listEventsInMediaTime(page);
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
    const noteIndices = [1250, 2250, 3750].map(positionMs =>
      getNoteIndex(getPlayedSharpness(events, positionMs)),
    );
    expect(noteIndices).toEqual([2, 4, 7]);
  });

  it('stops the engine within 50 ms of Pause', async () => {
    const page = await openFixture(fileName);
    await pressControl(page, 'Play');
    await waitForMediaPosition(page, 300);
    await pressControl(page, 'Pause');
    await page.waitForTimeout(300);

    const lastCall = (await getEngineCalls(page)).at(-1);
    const delayMs = lastCall.timeMs - (await getLastClickTimeMs(page));
    expect(lastCall.method).toBe('stop');
    expect(delayMs).toBeLessThan(50);
  });

  it('resumes with the note at the position of a seek', async () => {
    const page = await openFixture(fileName);
    await seekToFraction(page, 3150 / 8000);
    await pressControl(page, 'Play');
    await waitForMediaPosition(page, 3400);

    const events = await listEventsInMediaTime(page);
    const [firstPoint] = events.find(event => event.layer === 'main').points;
    expect(getNoteIndex(firstPoint.sharpness)).toBe(6);
  });
});

it('seeks on a tap on the seek bar', async () => {
  const page = await openFixture('song.mp3');
  await pressControl(page, 'Position', 'slider');
  await waitForMediaPosition(page, 1);
  expect(await getMediaPositionMs(page)).toBeCloseTo(4000, -2);
});

it('skips back on a double tap on the left of a full-screen video', async () => {
  const page = await openFixture('video.mp4');
  await seekToFraction(page, 0.5);
  await pressControl(page, 'Full screen');
  await getControl(page, 'Exit full screen').hover();
  await page.mouse.dblclick(40, 200);
  await page.getByText('10 s').waitFor();
  expect(await getMediaPositionMs(page)).toBe(0);
});

it('ignores touches until the lock is held', async () => {
  const page = await openApp();
  await pressControl(page, 'Sample');
  await waitForMedia(page);
  const {x, y} = await getControl(page, 'Play').boundingBox();
  await pressControl(page, 'Touch lock');
  await pressControl(page, 'Hold to unlock');
  await page.mouse.click(x + 30, y + 30);

  await holdToUnlock(page);
  expect(await getMediaPositionMs(page)).toBe(0);
});
