import {stat, type StatResultT} from '@dr.pogodin/react-native-fs';
import {Linking, Platform} from 'react-native';
import type {FilePickers, PickedFile} from '@/platform/filePickers';
import {createEmitter} from '@/utils/createEmitter';
import {deleteOpenedFileCopies, isOpenedFileCopy} from './temporaryCopies';

const OPENED_FILE_URI_PATTERN = /^(file|content):\/\//;

// iOS copies a file before it launches the app, and can deliver the file's URI after the launch.
const STALE_COPY_DELAY_MS = 10_000;

/** A `content://` URI ends in either an encoded path or an opaque ID, which is not a name. */
function getFileName(uri: string): string | null {
  try {
    return /[^/:]+\.\w+$/.exec(decodeURIComponent(uri))?.[0] ?? null;
  } catch {
    return null;
  }
}

/** Resolves with null unless the URI's provider has a file path, as Android's media store does. */
async function statContent(uri: string): Promise<StatResultT | null> {
  return uri.startsWith('content://') ? stat(uri).catch(() => null) : null;
}

async function describeOpenedFile(uri: string): Promise<PickedFile> {
  const content = await statContent(uri);
  return {
    uri,
    name:
      getFileName(uri) ?? content?.originalFilepath.split('/').pop() ?? null,
    sizeBytes: content?.size ?? null,
    isTemporaryCopy: isOpenedFileCopy(uri),
  };
}

/** Receives files from other apps, and holds them until there is a subscriber. */
export function createOpenedFileSource(): Pick<
  FilePickers,
  'subscribeToOpenedFiles'
> {
  const emitter = createEmitter<PickedFile>();
  const undeliveredFiles: PickedFile[] = [];
  let hasReceivedFile = false;

  function deliverFiles(): void {
    if (emitter.getListenerCount() > 0) {
      undeliveredFiles.splice(0).forEach(emitter.emit);
    }
  }

  async function receiveUri(uri: string | null | undefined): Promise<void> {
    if (!uri || !OPENED_FILE_URI_PATTERN.test(uri)) {
      return;
    }
    hasReceivedFile = true;
    undeliveredFiles.push(await describeOpenedFile(uri));
    deliverFiles();
  }

  Linking.addEventListener('url', event => receiveUri(event.url));
  Linking.getInitialURL().then(receiveUri);
  if (Platform.OS === 'ios') {
    setTimeout(
      () => deleteOpenedFileCopies(() => hasReceivedFile),
      STALE_COPY_DELAY_MS,
    );
  }

  return {
    subscribeToOpenedFiles: listener => {
      const unsubscribe = emitter.subscribe(listener);
      deliverFiles();
      return unsubscribe;
    },
  };
}
