import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';

interface TabHeaderProps {
  /** Omit it when a search field takes the whole row. */
  title?: string;
  children?: ReactNode;
}

/** The large title at the top of a tab, followed by optional controls. */
export function TabHeader({title, children}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {title !== undefined && (
        <AppText role="heading" variant="title" isCompact style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.sidePadding,
    paddingRight: spacing.xs,
  },
  title: {flex: 1},
});
