import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {Icon, type GlyphName} from './Icon';

export interface RowProps {
  title: string;
  description?: string;
  icon?: GlyphName;
  /** Replaces `icon` with custom artwork. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Truncates `title` and `description`; use it for text that users or sites wrote. */
  maxLineCount?: number;
}

/** The layout of one row of a `RowGroup`. `ActionRow`, `SwitchRow` and `RadioRow` make it pressable. */
export function Row({
  title,
  description,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  maxLineCount,
}: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && (
        <Icon
          name={icon}
          size={20}
          color={isDestructive ? 'error' : 'secondaryText'}
        />
      )}
      {leading}
      <View style={styles.texts}>
        <AppText
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={maxLineCount}>
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingHorizontal: spacing.lg,
  },
  texts: {flex: 1, gap: 1, paddingVertical: spacing.md},
  value: {maxWidth: '45%'},
});
