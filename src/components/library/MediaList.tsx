import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {spacing} from '@/theme/tokens';
import type {MediaItem} from '@/types/media';
import type {ItemAction} from './ItemActionModals';
import {MediaRow} from './MediaRow';

// By default the list would scroll to hide the rows that an import adds at its top.
const FIXED_SCROLL_OFFSET = {disabled: true};

interface MediaListProps {
  items: MediaItem[];
  /** The list scrolls to its top when this changes. */
  query: string | null;
  header?: ReactElement;
  emptyContent: ReactElement;
  onOpenItem(item: MediaItem): void;
  onItemAction(item: MediaItem, action: ItemAction): void;
}

/** At most one row is swiped open at a time. */
export function MediaList({
  items,
  query,
  header,
  emptyContent,
  onOpenItem,
  onItemAction,
}: MediaListProps): ReactElement {
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<MediaItem>>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({animated: false}), [query]);

  const updateSwipedId = useCallback((mediaId: string, isSwiped: boolean) => {
    if (isSwiped) {
      setSwipedId(mediaId);
    } else {
      setSwipedId(currentId => (currentId === mediaId ? null : currentId));
    }
  }, []);
  const openItem = useCallback(
    (item: MediaItem) => {
      setSwipedId(null);
      onOpenItem(item);
    },
    [onOpenItem],
  );
  const startAction = useCallback(
    (item: MediaItem, action: ItemAction) => {
      setSwipedId(null);
      onItemAction(item, action);
    },
    [onItemAction],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => (
        <MediaRow
          item={item}
          isSwiped={item.id === swipedId}
          onSwipedChange={updateSwipedId}
          onOpen={openItem}
          onAction={startAction}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      onScrollBeginDrag={() => {
        setSwipedId(null);
        Keyboard.dismiss();
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
});
