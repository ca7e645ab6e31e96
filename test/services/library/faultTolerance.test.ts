import fc from 'fast-check';
import {openStoredAnalysis} from '@/services/library/openStoredAnalysis';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {flushAsyncWork, launchLibrary} from '../../support/launchLibrary';
import {FAULT_KINDS, injectFault} from './injectFault';

const OPERATIONS = {
  'import by move': app => app.importFile({isTemporaryCopy: true}),
  'import by copy': app => app.importFile({isTemporaryCopy: false}),
  'import by conversion': app => app.importFile({content: 'FORM\0\0\0\0AIFF'}),
  'import of two files': app => app.importFiles({name: 'A'}, {name: 'B'}),
  rename: (app, mediaId) => {
    app.mediaLibrary.renameItem(mediaId, 'Renamed');
  },
  delete: (app, mediaId) => {
    app.mediaLibrary.deleteItem(mediaId);
  },
};

/** A phone with one finished item. `finishedIds` holds the items that must survive. */
async function createPhone() {
  const platform = createFakePlatform();
  platform.hapticEngine.setMedia({durationMs: 100, hasThumbnail: true});
  const mediaId = await (await launchLibrary(platform)).importFile();
  return {platform, finishedIds: new Set([mediaId]), deletedIds: new Set()};
}

/** Launches the app and runs each operation on the newest item. Returns whether the fault occurred. */
async function runWithFault(phone, {operationNames, fault}) {
  const platform = injectFault(phone.platform, fault);
  const app = await launchLibrary(platform);
  for (const operationName of operationNames) {
    if (platform.hasFaulted() && fault.kind.startsWith('exit')) {
      break;
    }
    const mediaId = app.listItems()[0]?.id;
    await OPERATIONS[operationName](app, mediaId);
    await flushAsyncWork();

    if (operationName === 'delete') {
      phone.finishedIds.delete(mediaId);
    }
    if (operationName === 'delete' && !platform.hasFaulted()) {
      phone.deletedIds.add(mediaId);
    }
    listReadyItems(app).forEach(item => phone.finishedIds.add(item.id));
  }
  return platform.hasFaulted();
}

function listReadyItems(app) {
  return app.listItems().filter(item => item.analysisState === 'ready');
}

async function expectConsistencyAfterRelaunch({
  platform,
  finishedIds,
  deletedIds,
}) {
  const {fileSystem} = platform;
  const app = await launchLibrary(platform);
  const readyIds = listReadyItems(app).map(item => item.id);

  expect(readyIds).toEqual(expect.arrayContaining([...finishedIds]));
  expect(app.library.getState().deletedIds).toEqual([]);
  for (const item of app.listItems()) {
    expect(deletedIds).not.toContain(item.id);
    expect(['ready', 'failed']).toContain(item.analysisState);
    expect(['Afterglow', 'A', 'B', 'Renamed']).toContain(item.title);
  }
  for (const item of listReadyItems(app)) {
    const mediaUri = `${fileSystem.storageUri}/${item.sourceUri}`;
    expect(await fileSystem.getFileSize(mediaUri)).toBeGreaterThan(0);
    expect(await openStoredAnalysis(fileSystem, item.id)).not.toBeNull();
  }
  for (const uri of fileSystem.listFileUris()) {
    const [directoryName, fileName] = uri.split('/').slice(-2);
    expect(readyIds).toContain(directoryName);
    expect(fileName).not.toMatch(/^partial/);
  }
}

describe.each(Object.keys(OPERATIONS))('%s', operationName => {
  it.each(FAULT_KINDS)('tolerates %s at every step', async kind => {
    let hasFaulted = true;
    for (let stepIndex = 0; hasFaulted; stepIndex++) {
      const phone = await createPhone();

      hasFaulted = await runWithFault(phone, {
        operationNames: [operationName],
        fault: {kind, stepIndex},
      });

      await expectConsistencyAfterRelaunch(phone);
    }
  });
});

it('tolerates a fault in each of several launches, during recovery too', async () => {
  const launchArbitrary = fc.record({
    operationNames: fc.array(fc.constantFrom(...Object.keys(OPERATIONS)), {
      maxLength: 3,
    }),
    fault: fc.record({
      kind: fc.constantFrom(...FAULT_KINDS),
      stepIndex: fc.nat(24),
    }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(launchArbitrary, {maxLength: 4}),
      async launches => {
        const phone = await createPhone();

        for (const launch of launches) {
          await runWithFault(phone, launch);
        }

        await expectConsistencyAfterRelaunch(phone);
      },
    ),
    {seed: 1, numRuns: 150},
  );
});
