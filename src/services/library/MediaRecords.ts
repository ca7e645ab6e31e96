import type {LibraryState} from '@/types/library';
import {
  SAMPLE_ID,
  type MediaItem,
  type PlaybackPreferences,
} from '@/types/media';

export interface RecordStore {
  getState(): LibraryState;
  setState(update: (state: LibraryState) => Partial<LibraryState>): void;
  flushState(): Promise<void>;
}

export function createPendingItem(
  fields: Pick<MediaItem, 'id' | 'title' | 'kind' | 'importedAt'>,
): MediaItem {
  return {
    ...fields,
    sourceUri: '',
    durationMs: 0,
    isSample: false,
    hasThumbnail: false,
    analysisState: 'pending',
    lastPositionMs: 0,
  };
}

/** Reads and changes the item records. It never touches files. */
export class MediaRecords {
  constructor(private readonly store: RecordStore) {}

  listItems(): MediaItem[] {
    return this.store.getState().items;
  }

  findItem(mediaId: string): MediaItem | undefined {
    return this.listItems().find(item => item.id === mediaId);
  }

  addItems(newItems: MediaItem[]): void {
    this.store.setState(({items}) => ({items: [...newItems, ...items]}));
  }

  /** Has no effect on an item that has been deleted. */
  updateItem(mediaId: string, changes: Partial<MediaItem>): void {
    this.store.setState(({items}) => ({
      items: items.map(item =>
        item.id === mediaId ? {...item, ...changes} : item,
      ),
    }));
  }

  updatePreferences(
    mediaId: string,
    changes: Partial<PlaybackPreferences>,
  ): void {
    if (mediaId === SAMPLE_ID) {
      this.store.setState(({samplePreferences}) => ({
        samplePreferences: {...samplePreferences, ...changes},
      }));
    } else {
      this.updateItem(mediaId, changes);
    }
  }

  listTombstones(): string[] {
    return this.store.getState().deletedIds;
  }

  replaceWithTombstone(mediaId: string): void {
    this.store.setState(({items, deletedIds}) => ({
      items: items.filter(item => item.id !== mediaId),
      deletedIds: [...deletedIds, mediaId],
    }));
  }

  removeTombstone(mediaId: string): void {
    this.store.setState(({deletedIds}) => ({
      deletedIds: deletedIds.filter(deletedId => deletedId !== mediaId),
    }));
  }

  /** Waits for the write of every earlier change. The store reports and retries a failed write. */
  flushChanges(): Promise<void> {
    return this.store.flushState();
  }
}
