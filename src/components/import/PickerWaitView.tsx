import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {useFilePicker} from '@/hooks/library/useFilePicker';
import {useMediaLibrary} from '@/hooks/library/useMediaLibrary';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import type {PickerSource} from '@/types/media';
import {ARTWORK_WIDTH, ImportLayout} from './ImportLayout';

interface PickerWaitViewProps {
  source: PickerSource;
  /** Receives an empty list when nothing was picked. */
  onQueued(mediaIds: string[]): void;
  onCancel(): void;
}

/**
 * Opens the picker and waits beneath it. A picker closes before it downloads and copies the
 * selection, which can take minutes, and it reports nothing until it has finished.
 */
export function PickerWaitView({
  source,
  onQueued,
  onCancel,
}: PickerWaitViewProps): ReactElement {
  const {colors} = useTheme();
  const mediaLibrary = useMediaLibrary();
  useFilePicker(source, files => onQueued(mediaLibrary.importFiles(files)));

  return (
    <ImportLayout onCancel={onCancel}>
      <View
        aria-hidden
        style={[styles.placeholder, {backgroundColor: colors.tonalFill}]}>
        <ActivityIndicator color={colors.text} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" isCentered>
          {source === 'photos' ? 'Getting your video' : 'Getting your file'}
        </AppText>
        <AppText color="secondaryText" isCentered>
          A large file can take a minute.
        </AppText>
      </View>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: ARTWORK_WIDTH,
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  // As tall as the details of the progress state, so that the picture stays in place.
  texts: {minHeight: 206, gap: spacing.sm},
});
