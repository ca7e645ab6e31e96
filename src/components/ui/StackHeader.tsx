import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface StackHeaderProps {
  title: string;
  onBack(): void;
}

export function StackHeader({title, onBack}: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      <AppText
        role="heading"
        variant="section"
        isCentered
        isCompact
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1, marginRight: sizes.touchTarget},
});
