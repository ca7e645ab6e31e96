import {createFakePlatform} from '../../fakes/createFakePlatform';
import {
  flushAsyncWork,
  launchLibrary,
  listContainerFileNames,
} from '../../support/launchLibrary';

const AIFF_HEADER = 'FORM\0\0\0\0AIFF';
const ONE_HOUR_MS = 3_600_000;

let platform;
let app;

beforeEach(async () => {
  platform = createFakePlatform();
  app = await launchLibrary(platform);
});

async function importItem(description) {
  return app.findItem(await app.importFile(description));
}

describe('a successful import', () => {
  it('records the media with a relative path', async () => {
    platform.hapticEngine.setMedia({durationMs: 5000, hasThumbnail: true});

    const item = await importItem({name: 'Afterglow.mp3'});

    expect(item).toEqual({
      id: item.id,
      title: 'Afterglow',
      kind: 'audio',
      sourceUri: `media/${item.id}/source.mp3`,
      durationMs: 5000,
      importedAt: new Date().toISOString(),
      isSample: false,
      hasThumbnail: true,
      analysisState: 'ready',
      lastPositionMs: 0,
    });
  });

  it('leaves no temporary file', async () => {
    await app.importFile({isTemporaryCopy: true});

    expect(listContainerFileNames(platform)).toEqual([
      'analysis.tfha',
      'record.json',
      'source.mp3',
    ]);
  });

  it("keeps the user's original", async () => {
    await app.importFile({isTemporaryCopy: false});

    expect(platform.fileSystem.listFileUris('content://')).toHaveLength(1);
  });

  it('stores files with the same name separately', async () => {
    await app.importFiles({name: 'Song.mp3'}, {name: 'Song.mp3'});

    expect(
      listContainerFileNames(platform).filter(name => name === 'source.mp3'),
    ).toHaveLength(2);
  });

  it('prefers the title tag to the file name', async () => {
    platform.hapticEngine.setMedia({title: 'Afterglow'});

    expect((await importItem({name: 'track01.mp3'})).title).toBe('Afterglow');
  });

  it('keeps a title that the user typed before the tag was read', async () => {
    platform.hapticEngine.setMedia({title: 'Afterglow'});
    const file = platform.filePickers.createFile({name: 'track01.mp3'});
    const [mediaId] = app.mediaLibrary.importFiles([file]);

    app.mediaLibrary.renameItem(mediaId, 'First dance');
    await flushAsyncWork();

    expect(app.findItem(mediaId).title).toBe('First dance');
  });

  it.each([
    ['audio', 4000],
    ['video', 9000],
  ])(
    'gives %s with 4 s of sound in a 9 s container %i ms',
    async (kind, expected) => {
      platform.hapticEngine.setMedia({
        kind,
        durationMs: 9000,
        decodedDurationMs: 4000,
      });

      expect((await importItem()).durationMs).toBe(expected);
    },
  );
});

describe('the extension of the stored copy', () => {
  it.each([
    ['corrects a wrong one', {name: 'Song.m4a'}, 'mp3'],
    ['supplies a missing one', {name: 'Song'}, 'mp3'],
    [
      'follows the name for unknown content',
      {name: 'Clip.TS', content: 'G'},
      'ts',
    ],
    ['is wav for an AIFF', {name: 'Take.aif', content: AIFF_HEADER}, 'wav'],
  ])('%s', async (_, description, expected) => {
    const item = await importItem(description);

    expect(item.sourceUri).toBe(`media/${item.id}/source.${expected}`);
  });
});

describe('a failed import', () => {
  it.each([
    ['protected', {probeFailure: 'protected'}, {}],
    ['noAudio', {probeFailure: 'noAudio'}, {}],
    ['unsupported', {analysisFailure: 'unsupported'}, {}],
    ['unsupported', {conversionFailure: 'unsupported'}, {content: AIFF_HEADER}],
    ['tooLong', {durationMs: ONE_HOUR_MS + 1000}, {}],
    ['tooLong', {durationMs: 0, analysisFailure: 'tooLong'}, {}],
    ['storage', {analysisFailure: 'storage'}, {}],
  ])(
    'keeps the reason %s and no files after %j',
    async (reason, media, file) => {
      platform.hapticEngine.setMedia({hasThumbnail: true, ...media});

      expect(await importItem(file)).toMatchObject({
        analysisState: 'failed',
        failureReason: reason,
        hasThumbnail: false,
      });
      expect(listContainerFileNames(platform)).toEqual([]);
    },
  );

  it.each([
    ['copyFile', 'storage'],
    ['readBytes', 'unsupported'],
  ])('reports an error of %s as %s', async (methodName, reason) => {
    jest
      .spyOn(platform.fileSystem, methodName)
      .mockRejectedValue(new Error('EIO'));

    const item = await importItem({isTemporaryCopy: false});

    expect(item.failureReason).toBe(reason);
  });
});

describe('the checks before copying', () => {
  it.each([
    [false, 1100, undefined],
    [false, 1099, 'storage'],
    [true, 100, undefined],
    [true, 99, 'storage'],
  ])(
    'with 1000 bytes, isTemporaryCopy %s and %i free, give the failure %s',
    async (isTemporaryCopy, freeBytes, expected) => {
      platform.fileSystem.freeBytes = freeBytes;

      const item = await importItem({sizeBytes: 1000, isTemporaryCopy});

      expect(item.failureReason).toBe(expected);
    },
  );

  it('measure a file whose size the picker omits', async () => {
    platform.fileSystem.freeBytes = 1;

    expect((await importItem({sizeBytes: null})).failureReason).toBe('storage');
  });

  it('prevent the copy of a file that is too long', async () => {
    const copyFile = jest.spyOn(platform.fileSystem, 'copyFile');
    platform.hapticEngine.setMedia({durationMs: 2 * ONE_HOUR_MS});

    await app.importFile({isTemporaryCopy: false});

    expect(copyFile).not.toHaveBeenCalled();
  });

  it('accept 60 minutes plus encoder padding', async () => {
    platform.hapticEngine.setMedia({
      durationMs: ONE_HOUR_MS + 48,
      decodedDurationMs: 1000,
    });

    expect((await importItem()).analysisState).toBe('ready');
  });
});
