import {readFileSync} from 'node:fs';
import path from 'node:path';
import {getRow} from '../../../scripts/browser/libraryDriver';
import {
  getControl,
  pickFiles,
  pressControl,
} from '../../../scripts/browser/previewDriver';
import {setUpBrowser} from '../support/setUpBrowser';

const {openApp} = setUpBrowser();

function getFixturePath(fileName) {
  return path.join(__dirname, '../../fixtures/media', fileName);
}

function createSongNamed(name) {
  return {name, mimeType: '', buffer: readFileSync(getFixturePath('song.mp3'))};
}

/** Records each value that the progress bar shows, however briefly. */
function recordProgressValues(page) {
  return page.evaluateHandle(() => {
    const values = [];
    new window.MutationObserver(() => {
      const bar = window.document.querySelector(
        '[aria-label="Import progress"]',
      );
      if (bar) {
        values.push(Number(bar.ariaValueNow));
      }
    }).observe(window.document.body, {subtree: true, attributes: true});
    return values;
  });
}

async function playUntilFirstEvents(page) {
  await pressControl(page, 'Play');
  const call = await page.waitForFunction(() =>
    window.tunefeltPreview
      .getEngineCalls()
      .find(({method}) => method === 'play'),
  );
  return (await call.jsonValue()).events;
}

it.each([
  ['song.mp3', 'From Files'],
  ['video.mp4', 'From Photos'],
])(
  'imports %s with "%s" to 100%% and plays it',
  async (fileName, buttonName) => {
    const page = await openApp();
    const progressValues = await recordProgressValues(page);

    await pickFiles(page, buttonName, getFixturePath(fileName));

    expect(await playUntilFirstEvents(page)).not.toEqual([]);
    expect((await progressValues.jsonValue()).at(-1)).toBe(100);
  },
);

it('plays an import after a reload', async () => {
  const page = await openApp();
  await pickFiles(page, 'From Files', getFixturePath('video.mp4'));
  await getControl(page, 'Play').waitFor();

  await page.reload();
  await getRow(page, 'video', 'Ready').click();

  expect(await playUntilFirstEvents(page)).not.toEqual([]);
});

it('imports several files with unusual names', async () => {
  const titlesByFileName = {
    '100% #1 hit?.MP3': '100% #1 hit?',
    'أغنية 🎶.mp3': 'أغنية 🎶',
    [`${'a'.repeat(300)}.mp3`]: 'a'.repeat(120),
    '<b>Wrong extension.mov': '<b>Wrong extension',
    'No extension': 'No extension',
  };
  const page = await openApp();

  await pickFiles(
    page,
    'From Files',
    Object.keys(titlesByFileName).map(createSongNamed),
  );
  await getRow(page, 'No extension', 'Ready').waitFor();

  const labels = await getRow(page, '.*', 'Ready').evaluateAll(rows =>
    rows.map(row => row.ariaLabel),
  );
  expect(labels).toEqual(
    Object.values(titlesByFileName).map(
      title => `${title}, Audio, 0:08, Ready`,
    ),
  );
});
