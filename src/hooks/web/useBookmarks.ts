import uuid from 'react-native-uuid';
import {useStore} from 'zustand';
import {getDisplayHost} from '@/formats/webAddress';
import {useAppStores} from '@/hooks/useAppStores';
import {MAX_BOOKMARK_TITLE_LENGTH, type Bookmark} from '@/store/bookmarkStore';

interface Bookmarks {
  bookmarks: Bookmark[];
  addBookmark(url: string, pageTitle: string): void;
  renameBookmark(id: string, title: string): void;
  deleteBookmark(id: string): void;
}

function createBookmark(url: string, pageTitle: string): Bookmark {
  const title = pageTitle.trim() || getDisplayHost(url);
  return {
    id: uuid.v4(),
    url,
    title: title.slice(0, MAX_BOOKMARK_TITLE_LENGTH),
    createdAt: new Date().toISOString(),
  };
}

export function useBookmarks(): Bookmarks {
  const store = useAppStores().bookmarks;

  function updateBookmarks(update: (current: Bookmark[]) => Bookmark[]): void {
    store.setState(state => ({bookmarks: update(state.bookmarks)}));
  }

  return {
    bookmarks: useStore(store, state => state.bookmarks),
    addBookmark: (url, pageTitle) =>
      updateBookmarks(current => [createBookmark(url, pageTitle), ...current]),
    renameBookmark: (id, title) =>
      updateBookmarks(current =>
        current.map(bookmark =>
          bookmark.id === id ? {...bookmark, title} : bookmark,
        ),
      ),
    deleteBookmark: id =>
      updateBookmarks(current =>
        current.filter(bookmark => bookmark.id !== id),
      ),
  };
}
