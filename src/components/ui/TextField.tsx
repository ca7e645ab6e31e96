import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '@/theme/ThemeContext';
import {radii, sizes, spacing} from '@/theme/tokens';
import {textVariants} from '@/theme/typography';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {FormField} from './FormField';

type TextFieldProps = AppTextInputProps & {
  label: string;
  errorMessage?: string;
};

export function TextField({
  label,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors} = useTheme();
  return (
    <FormField label={label} errorMessage={errorMessage}>
      <AppTextInput
        aria-label={label}
        {...inputProps}
        style={[styles.input, {backgroundColor: colors.tonalFill}]}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.rowHeight,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    fontSize: textVariants.section.fontSize,
  },
});
