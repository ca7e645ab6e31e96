import {z} from 'zod';
import {parseWebUrl} from '@/formats/webAddress';
import type {KeyValueStorage} from '@/platform/keyValueStorage';
import {
  createPersistedStore,
  type PersistedStore,
} from './persistence/createPersistedStore';

export const MAX_BOOKMARK_TITLE_LENGTH = 120;
// A page can make its URL 2 MB long, which Android could store but not read back.
const MAX_BOOKMARK_URL_LENGTH = 8192;

const bookmarkSchema = z.object({
  id: z.string(),
  url: z.string(),
  title: z.string(),
  /** ISO 8601 date and time. */
  createdAt: z.string(),
});

const bookmarkStateSchema = z.object({
  /** Newest first. */
  bookmarks: z.array(bookmarkSchema),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;

export type BookmarkState = z.infer<typeof bookmarkStateSchema>;

export function canBookmarkUrl(url: string): boolean {
  return url.length <= MAX_BOOKMARK_URL_LENGTH && parseWebUrl(url) !== null;
}

export function createBookmarkStore(
  storage: KeyValueStorage,
): PersistedStore<BookmarkState> {
  return createPersistedStore<BookmarkState>({
    storage,
    key: 'bookmarks',
    version: 1,
    initialState: {bookmarks: []},
    parseState: storedState => bookmarkStateSchema.parse(storedState),
  });
}
