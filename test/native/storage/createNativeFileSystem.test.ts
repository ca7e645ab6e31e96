import * as nativeFs from '@dr.pogodin/react-native-fs';
import {createNativeFileSystem} from '@/native/storage/createNativeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My Device/Documents',
  copyFile: jest.fn(),
  exists: jest.fn(async () => false),
  mkdir: jest.fn(),
  read: jest.fn(async () => 'AP8='),
}));

const fileSystem = createNativeFileSystem();

it('encodes the storage path as a URI', () => {
  expect(fileSystem.storageUri).toBe('file:///My%20Device/Documents');
});

it.each([
  ['file:///tmp/100%25%20%231%F0%9F%8E%89.mp3', '/tmp/100% #1🎉.mp3'],
  ['content://media/document/audio%3A7', 'content://media/document/audio%3A7'],
])('passes %s to the library as %s', async (uri, expectedPath) => {
  await fileSystem.copyFile(uri, `${fileSystem.storageUri}/copy`);

  expect(nativeFs.copyFile).toHaveBeenLastCalledWith(
    expectedPath,
    '/My Device/Documents/copy',
  );
});

it('reads a byte range', async () => {
  const bytes = await fileSystem.readBytes('file:///analysis', 272, 2);

  expect(nativeFs.read).toHaveBeenCalledWith('/analysis', 2, 272, 'base64');
  expect([...bytes]).toEqual([0, 255]);
});

it('excludes a new directory from backup', async () => {
  await fileSystem.createDirectory('file:///media');

  expect(nativeFs.mkdir).toHaveBeenCalledWith('/media', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it.each([
  ['listDirectory', []],
  ['getFileSize', null],
  ['deleteEntry', undefined],
])('%s accepts a missing entry', async (methodName, expected) => {
  expect(await fileSystem[methodName]('file:///missing')).toEqual(expected);
});
