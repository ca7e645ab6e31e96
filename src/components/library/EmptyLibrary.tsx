import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {BrandMark} from '@/components/ui/BrandMark';
import {sizes, spacing} from '@/theme/tokens';

interface EmptyLibraryProps {
  sampleCard: ReactNode;
  importButtons: ReactNode;
}

export function EmptyLibrary({
  sampleCard,
  importButtons,
}: EmptyLibraryProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      {sampleCard}
      <View style={styles.hint}>
        <BrandMark size={68} isMonochrome />
        <AppText variant="section" isCentered>
          Import a song or video to feel it
        </AppText>
      </View>
      {importButtons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: sizes.sidePadding,
    paddingBottom: spacing.lg + spacing.xs,
  },
  hint: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
