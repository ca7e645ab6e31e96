import {getRow, swipeRow} from '../../../scripts/browser/libraryDriver';
import {getControl, pressControl} from '../../../scripts/browser/previewDriver';
import {setUpBrowser} from '../support/setUpBrowser';

const {openApp} = setUpBrowser();

const STORED_LIBRARY = {
  version: 1,
  state: {
    items: Array.from({length: 1000}, (_, index) => ({
      id: `item-${index}`,
      title: `Song ${index}`,
      kind: 'audio',
      sourceUri: `media/item-${index}/source.mp3`,
      durationMs: 180_000,
      importedAt: '2027-01-01T00:00:00.000Z',
      isSample: false,
      hasThumbnail: false,
      analysisState: 'ready',
      lastPositionMs: 0,
    })),
    deletedIds: [],
    samplePreferences: {lastPositionMs: 0},
    sortOrder: 'recent',
  },
};

/** Opens a Library with "Song 0" to "Song 999". The items have no files. */
function openLargeLibrary() {
  const {origin} = new URL(process.env.PREVIEW_URL);
  const localStorage = [
    {name: 'library', value: JSON.stringify(STORED_LIBRARY)},
  ];
  return openApp({
    storageState: {cookies: [], origins: [{origin, localStorage}]},
  });
}

async function scrollToSong75(page) {
  await getRow(page, 'Song 0').hover();
  await page.mouse.wheel(0, 6000);
  await getRow(page, 'Song 75').hover();
}

it('keeps its scroll offset while Player is open', async () => {
  const page = await openLargeLibrary();
  await scrollToSong75(page);
  const optionsButton = getControl(page, 'Options for Song 75');
  const expectedBox = await optionsButton.boundingBox();

  await getRow(page, 'Song 75').click();
  await pressControl(page, 'Back');

  expect(await optionsButton.boundingBox()).toEqual(expectedBox);
});

it('shows search results from the first, after scrolling', async () => {
  const page = await openLargeLibrary();
  await scrollToSong75(page);

  await pressControl(page, 'Search');
  await getControl(page, 'Search your imports', 'textbox').pressSequentially(
    'song 9',
  );
  await getRow(page, 'Song 39').waitFor();

  expect((await getRow(page, 'Song 9').boundingBox()).y).toBeGreaterThan(0);
});

it('deletes a row with a swipe', async () => {
  const page = await openLargeLibrary();

  await swipeRow(page, 'Song 0');
  await pressControl(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await page.getByRole('dialog').waitFor({state: 'detached'});

  expect(await getRow(page, 'Song 0').count()).toBe(0);
  expect(await getRow(page, 'Song 1').count()).toBe(1);
});
