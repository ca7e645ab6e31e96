// test/fixtures/version-1 holds what release 1.0 stored. Never edit it: every release must open it.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {loadCaptionFile} from '@/services/captions/captionFiles';
import {PERSISTED_STORE_NAMES} from '@/store/createAppStores';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {launchLibrary} from '../support/launchLibrary';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version-1');
const MEDIA_ID = '6f1c2a4e-8b3d-4c5f-9a7e-0d2b4f6a8c1e';

let platform;

function readFixture(relativePath) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, relativePath));
}

function readStoredState(storeName) {
  return JSON.parse(readFixture(`stores/${storeName}.json`)).state;
}

beforeEach(() => {
  platform = createFakePlatform();
  const {keyValueStorage, fileSystem} = platform;
  for (const storeName of PERSISTED_STORE_NAMES) {
    const storedText = readFixture(`stores/${storeName}.json`).toString();
    keyValueStorage.values.set(storeName, storedText);
  }
  for (const fileName of readdirSync(
    `${FIXTURE_DIRECTORY}/media/${MEDIA_ID}`,
  )) {
    const relativePath = `media/${MEDIA_ID}/${fileName}`;
    fileSystem.writeBytes(
      `${fileSystem.storageUri}/${relativePath}`,
      readFixture(relativePath),
    );
  }
});

it.each(PERSISTED_STORE_NAMES)(
  'opens every value of the %s store',
  async storeName => {
    const app = await launchLibrary(platform);

    expect(app[storeName].getState()).toMatchObject(readStoredState(storeName));
  },
);

it('restores an item from its record backup', async () => {
  platform.keyValueStorage.values.delete('library');

  const app = await launchLibrary(platform);

  expect(app.findItem(MEDIA_ID)).toMatchObject({
    title: 'Afterglow 🌅',
    voiceBass: 30,
    lastPositionMs: 2500,
  });
});

it('opens the analysis file', async () => {
  const app = await launchLibrary(platform);

  const {analysis} = await app.mediaLibrary.openAnalysis(MEDIA_ID);
  const frames = await analysis.readFrames(150, 1);

  expect(analysis.durationMs).toBe(8000);
  expect(frames.mainIntensity[0]).toBeCloseTo(0.61);
  expect(frames.bassIntensity[0]).toBeCloseTo(0.8);
  expect(frames.taps).toMatchObject([{timeMs: 1500, strength: 1}]);
});

it('opens the caption file', async () => {
  expect(await loadCaptionFile(platform, MEDIA_ID)).toEqual([
    {startMs: 1000, endMs: 3500, text: 'The melody rises'},
  ]);
});
