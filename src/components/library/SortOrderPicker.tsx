import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {Icon, type GlyphName} from '@/components/ui/Icon';
import {RadioRow} from '@/components/ui/RadioRow';
import {RowGroup} from '@/components/ui/RowGroup';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {useAppStores} from '@/hooks/useAppStores';
import {sizes, spacing} from '@/theme/tokens';
import {SORT_ORDERS, type SortOrder} from '@/types/library';

const SORT_OPTIONS: Record<SortOrder, {title: string; icon: GlyphName}> = {
  recent: {title: 'Recent', icon: 'calendar'},
  title: {title: 'Name', icon: 'type'},
  duration: {title: 'Longest', icon: 'clock'},
};

export function SortOrderPicker(): ReactElement {
  const {library} = useAppStores();
  const currentOrder = useStore(library, state => state.sortOrder);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {title} = SORT_OPTIONS[currentOrder];

  function selectOrder(sortOrder: SortOrder): void {
    library.setState({sortOrder});
    setIsSheetOpen(false);
  }

  return (
    <>
      <SpringPressable
        aria-label={`Sort by: ${title}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}>
        <AppText variant="caption" color="secondaryText" isCompact>
          {title}
        </AppText>
        <Icon name="chevron-down" size={16} color="secondaryText" />
      </SpringPressable>
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sort by">
        <RowGroup fill="tonalFill">
          {SORT_ORDERS.map(sortOrder => (
            <RadioRow
              key={sortOrder}
              {...SORT_OPTIONS[sortOrder]}
              isSelected={sortOrder === currentOrder}
              onSelect={() => selectOrder(sortOrder)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
  },
});
