import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import type {FilePickers, PickedFile} from '@/platform/filePickers';
import {createOpenedFileSource} from './createOpenedFileSource';
import {deletePickerCopies} from './temporaryCopies';

/**
 * Offers every file type. The system derives a type from the extension, so a filter would hide
 * media with a wrong or missing extension, and caption formats that have no registered type.
 */
async function pickDocuments(options: {
  allowMultiSelection: boolean;
}): Promise<PickedFile[]> {
  try {
    const documents = await pick({mode: 'import', ...options});
    return documents.map(({uri, name, size}) => ({
      uri,
      name,
      sizeBytes: size,
      // Android returns the original's `content://` URI.
      isTemporaryCopy: Platform.OS === 'ios',
    }));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

async function pickVideos(): Promise<PickedFile[]> {
  const {assets = [], errorCode} = await launchImageLibrary({
    mediaType: 'video',
    selectionLimit: 0,
    // The default lets iOS transcode the video before it returns.
    assetRepresentationMode: 'current',
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  }
  return assets.flatMap(({uri, fileName = null, fileSize = null}) =>
    uri
      ? {uri, name: fileName, sizeBytes: fileSize, isTemporaryCopy: true}
      : [],
  );
}

export function createNativeFilePickers(): FilePickers {
  // A previous run can have ended before it moved its copies into app storage.
  const staleCopyDeletion = deletePickerCopies();

  return {
    pickFromPhotos: async () => {
      await staleCopyDeletion;
      return pickVideos();
    },
    pickFromFiles: async () => {
      await staleCopyDeletion;
      return pickDocuments({allowMultiSelection: true});
    },
    pickCaptionFile: async () => {
      await staleCopyDeletion;
      const [file = null] = await pickDocuments({allowMultiSelection: false});
      return file;
    },
    ...createOpenedFileSource(),
  };
}
