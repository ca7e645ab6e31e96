import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {Icon, type GlyphName} from './Icon';

type PillFieldProps = AppTextInputProps & {
  label: string;
  icon: GlyphName;
  trailing?: ReactNode;
};

/** A search or address field that fills the rest of a horizontal bar. */
export function PillField({
  label,
  icon,
  trailing,
  ...inputProps
}: PillFieldProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.field, {backgroundColor: colors.tonalFill}]}>
      <Icon name={icon} size={16} color="secondaryText" />
      <AppTextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
  },
  input: {flex: 1, minWidth: 0, paddingHorizontal: spacing.sm},
});
