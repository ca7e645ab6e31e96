import {useState, type ReactElement} from 'react';
import type {Bookmark} from '@/store/bookmarkStore';
import {BookmarkMenu} from './BookmarkMenu';

interface BookmarkMenuControls {
  menu: ReactElement | null;
  openMenu(bookmark: Bookmark): void;
}

/** Keeps the selected bookmark after its deletion, so that the dialog can finish closing. */
export function useBookmarkMenu(): BookmarkMenuControls {
  const [bookmark, setBookmark] = useState<Bookmark | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    menu: bookmark && (
      <BookmarkMenu
        bookmark={bookmark}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    ),
    openMenu: selectedBookmark => {
      setBookmark(selectedBookmark);
      setIsOpen(true);
    },
  };
}
