import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {ArtworkBackdrop} from '@/components/ui/ArtworkBackdrop';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {PillButton} from '@/components/ui/PillButton';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {sizes, spacing} from '@/theme/tokens';

export const ARTWORK_WIDTH = 240;

interface ImportLayoutProps {
  artworkUri?: string;
  canCancel?: boolean;
  onCancel(): void;
  /** Leaves the screen while the import continues. */
  onMinimise?(): void;
  children: ReactNode;
}

/** The frame that the waiting state and the progress state share. */
export function ImportLayout({
  artworkUri,
  canCancel = true,
  onCancel,
  onMinimise,
  children,
}: ImportLayoutProps): ReactElement {
  return (
    <ScreenContainer
      backdrop={<ArtworkBackdrop uri={artworkUri} />}
      footer={
        <>
          <View style={styles.privacyNote}>
            <Icon name="shield" size={13} color="secondaryText" />
            <AppText variant="caption" color="secondaryText" isCompact>
              This happens on your phone
            </AppText>
          </View>
          <PillButton
            label="Cancel"
            isDisabled={!canCancel}
            onPress={onCancel}
          />
        </>
      }>
      <View style={styles.header}>
        {onMinimise && (
          <IconButton
            icon="chevron-down"
            label="Keep importing and go to Library"
            onPress={onMinimise}
          />
        )}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: {height: sizes.rowHeight, padding: spacing.xs},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg + spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: spacing.sm,
  },
});
