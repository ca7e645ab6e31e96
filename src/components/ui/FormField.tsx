import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {spacing} from '@/theme/tokens';
import {AppText} from './AppText';

interface FormFieldProps {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

/** Puts a label above an input and its error below. */
export function FormField({
  label,
  errorMessage,
  children,
}: FormFieldProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        variant="caption"
        weight="semibold"
        color="secondaryText">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
