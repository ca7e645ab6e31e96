import {
  DocumentDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  type ReadDirResItemT,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

const ANDROID_PHOTO_COPY_PREFIX = 'rn_image_picker_lib_temp_';

// iOS copies a file that another app opens with Tunefelt into this directory.
const INBOX_PATH = `${DocumentDirectoryPath}/Inbox`;

function isPickerCopy(entry: ReadDirResItemT): boolean {
  // On iOS the photo picker writes into the temporary directory itself, and the document picker
  // into its subdirectory `<bundle ID>-Inbox`.
  return Platform.OS === 'ios'
    ? entry.isFile() || entry.name.endsWith('-Inbox')
    : entry.name.startsWith(ANDROID_PHOTO_COPY_PREFIX);
}

async function deleteEntries(
  directoryPath: string,
  shouldDelete: (entry: ReadDirResItemT) => boolean,
): Promise<void> {
  try {
    const entries = await readDir(directoryPath);
    await Promise.all(
      entries.filter(shouldDelete).map(entry => unlink(entry.path)),
    );
  } catch {
    // The directory does not exist yet, or an entry is in use and waits for the next launch.
  }
}

export function deletePickerCopies(): Promise<void> {
  return deleteEntries(TemporaryDirectoryPath, isPickerCopy);
}

/** Any other opened file belongs to the app that sent it, and must not be moved or deleted. */
export function isOpenedFileCopy(uri: string): boolean {
  // `includes`, because iOS reports the container under both /var and /private/var.
  return Platform.OS === 'ios' && uri.includes(`${encodeURI(INBOX_PATH)}/`);
}

/** Deletes the copies that iOS made of opened files, unless `isInUse` is true once they are listed. */
export function deleteOpenedFileCopies(isInUse: () => boolean): Promise<void> {
  return deleteEntries(INBOX_PATH, () => !isInUse());
}
