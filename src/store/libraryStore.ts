import {z} from 'zod';
import type {KeyValueStorage} from '@/platform/keyValueStorage';
import {SORT_ORDERS, type LibraryState} from '@/types/library';
import {
  ANALYSIS_STATES,
  FAILURE_REASONS,
  MEDIA_ID_PATTERN,
  MEDIA_KINDS,
} from '@/types/media';
import {
  createPersistedStore,
  type PersistedStore,
} from './persistence/createPersistedStore';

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

export function createLibraryStore(
  storage: KeyValueStorage,
): PersistedStore<LibraryState> {
  return createPersistedStore<LibraryState>({
    storage,
    key: 'library',
    version: 1,
    initialState: {
      items: [],
      deletedIds: [],
      samplePreferences: {lastPositionMs: 0},
      sortOrder: 'recent',
    },
    parseState: storedState => librarySchema.parse(storedState),
  });
}
