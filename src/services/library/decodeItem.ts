import uuid from 'react-native-uuid';
import type {MediaProbe} from '@/platform/hapticEngine';
import type {ImportJob} from './ImportJob';
import {getItemFiles} from './itemFiles';
import type {LibraryContext} from './libraryContext';
import {retryInterrupted} from './retryInterrupted';

/** An audio container's duration can be an estimate, whereas a video can outlast its audio track. */
export function chooseDurationMs(
  container: Pick<MediaProbe, 'kind' | 'durationMs'> | undefined,
  decodedDurationMs: number,
): number {
  return Math.round(
    container?.kind === 'video'
      ? Math.max(container.durationMs, decodedDurationMs)
      : decodedDurationMs,
  );
}

/** Reads the container at `mediaUri` into the item's record, and writes its thumbnail. */
export async function probeItem(
  {fileSystem, hapticEngine, appState, records}: LibraryContext,
  job: ImportJob,
  mediaUri: string,
): Promise<MediaProbe> {
  const {thumbnailUri} = getItemFiles(fileSystem, job.mediaId);
  const probe = await retryInterrupted(appState, job, () =>
    hapticEngine.probeMedia(mediaUri, thumbnailUri),
  );
  records.updateItem(job.mediaId, {
    kind: probe.kind,
    durationMs: Math.round(probe.durationMs),
    hasThumbnail: probe.hasThumbnail,
  });
  return probe;
}

/** Writes the item's analysis file from `mediaUri`, then marks the item as ready. */
export async function analyseItem(
  {fileSystem, hapticEngine, appState, records}: LibraryContext,
  job: ImportJob,
  mediaUri: string,
): Promise<void> {
  const {analysisUri} = getItemFiles(fileSystem, job.mediaId);
  job.startPhase('analysing');
  const {durationMs} = await retryInterrupted(appState, job, () => {
    const analysisId = uuid.v4();
    const unsubscribe = job.subscribeToCancellation(() =>
      hapticEngine.cancel(analysisId),
    );
    return hapticEngine
      .analyse(mediaUri, percent => job.reportProgress(percent / 100, 100), {
        analysisId,
        outputUri: analysisUri,
      })
      .finally(unsubscribe);
  });
  records.updateItem(job.mediaId, {
    analysisState: 'ready',
    durationMs: chooseDurationMs(records.findItem(job.mediaId), durationMs),
  });
  await records.flushChanges();
}
