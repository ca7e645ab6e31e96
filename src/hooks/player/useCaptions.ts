import {useEffect, useState} from 'react';
import type {Cue} from '@/formats/captions';
import {useMediaLibrary} from '@/hooks/library/useMediaLibrary';
import {usePlatform} from '@/platform/PlatformContext';
import type {EmbeddedTextTrack} from '@/platform/videoView';
import {
  attachCaptionFile,
  deleteCaptionFile,
  loadCaptionFile,
} from '@/services/captions/captionFiles';
import {
  findSelectedOption,
  listCaptionOptions,
  type CaptionOption,
} from '@/services/captions/captionOptions';
import {describeCaptionError} from '@/services/captions/describeCaptionError';
import {showErrorMessage, showSuccessMessage} from '@/services/userMessages';
import type {CaptionSelection, MediaItem} from '@/types/media';

export interface Captions {
  /** Whether the item has a caption file or an embedded track. */
  hasCaptions: boolean;
  options: CaptionOption[];
  selectedOption: CaptionOption;
  /** Null when the item has no caption file. */
  fileCues: Cue[] | null;
  selectCaptions(selection: CaptionSelection): void;
  /** Opens the picker, attaches the file and shows the outcome. */
  pickCaptionFile(): Promise<void>;
  /** Deletes the item's copy of the file and shows the outcome. */
  removeCaptionFile(): Promise<void>;
}

function showCaptionError(error: unknown): void {
  showErrorMessage(...describeCaptionError(error));
}

export function useCaptions(
  item: MediaItem,
  textTracks: EmbeddedTextTrack[],
): Captions {
  const platform = usePlatform();
  const mediaLibrary = useMediaLibrary();
  const [fileCues, setFileCues] = useState<Cue[] | null>(null);
  const options = listCaptionOptions(fileCues !== null, textTracks);

  useEffect(() => {
    loadCaptionFile(platform, item.id).then(setFileCues, showCaptionError);
  }, [platform, item.id]);

  function selectCaptions(captionSelection: CaptionSelection): void {
    mediaLibrary.updatePreferences(item.id, {captionSelection});
  }

  async function pickCaptionFile(): Promise<void> {
    const {filePickers, fileSystem} = platform;
    try {
      const file = await filePickers.pickCaptionFile();
      if (file) {
        setFileCues(await attachCaptionFile(fileSystem, item.id, file));
        selectCaptions({source: 'file'});
        showSuccessMessage('Captions added.');
      }
    } catch (error) {
      showCaptionError(error);
    }
  }

  async function removeCaptionFile(): Promise<void> {
    try {
      await deleteCaptionFile(platform.fileSystem, item.id);
      setFileCues(null);
      showSuccessMessage('Captions removed.');
    } catch {
      showErrorMessage("The caption file couldn't be removed.", 'Try again.');
    }
  }

  return {
    hasCaptions: fileCues !== null || textTracks.length > 0,
    options,
    selectedOption: findSelectedOption(options, item.captionSelection),
    fileCues,
    selectCaptions,
    pickCaptionFile,
    removeCaptionFile,
  };
}
