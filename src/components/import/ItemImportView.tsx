import type {ReactElement} from 'react';
import {useMediaItem} from '@/hooks/library/useMediaItem';
import {useMediaLibrary} from '@/hooks/library/useMediaLibrary';
import {ImportFailureView} from './ImportFailureView';
import {ImportProgressView} from './ImportProgressView';

interface ItemImportViewProps {
  mediaId: string;
  onComplete(): void;
  onClose(): void;
}

/** Shows the progress of one import, or the reason why it failed. */
export function ItemImportView({
  mediaId,
  onComplete,
  onClose,
}: ItemImportViewProps): ReactElement | null {
  const item = useMediaItem(mediaId);
  const mediaLibrary = useMediaLibrary();

  function deleteAndClose(): void {
    mediaLibrary.deleteItem(mediaId);
    onClose();
  }

  if (!item) {
    return null;
  }
  return item.failureReason ? (
    <ImportFailureView
      item={item}
      reason={item.failureReason}
      onRemove={deleteAndClose}
      onBack={onClose}
    />
  ) : (
    <ImportProgressView
      item={item}
      onComplete={onComplete}
      onCancel={deleteAndClose}
      onMinimise={onClose}
    />
  );
}
