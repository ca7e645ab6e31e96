import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {sizes, spacing} from '@/theme/tokens';
import {SortOrderPicker} from './SortOrderPicker';

interface ImportsHeaderProps {
  sampleCard: ReactNode;
  importButtons: ReactNode;
}

/** Everything that scrolls above the first row. */
export function ImportsHeader({
  sampleCard,
  importButtons,
}: ImportsHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {sampleCard}
      {importButtons}
      <View style={styles.sectionTitle}>
        <AppText role="heading" variant="section" isCompact>
          Your imports
        </AppText>
        <SortOrderPicker />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingHorizontal: sizes.sidePadding},
  sectionTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
  },
});
