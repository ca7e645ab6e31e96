import {
  checkCaptionFileSize,
  parseCaptions,
  type Cue,
} from '@/formats/captions';
import type {PickedFile} from '@/platform/filePickers';
import type {FileSystem} from '@/platform/fileSystem';
import type {PlatformServices} from '@/platform/PlatformServices';
import {deleteTemporaryCopy} from '@/services/library/deleteFiles';
import {getItemFiles} from '@/services/library/itemFiles';
import {SAMPLE_ID} from '@/types/media';

/** Resolves with null when the item has no caption file. */
export async function loadCaptionFile(
  {fileSystem, bundledAssets}: PlatformServices,
  mediaId: string,
): Promise<Cue[] | null> {
  if (mediaId === SAMPLE_ID) {
    return parseCaptions(await bundledAssets.readText('sample.vtt'));
  }
  const {captionUri} = getItemFiles(fileSystem, mediaId);
  const hasFile = (await fileSystem.getFileSize(captionUri)) !== null;
  return hasFile ? parseCaptions(await fileSystem.readText(captionUri)) : null;
}

/** Replaces the item's caption file only after a complete copy of `file` has been parsed. */
export async function attachCaptionFile(
  fileSystem: FileSystem,
  mediaId: string,
  file: PickedFile,
): Promise<Cue[]> {
  const {captionUri} = getItemFiles(fileSystem, mediaId);
  const stagingUri = `${captionUri}.new`;
  try {
    checkCaptionFileSize(file.sizeBytes);
    await fileSystem.deleteEntry(stagingUri);
    await fileSystem.copyFile(file.uri, stagingUri);
    // Some pickers report no size.
    checkCaptionFileSize(await fileSystem.getFileSize(stagingUri));
    const cues = parseCaptions(await fileSystem.readText(stagingUri));
    await fileSystem.deleteEntry(captionUri);
    await fileSystem.moveFile(stagingUri, captionUri);
    return cues;
  } finally {
    await deleteTemporaryCopy(fileSystem, file);
    await fileSystem.deleteEntry(stagingUri);
  }
}

export function deleteCaptionFile(
  fileSystem: FileSystem,
  mediaId: string,
): Promise<void> {
  return fileSystem.deleteEntry(getItemFiles(fileSystem, mediaId).captionUri);
}
