import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {Icon, type GlyphName} from './Icon';
import {SegmentedControl, type SegmentOption} from './SegmentedControl';

interface SegmentedRowProps<Value> {
  title: string;
  icon?: GlyphName;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The control sits beside the title when both fit, and otherwise fills a second line. */
export function SegmentedRow<Value extends string | number>({
  title,
  icon,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        {icon && <Icon name={icon} size={20} color="secondaryText" />}
        <AppText>{title}</AppText>
      </View>
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.rowHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // On a shared line the title takes nearly all the free width.
  title: {
    flexGrow: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingVertical: spacing.xs,
  },
  control: {flexGrow: 1, maxWidth: '100%'},
});
