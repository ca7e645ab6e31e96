import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {spacing} from '@/theme/tokens';
import {AppText} from './AppText';

interface StatusMessageProps {
  illustration: ReactNode;
  title: string;
  description?: string;
  /** An action or status shown beneath the text. */
  children?: ReactNode;
}

/** An empty, waiting or error state, centred in the available space. It announces `title`. */
export function StatusMessage({
  illustration,
  title,
  description,
  children,
}: StatusMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {illustration}
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" isCentered>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText color="secondaryText" isCentered style={styles.description}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  texts: {width: '100%', maxWidth: 320, gap: spacing.sm},
  description: {lineHeight: 22},
});
