import type {ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ConfirmDialog} from '@/components/ui/ConfirmDialog';
import {MenuSheet} from '@/components/ui/MenuSheet';
import {RenameDialog} from '@/components/ui/RenameDialog';
import {useMediaLibrary} from '@/hooks/library/useMediaLibrary';
import {MAX_TITLE_LENGTH, type MediaItem} from '@/types/media';

export type ItemAction = 'menu' | 'rename' | 'delete';

interface ItemActionModalsProps {
  item: MediaItem;
  /** Selects the open modal. Null closes it. */
  action: ItemAction | null;
  onActionChange(action: ItemAction | null): void;
}

export function ItemActionModals({
  item,
  action,
  onActionChange,
}: ItemActionModalsProps): ReactElement {
  const mediaLibrary = useMediaLibrary();
  const closeModal = (): void => onActionChange(null);

  function deleteItem(): void {
    mediaLibrary.deleteItem(item.id);
    AccessibilityInfo.announceForAccessibility(`${item.title} was deleted.`);
  }

  return (
    <>
      <MenuSheet
        isOpen={action === 'menu'}
        onClose={closeModal}
        title={item.title}
        actions={[
          {
            title: 'Rename',
            icon: 'edit-2',
            onSelect: () => onActionChange('rename'),
          },
          {
            title: 'Delete',
            icon: 'trash-2',
            isDestructive: true,
            onSelect: () => onActionChange('delete'),
          },
        ]}
      />
      <RenameDialog
        isOpen={action === 'rename'}
        onClose={closeModal}
        title="Rename"
        currentName={item.title}
        maxLength={MAX_TITLE_LENGTH}
        onRename={title => mediaLibrary.renameItem(item.id, title)}
      />
      <ConfirmDialog
        isOpen={action === 'delete'}
        onClose={closeModal}
        title="Delete from Tunefelt?"
        message={`“${item.title}” will be removed from your library. Your original file is not changed.`}
        confirmLabel="Delete"
        onConfirm={deleteItem}
      />
    </>
  );
}
