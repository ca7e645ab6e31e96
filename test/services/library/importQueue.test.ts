import {createFakePlatform} from '../../fakes/createFakePlatform';
import {
  flushAsyncWork,
  launchLibrary,
  listContainerFileNames,
} from '../../support/launchLibrary';

let platform;
let analyses;
let app;

beforeEach(async () => {
  platform = createFakePlatform();
  platform.hapticEngine.holdAnalyses();
  analyses = platform.hapticEngine.heldAnalyses;
  app = await launchLibrary(platform);
});

function importTwoFiles() {
  return app.importFiles({name: 'First.mp3'}, {name: 'Second.mp3'});
}

function listStates() {
  return app.listItems().map(item => item.analysisState);
}

async function failAnalysis(reason) {
  analyses[0].fail(reason);
  await flushAsyncWork();
}

/** Imports 100 bytes, of which the copy writes half and then waits for `finishCopy`. */
async function startSlowCopy() {
  let finishCopy;
  platform.fileSystem.copyFile = (_sourceUri, destinationUri) => {
    platform.fileSystem.writeBytes(destinationUri, new Uint8Array(50));
    return new Promise(resolve => (finishCopy = resolve));
  };
  const mediaId = await app.importFile({
    sizeBytes: 100,
    isTemporaryCopy: false,
  });
  await jest.advanceTimersByTimeAsync(250);
  return {mediaId, finishCopy};
}

describe('several files', () => {
  it('are analysed one at a time', async () => {
    await importTwoFiles();

    expect(listStates()).toEqual(['analysing', 'pending']);
  });

  it('are all stored before the first analysis ends', async () => {
    const [, secondId] = await importTwoFiles();

    expect(app.findItem(secondId).sourceUri).toMatch(/source\.mp3$/);
  });

  it('continue after a failure', async () => {
    await importTwoFiles();

    await failAnalysis('protected');

    expect(listStates()).toEqual(['failed', 'analysing']);
  });
});

describe('progress', () => {
  it('never decreases', async () => {
    const mediaId = await app.importFile();

    analyses[0].reportProgress(62);
    analyses[0].reportProgress(40);

    expect(app.getProgress(mediaId)).toEqual({phase: 'analysing', percent: 62});
  });

  it('publishes only the first and last steps of a burst', async () => {
    const mediaId = await app.importFile();
    const percents = [];
    app.imports.subscribe(() =>
      percents.push(app.getProgress(mediaId).percent),
    );

    [1, 2, 3, 4].forEach(percent => analyses[0].reportProgress(percent));
    await jest.advanceTimersByTimeAsync(1000);

    expect(percents).toEqual([1, 4]);
  });

  it('follows the bytes of a slow copy', async () => {
    const {mediaId} = await startSlowCopy();

    expect(app.getProgress(mediaId)).toEqual({phase: 'copying', percent: 15});
  });

  it('continues from a slow copy into the analysis', async () => {
    const {mediaId, finishCopy} = await startSlowCopy();
    finishCopy();
    await flushAsyncWork();

    analyses[0].reportProgress(20);

    expect(app.getProgress(mediaId).percent).toBe(15 + 0.2 * 85);
  });

  it('ignores an event that arrives after the result', async () => {
    const mediaId = await app.importFile();
    const [analysis] = analyses;
    analysis.fail('unsupported');
    await flushAsyncWork();

    analysis.reportProgress(50);

    expect(app.getProgress(mediaId)).toBeUndefined();
  });
});

describe('cancellation', () => {
  it('stops a running analysis and leaves nothing', async () => {
    await app.mediaLibrary.deleteItem(await app.importFile());

    expect(analyses).toEqual([]);
    expect(app.library.getState()).toMatchObject({items: [], deletedIds: []});
    expect(listContainerFileNames(platform)).toEqual([]);
  });

  it('deletes a queued item without waiting for the running analysis', async () => {
    const [, secondId] = await importTwoFiles();

    await app.mediaLibrary.deleteItem(secondId);

    expect(listStates()).toEqual(['analysing']);
    expect(listContainerFileNames(platform)).toEqual([
      'record.json',
      'source.mp3',
    ]);
  });

  it("deletes the picker's copy of a file that is not stored yet", async () => {
    const file = platform.filePickers.createFile({name: 'Song.mp3'});

    await app.mediaLibrary.deleteItem(app.mediaLibrary.importFiles([file])[0]);

    expect(listContainerFileNames(platform)).toEqual([]);
  });

  it('removes the record during a copy, and the files after it', async () => {
    const {mediaId, finishCopy} = await startSlowCopy();

    const deletion = app.mediaLibrary.deleteItem(mediaId);
    expect(app.listItems()).toEqual([]);

    finishCopy();
    await deletion;
    expect(listContainerFileNames(platform)).toEqual([]);
  });
});

describe('an interrupted analysis', () => {
  it('restarts only once the app is in the foreground', async () => {
    await app.importFile();
    platform.appState.setState({isForeground: false});
    await failAnalysis('interrupted');
    expect(analyses).toHaveLength(0);

    platform.appState.setState({isForeground: true});
    await flushAsyncWork();

    expect(analyses).toHaveLength(1);
  });

  it('restarts however often the user leaves the app', async () => {
    await app.importFile();

    for (let count = 0; count < 5; count++) {
      platform.appState.setState({isForeground: false});
      platform.appState.setState({isForeground: true});
      await failAnalysis('interrupted');
    }

    expect(listStates()).toEqual(['analysing']);
  });

  it('fails after three interruptions in the foreground', async () => {
    await app.importFile();

    for (let count = 0; count < 3; count++) {
      await failAnalysis('interrupted');
    }

    expect(listStates()).toEqual(['failed']);
  });
});
