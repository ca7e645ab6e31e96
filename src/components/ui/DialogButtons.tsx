import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/theme/tokens';
import {PillButton} from './PillButton';

interface DialogButtonsProps {
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DialogButtons({
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: DialogButtonsProps): ReactElement {
  return (
    <View style={styles.buttons}>
      <PillButton label="Cancel" onPress={onCancel} style={styles.button} />
      <PillButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'accent'}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  button: {flexGrow: 1, minWidth: '40%'},
});
