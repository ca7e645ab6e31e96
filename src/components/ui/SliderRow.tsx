import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/theme/tokens';
import {AppText} from './AppText';

interface SliderRowProps {
  title?: string;
  children: ReactNode;
}

/** Holds a slider inside a `RowGroup`. */
export function SliderRow({title, children}: SliderRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {title !== undefined && <AppText>{title}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 2,
  },
});
