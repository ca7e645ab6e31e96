import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {
  AppTextInput,
  type AppTextInputProps,
} from '@/components/ui/AppTextInput';
import {FormField} from '@/components/ui/FormField';
import {PAIRING_CODE_LENGTH} from '@/formats/pairingPayload';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';

const LABEL = 'Pairing code';

type PairingCodeFieldProps = AppTextInputProps & {
  value: string;
  isFocused: boolean;
  errorMessage?: string;
};

/** One box per digit, beneath a single input, so that pasting and screen readers work as usual. */
export function PairingCodeField({
  value,
  isFocused,
  errorMessage,
  ...inputProps
}: PairingCodeFieldProps): ReactElement {
  const {colors} = useTheme();
  const cursorIndex = Math.min(value.length, PAIRING_CODE_LENGTH - 1);

  function getBorderColor(digitIndex: number): string {
    if (errorMessage) {
      return colors.error;
    }
    return isFocused && digitIndex === cursorIndex
      ? colors.accent
      : 'transparent';
  }

  return (
    <FormField label={LABEL} errorMessage={errorMessage}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: PAIRING_CODE_LENGTH}, (_, digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.box,
                {
                  backgroundColor: colors.tonalFill,
                  borderColor: getBorderColor(digitIndex),
                },
              ]}>
              <AppText variant="headline" isCompact>
                {value[digitIndex]}
              </AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          {...inputProps}
          aria-label={LABEL}
          value={value}
          keyboardType="number-pad"
          autoComplete="off"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.field,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less. With tiny text, any tap puts the cursor at the end.
  input: {opacity: 0.02, fontSize: 1},
});
