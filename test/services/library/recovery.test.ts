import {getItemFiles} from '@/services/library/itemFiles';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {flushAsyncWork, launchLibrary} from '../../support/launchLibrary';

let platform;
let fileSystem;
let app;

beforeEach(async () => {
  platform = createFakePlatform();
  fileSystem = platform.fileSystem;
  app = await launchLibrary(platform);
});

async function relaunchApp() {
  app = await launchLibrary(platform);
}

async function getAnalysisStatus(mediaId) {
  return (await app.mediaLibrary.openAnalysis(mediaId)).status;
}

describe('an import that the previous run did not finish', () => {
  it('restarts its analysis', async () => {
    platform.hapticEngine.holdAnalyses();
    const mediaId = await app.importFile();
    platform.hapticEngine.holdAnalyses(false);

    await relaunchApp();

    expect(app.findItem(mediaId).analysisState).toBe('ready');
  });

  it('is removed and reported when its copy is incomplete', async () => {
    fileSystem.copyFile = () => new Promise(() => {});
    await app.importFile({name: 'Concert.mp4', isTemporaryCopy: false});

    await relaunchApp();

    expect(app.listItems()).toEqual([]);
    expect(await app.libraryRecovery).toMatchObject({
      abandonedItems: [{title: 'Concert'}],
    });
  });
});

it('opens an item after the app container has moved', async () => {
  const mediaId = await app.importFile();
  const previousStorageUri = fileSystem.storageUri;
  for (const uri of fileSystem.listFileUris()) {
    const bytes = await fileSystem.readBytes(uri, 0, Infinity);
    fileSystem.writeBytes(
      uri.replace(previousStorageUri, 'file:///moved'),
      bytes,
    );
  }
  await fileSystem.deleteEntry(previousStorageUri);
  fileSystem.storageUri = 'file:///moved';

  await relaunchApp();

  expect(await getAnalysisStatus(mediaId)).toBe('ready');
});

it('keeps the record of an item whose media is missing', async () => {
  const mediaId = await app.importFile();
  await fileSystem.deleteEntry(getItemFiles(fileSystem, mediaId).directoryUri);

  await relaunchApp();

  expect(app.listItems()).toHaveLength(1);
  expect(await getAnalysisStatus(mediaId)).toBe('mediaMissing');
});

describe('an analysis file', () => {
  let mediaId;
  let analysisUri;

  beforeEach(async () => {
    mediaId = await app.importFile();
    analysisUri = getItemFiles(fileSystem, mediaId).analysisUri;
  });

  it('is reused when it is valid', async () => {
    await app.mediaLibrary.openAnalysis(mediaId);

    expect(platform.hapticEngine.analysedUris).toHaveLength(1);
  });

  it.each([
    ['truncated', bytes => bytes.slice(0, -1)],
    ['empty', () => []],
    ['of another version', bytes => bytes.with(4, 0)],
  ])('is rebuilt when it is %s', async (_, damageBytes) => {
    const bytes = await fileSystem.readBytes(analysisUri, 0, Infinity);
    fileSystem.writeBytes(analysisUri, damageBytes(bytes));

    expect(await getAnalysisStatus(mediaId)).toBe('ready');
  });

  it('is rebuilt once for concurrent requests', async () => {
    await fileSystem.deleteEntry(analysisUri);
    platform.hapticEngine.holdAnalyses();

    app.mediaLibrary.openAnalysis(mediaId);
    app.mediaLibrary.openAnalysis(mediaId);
    await flushAsyncWork();

    expect(platform.hapticEngine.heldAnalyses).toHaveLength(1);
  });

  it('can be rebuilt after a failed attempt, which keeps the media', async () => {
    await fileSystem.deleteEntry(analysisUri);
    platform.hapticEngine.setMedia({analysisFailure: 'storage'});
    expect(await getAnalysisStatus(mediaId)).toBe('failed');

    platform.hapticEngine.setMedia({analysisFailure: undefined});
    await relaunchApp();

    expect(await getAnalysisStatus(mediaId)).toBe('ready');
  });
});

describe('after the library store is damaged', () => {
  let item;

  beforeEach(async () => {
    platform.hapticEngine.setMedia({kind: 'video', hasThumbnail: true});
    const mediaId = await app.importFile();
    await app.mediaLibrary.renameItem(mediaId, 'First dance');
    app.mediaLibrary.updatePreferences(mediaId, {voiceBass: 20});
    await flushAsyncWork();
    fileSystem.writeBytes(getItemFiles(fileSystem, mediaId).captionUri, [1]);
    item = app.findItem(mediaId);
    platform.keyValueStorage.values.set('library', '{"state":{"ite');
  });

  it('restores each item from its directory', async () => {
    await relaunchApp();

    expect(app.listItems()).toEqual([item]);
  });

  it('deletes no file on that launch or on later ones', async () => {
    const expectedUris = fileSystem.listFileUris();

    for (let launchCount = 0; launchCount < 3; launchCount++) {
      await relaunchApp();
    }

    expect(fileSystem.listFileUris()).toEqual(expectedUris);
  });

  it('restores an item whose record backup is damaged too', async () => {
    fileSystem.writeBytes(
      getItemFiles(fileSystem, item.id).recordBackupUri,
      [],
    );

    await relaunchApp();

    expect(app.findItem(item.id)).toMatchObject({
      title: 'Restored file',
      sourceUri: item.sourceUri,
    });
  });

  it('restores an item whose container can no longer be read', async () => {
    platform.hapticEngine.setMedia({probeFailure: 'unsupported'});

    await relaunchApp();

    expect(await getAnalysisStatus(item.id)).toBe('ready');
  });
});
