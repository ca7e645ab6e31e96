import {
  attachCaptionFile,
  loadCaptionFile,
} from '@/services/captions/captionFiles';
import {getItemFiles} from '@/services/library/itemFiles';
import {createFakeStorageServices} from '../../fakes/createFakeStorageServices';

const MEDIA_ID = 'song';
const OVERSIZED_CONTENT = '[00:01]La\n'.repeat(250_000);

async function createItemWithLyrics() {
  const platform = createFakeStorageServices();
  const {fileSystem, filePickers} = platform;
  const {directoryUri, captionUri} = getItemFiles(fileSystem, MEDIA_ID);
  const attachFile = description =>
    attachCaptionFile(
      fileSystem,
      MEDIA_ID,
      filePickers.createFile({name: 'lyrics.lrc', ...description}),
    );
  const loadText = async () =>
    (await loadCaptionFile(platform, MEDIA_ID))[0].text;
  await fileSystem.createDirectory(directoryUri);
  await attachFile({content: '[00:01]Old'});
  return {fileSystem, captionUri, attachFile, loadText};
}

it('finds no captions for an item without a caption file', async () => {
  expect(
    await loadCaptionFile(createFakeStorageServices(), MEDIA_ID),
  ).toBeNull();
});

it('replaces the previous caption file', async () => {
  const {attachFile, loadText} = await createItemWithLyrics();
  await attachFile({content: '[00:01]New'});
  expect(await loadText()).toBe('New');
});

it.each([
  ['without cues', {content: 'Plain text'}, 'noCues'],
  ['that is too large', {content: OVERSIZED_CONTENT}, 'tooLarge'],
  [
    'that is too large and states no size',
    {content: OVERSIZED_CONTENT, sizeBytes: null},
    'tooLarge',
  ],
])(
  'keeps only the previous captions after a file %s',
  async (_, file, reason) => {
    const {fileSystem, captionUri, attachFile, loadText} =
      await createItemWithLyrics();
    await expect(attachFile(file)).rejects.toMatchObject({reason});
    expect(await loadText()).toBe('Old');
    expect(fileSystem.listFileUris('')).toEqual([captionUri]);
  },
);

it('keeps the previous captions when the disk is full', async () => {
  const {fileSystem, attachFile, loadText} = await createItemWithLyrics();
  fileSystem.copyFile = () => Promise.reject(new Error('ENOSPC'));
  await expect(attachFile({content: '[00:01]New'})).rejects.toThrow('ENOSPC');
  expect(await loadText()).toBe('Old');
});

it("does not delete the user's original", async () => {
  const {fileSystem, attachFile} = await createItemWithLyrics();
  await attachFile({content: '[00:01]New', isTemporaryCopy: false});
  expect(fileSystem.listFileUris('content://')).toHaveLength(1);
});
