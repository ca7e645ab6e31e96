import {useState, type ReactElement} from 'react';
import {ConfirmDialog} from '@/components/ui/ConfirmDialog';
import {MenuSheet} from '@/components/ui/MenuSheet';
import {RenameDialog} from '@/components/ui/RenameDialog';
import {useBookmarks} from '@/hooks/web/useBookmarks';
import {MAX_BOOKMARK_TITLE_LENGTH, type Bookmark} from '@/store/bookmarkStore';

interface BookmarkMenuProps {
  bookmark: Bookmark;
  isOpen: boolean;
  onClose(): void;
}

/** The actions of one bookmark, and the dialogs that they open. */
export function BookmarkMenu({
  bookmark,
  isOpen,
  onClose,
}: BookmarkMenuProps): ReactElement {
  const {renameBookmark, deleteBookmark} = useBookmarks();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={bookmark.title}
        actions={[
          {
            title: 'Rename',
            icon: 'edit-2',
            onSelect: () => setDialog('rename'),
          },
          {
            title: 'Delete',
            icon: 'trash-2',
            isDestructive: true,
            onSelect: () => setDialog('delete'),
          },
        ]}
      />
      <RenameDialog
        isOpen={dialog === 'rename'}
        onClose={() => setDialog(null)}
        title="Rename bookmark"
        currentName={bookmark.title}
        maxLength={MAX_BOOKMARK_TITLE_LENGTH}
        onRename={title => renameBookmark(bookmark.id, title)}
      />
      <ConfirmDialog
        isOpen={dialog === 'delete'}
        onClose={() => setDialog(null)}
        title="Delete bookmark?"
        message={`“${bookmark.title}” will be removed from your bookmarks.`}
        confirmLabel="Delete"
        onConfirm={() => deleteBookmark(bookmark.id)}
      />
    </>
  );
}
