import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PillButton} from '@/components/ui/PillButton';
import {spacing} from '@/theme/tokens';
import type {PickerSource} from '@/types/media';

interface ImportButtonsProps {
  onPick(source: PickerSource): void;
}

export function ImportButtons({onPick}: ImportButtonsProps): ReactElement {
  return (
    <View style={styles.buttons}>
      <PillButton
        icon="image"
        label="From Photos"
        onPress={() => onPick('photos')}
        style={styles.button}
      />
      <PillButton
        icon="folder"
        label="From Files"
        onPress={() => onPick('files')}
        style={styles.button}
      />
    </View>
  );
}

// With large text the buttons wrap onto two lines.
const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, minWidth: '48%'},
});
