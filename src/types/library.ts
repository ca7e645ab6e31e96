import type {MediaItem, PlaybackPreferences} from './media';

export const SORT_ORDERS = ['recent', 'title', 'duration'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface LibraryState {
  items: MediaItem[];
  /** Tombstones: items that were deleted and whose files can still exist. */
  deletedIds: string[];
  samplePreferences: PlaybackPreferences;
  sortOrder: SortOrder;
}

export type ImportPhase = 'waiting' | 'copying' | 'analysing';

export interface ImportProgress {
  phase: ImportPhase;
  /** An integer from 0 to 100 that never decreases. */
  percent: number;
}

export interface ImportState {
  /** One entry for each queued or running job. */
  progressByMediaId: ReadonlyMap<string, ImportProgress>;
}
