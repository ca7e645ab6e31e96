import {FlashList} from '@shopify/flash-list';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/theme/tokens';
import type {MediaItem} from '@/types/media';
import type {ItemAction} from './ItemActionModals';
import {MediaRow} from './MediaRow';

// By default the list would scroll to hide the rows that an import adds at its top.
const FIXED_SCROLL_OFFSET = {disabled: true};

interface MediaListProps {
  items: MediaItem[];
  header?: ReactElement;
  emptyContent: ReactElement;
  onOpenItem(item: MediaItem): void;
  onItemAction(item: MediaItem, action: ItemAction): void;
}

/** At most one row is swiped open at a time. */
export function MediaList({
  items,
  header,
  emptyContent,
  onOpenItem,
  onItemAction,
}: MediaListProps): ReactElement {
  const [swipedId, setSwipedId] = useState<string | null>(null);
  // In a collapsed list every row measures 0, so FlashList would render all of them.
  const [isCollapsed, setIsCollapsed] = useState(false);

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
    <View
      style={styles.list}
      onLayout={event => setIsCollapsed(event.nativeEvent.layout.height === 0)}>
      <FlashList
        data={isCollapsed ? [] : items}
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
        ListEmptyComponent={items.length === 0 ? emptyContent : null}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        onScrollBeginDrag={() => setSwipedId(null)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {paddingBottom: spacing.lg},
});
