import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '@/theme/palettes';
import {useTheme} from '@/theme/ThemeContext';
import {radii, sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {Icon, type GlyphName} from './Icon';
import {SpringPressable} from './SpringPressable';

type ButtonVariant = 'accent' | 'tonal' | 'destructive';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {fill: ColorName; content: ColorName}
> = {
  accent: {fill: 'accent', content: 'onAccent'},
  tonal: {fill: 'tonalFill', content: 'text'},
  destructive: {fill: 'error', content: 'onAccent'},
};

interface PillButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: GlyphName;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'tonal',
  icon,
  isDisabled,
  accessibilityLabel = label,
  style,
}: PillButtonProps): ReactElement {
  const {colors} = useTheme();
  const {fill, content} = VARIANT_COLORS[variant];
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: colors[fill]}, style]}>
      {icon && <Icon name={icon} size={18} color={content} />}
      <AppText
        weight="semibold"
        color={content}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
