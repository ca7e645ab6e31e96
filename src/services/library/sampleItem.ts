import {SAMPLE_ID, type MediaItem} from '@/types/media';
import sampleMetadata from '@/../assets/sample/sample.json';

/** The Sample is bundled with the app, so it has no record and no media in app storage. */
export const SAMPLE_ITEM: MediaItem = {
  id: SAMPLE_ID,
  title: 'Sample',
  kind: 'audio',
  sourceUri: '',
  durationMs: sampleMetadata.durationMs,
  importedAt: new Date(0).toISOString(),
  isSample: true,
  hasThumbnail: false,
  analysisState: 'ready',
  lastPositionMs: 0,
};
