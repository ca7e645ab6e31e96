import {z} from 'zod';
import {SORT_ORDERS, type LibraryState} from '@/types/library';
import {
  ANALYSIS_STATES,
  FAILURE_REASONS,
  MEDIA_ID_PATTERN,
  MEDIA_KINDS,
  type MediaItem,
} from '@/types/media';

/** The version of both the library store and the record backups. */
export const LIBRARY_VERSION = 1;

// The schemas check types and not ranges: an unusual value must not quarantine the whole library.
const preferencesSchema = z.object({
  voiceBass: z.number().optional(),
  lastPositionMs: z.number(),
  captionSelection: z
    .union([
      z.object({source: z.literal('none')}),
      z.object({source: z.literal('file')}),
      z.object({source: z.literal('embedded'), trackIndex: z.number()}),
    ])
    .optional(),
});

const itemSchema = preferencesSchema.extend({
  id: z.string().regex(MEDIA_ID_PATTERN),
  title: z.string(),
  kind: z.enum(MEDIA_KINDS),
  sourceUri: z.string(),
  durationMs: z.number(),
  importedAt: z.string(),
  isSample: z.boolean(),
  hasThumbnail: z.boolean(),
  analysisState: z.enum(ANALYSIS_STATES),
  failureReason: z.enum(FAILURE_REASONS).optional(),
});

const librarySchema = z.object({
  items: z.array(itemSchema),
  deletedIds: z.array(itemSchema.shape.id),
  samplePreferences: preferencesSchema,
  sortOrder: z.enum(SORT_ORDERS),
});

const backupSchema = z.object({
  version: z.literal(LIBRARY_VERSION),
  item: itemSchema,
});

/** Throws when `storedState` is damaged. */
export function parseLibraryState(storedState: unknown): LibraryState {
  return librarySchema.parse(storedState);
}

export function formatRecordBackup(item: MediaItem): string {
  return JSON.stringify({version: LIBRARY_VERSION, item});
}

/** Throws when `text` is damaged. */
export function parseRecordBackup(text: string): MediaItem {
  return backupSchema.parse(JSON.parse(text)).item;
}
