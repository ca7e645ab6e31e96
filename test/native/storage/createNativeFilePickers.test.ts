import {readDir, stat, unlink} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {Linking, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {createNativeFilePickers} from '@/native/storage/createNativeFilePickers';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/var/app/Documents',
  TemporaryDirectoryPath: '/var/app/tmp',
  readDir: jest.fn(),
  stat: jest.fn().mockRejectedValue(new Error('File does not exist')),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const INBOX_FILE_PATH = '/var/app/Documents/Inbox/Song.mp3';

/** `paths` lists the existing entries. One without a file extension is a directory. */
async function launchPickers({
  operatingSystem = 'ios',
  initialUri = null,
  paths = [],
} = {}) {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  Linking.getInitialURL.mockResolvedValue(initialUri);
  readDir.mockImplementation(async directoryPath =>
    paths
      .filter(path => path.startsWith(directoryPath))
      .map(path => ({
        path,
        name: path.split('/').at(-1),
        isFile: () => /\.\w{3}$/.test(path),
      })),
  );
  const pickers = createNativeFilePickers();
  await jest.runAllTimersAsync();
  return pickers;
}

function collectOpenedFiles(pickers) {
  const files = [];
  pickers.subscribeToOpenedFiles(file => files.push(file));
  return files;
}

describe('the document picker', () => {
  it.each([
    ['ios', true],
    ['android', false],
  ])(
    'on %s gives isTemporaryCopy %s',
    async (operatingSystem, isTemporaryCopy) => {
      const pickers = await launchPickers({operatingSystem});
      pick.mockResolvedValue([{uri: 'picked', name: 'Song.mp3', size: 7}]);

      expect(await pickers.pickFromFiles()).toEqual([
        {uri: 'picked', name: 'Song.mp3', sizeBytes: 7, isTemporaryCopy},
      ]);
    },
  );

  it('gives an empty result when it is cancelled', async () => {
    const pickers = await launchPickers();
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickers.pickFromFiles()).toEqual([]);
  });
});

describe('the photo picker', () => {
  it('requests videos without transcoding', async () => {
    const pickers = await launchPickers();
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await pickers.pickFromPhotos();

    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
      mediaType: 'video',
      assetRepresentationMode: 'current',
    });
  });

  it('rejects when the library returns an error code', async () => {
    const pickers = await launchPickers();
    launchImageLibrary.mockResolvedValue({errorCode: 'others'});

    await expect(pickers.pickFromPhotos()).rejects.toThrow('others');
  });
});

describe('an opened file', () => {
  it.each([
    [
      'file:///private/var/app/Documents/Inbox/No%20%231.mp3',
      'No #1.mp3',
      true,
    ],
    ['file:///var/other-app/Documents/Inbox/Song.mp3', 'Song.mp3', false],
    [
      'content://storage/document/primary%3AMusic%2FSong.mp3',
      'Song.mp3',
      false,
    ],
    ['content://media/external/audio/media/42', null, false],
    ['content://provider/100%', null, false],
  ])(
    'at %s has the name %j and isTemporaryCopy %s',
    async (uri, name, isTemporaryCopy) => {
      const pickers = await launchPickers({initialUri: uri});

      expect(collectOpenedFiles(pickers)).toEqual([
        {uri, name, sizeBytes: null, isTemporaryCopy},
      ]);
    },
  );

  it("has the name and size that Android's media store reports", async () => {
    stat.mockResolvedValueOnce({
      originalFilepath: '/storage/emulated/0/Music/100% hit.mp3',
      size: 7,
    });

    const pickers = await launchPickers({initialUri: 'content://media/42'});

    expect(collectOpenedFiles(pickers)).toMatchObject([
      {name: '100% hit.mp3', sizeBytes: 7},
    ]);
  });

  it('is delivered only once', async () => {
    const pickers = await launchPickers({initialUri: 'content://media/42'});
    collectOpenedFiles(pickers);

    expect(collectOpenedFiles(pickers)).toEqual([]);
  });

  it('is delivered while the app is running', async () => {
    const files = collectOpenedFiles(await launchPickers());
    const [, emitUrlEvent] = Linking.addEventListener.mock.calls[0];

    await emitUrlEvent({url: 'content://media/42'});

    expect(files).toMatchObject([{uri: 'content://media/42'}]);
  });
});

describe('the clean-up at launch', () => {
  it.each([
    ['ios', '/var/app/tmp/IMG_1.MOV'],
    ['ios', '/var/app/tmp/app.tunefelt-Inbox'],
    ['ios', INBOX_FILE_PATH],
    ['android', '/var/app/tmp/rn_image_picker_lib_temp_1.mp4'],
  ])('on %s deletes only %s', async (operatingSystem, stalePath) => {
    await launchPickers({
      operatingSystem,
      paths: [stalePath, '/var/app/tmp/WebView'],
    });

    expect(unlink.mock.calls).toEqual([[stalePath]]);
  });

  it('keeps the file that launched the app', async () => {
    await launchPickers({
      initialUri: `file://${INBOX_FILE_PATH}`,
      paths: [INBOX_FILE_PATH],
    });

    expect(unlink).not.toHaveBeenCalled();
  });
});
