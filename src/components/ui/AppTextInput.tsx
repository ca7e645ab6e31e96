import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '@/theme/ThemeContext';
import {sizes} from '@/theme/tokens';
import {textVariants} from '@/theme/typography';

export type AppTextInputProps = ComponentProps<typeof TextInput>;

/** A themed input without a frame. `TextField` and `PillField` supply one. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const {colors, isDark} = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.text}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, {color: colors.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
});
