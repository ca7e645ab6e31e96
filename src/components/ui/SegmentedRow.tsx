import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/theme/tokens';
import {Row, type RowProps} from './Row';
import {SegmentedControl, type SegmentOption} from './SegmentedControl';

interface SegmentedRowProps<Value> extends Pick<RowProps, 'title' | 'icon'> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of a `RowGroup` whose segments are too wide to sit beside the title. */
export function SegmentedRow<Value extends string | number>({
  title,
  icon,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  return (
    <View>
      <Row title={title} icon={icon} />
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
