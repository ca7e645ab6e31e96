import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '@/theme/palettes';
import {useTheme} from '@/theme/ThemeContext';
import {
  COMPACT_MAX_FONT_SCALE,
  fontFamilies,
  MAX_FONT_SCALE,
  textVariants,
  type FontWeightName,
  type TextVariant,
} from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  isCentered?: boolean;
  /** Limits system text scaling, for text inside a control of fixed size. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isCompact,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        styles.text,
        textVariants[variant],
        {color: colors[color]},
        weight && {fontFamily: fontFamilies[weight]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
