import {useEffect, useEffectEvent} from 'react';
import type {FilePickers, PickedFile} from '@/platform/filePickers';
import {usePlatform} from '@/platform/PlatformContext';
import {deleteTemporaryCopy} from '@/services/library/deleteFiles';
import {showErrorMessage} from '@/services/userMessages';
import type {PickerSource} from '@/types/media';

async function pickFiles(
  filePickers: FilePickers,
  source: PickerSource,
): Promise<PickedFile[]> {
  try {
    return await (source === 'photos'
      ? filePickers.pickFromPhotos()
      : filePickers.pickFromFiles());
  } catch {
    showErrorMessage(
      "Tunefelt couldn't get that file.",
      'Check that it is downloaded and that your phone has free space.',
    );
    return [];
  }
}

/**
 * Opens a picker on mount. `onPicked` receives an empty list when the picker is cancelled or fails.
 * Files that arrive after unmounting are discarded.
 */
export function useFilePicker(
  source: PickerSource,
  onPicked: (files: PickedFile[]) => void,
): void {
  const {filePickers, fileSystem} = usePlatform();
  const deliverFiles = useEffectEvent(onPicked);

  useEffect(() => {
    let isMounted = true;
    pickFiles(filePickers, source).then(files => {
      if (isMounted) {
        deliverFiles(files);
      } else {
        files.forEach(file => deleteTemporaryCopy(fileSystem, file));
      }
    });
    return () => {
      isMounted = false;
    };
  }, [filePickers, fileSystem, source]);
}
