import {openAnalysisBytes, type AnalysisFile} from '@/formats/analysisFile';
import {detectContainerExtension} from '@/formats/mediaContainer';
import {
  getTitleFromFileName,
  normaliseTitle,
} from '@/services/library/fileNames';
import type {MediaKind} from '@/types/media';
import {MediaError} from '@/types/MediaError';
import {
  analyseInWorker,
  convertAiffInWorker,
  probeInWorker,
} from '../../../libs/haptic-engine/web/browser/mediaWorkerClient';
import {MAX_DESKTOP_MEDIA_HOURS} from '../../controlMessages';

export const MAX_DURATION_MS = MAX_DESKTOP_MEDIA_HOURS * 60 * 60 * 1000;

export interface PreparedMedia {
  title: string;
  kind: MediaKind;
  /** Object URLs, which `releaseMedia` revokes. */
  mediaUrl: string;
  thumbnailUrl: string | null;
  analysisBytes: Uint8Array<ArrayBuffer>;
  analysisFile: AnalysisFile;
}

/** Most browsers cannot play AIFF. */
async function convertToPlayableFile(file: File): Promise<Blob> {
  const extension = await detectContainerExtension(
    async (position, length) =>
      new Uint8Array(
        await file.slice(position, position + length).arrayBuffer(),
      ),
  );
  return extension === 'aiff'
    ? convertAiffInWorker(file, MAX_DURATION_MS)
    : file;
}

/** Analyses `file` in this browser. Rejects with a `MediaError` when it cannot be felt. */
export async function prepareMedia(
  file: File,
  controls: {signal: AbortSignal; onProgress(percent: number): void},
): Promise<PreparedMedia> {
  const playableFile = await convertToPlayableFile(file);
  const {kind, durationMs, title, thumbnail} =
    await probeInWorker(playableFile);
  if (durationMs > MAX_DURATION_MS) {
    throw new MediaError(
      'tooLong',
      `durationMs ${durationMs} exceeds ${MAX_DURATION_MS}`,
    );
  }
  const analysisBytes = await analyseInWorker(playableFile, {
    ...controls,
    maxDurationMs: MAX_DURATION_MS,
  });
  const analysisFile = await openAnalysisBytes(analysisBytes);
  return {
    title: normaliseTitle(title ?? '') ?? getTitleFromFileName(file.name),
    kind,
    mediaUrl: URL.createObjectURL(playableFile),
    thumbnailUrl: thumbnail && URL.createObjectURL(thumbnail),
    analysisBytes,
    analysisFile,
  };
}

export function releaseMedia({mediaUrl, thumbnailUrl}: PreparedMedia): void {
  URL.revokeObjectURL(mediaUrl);
  if (thumbnailUrl) {
    URL.revokeObjectURL(thumbnailUrl);
  }
}
