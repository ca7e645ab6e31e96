import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ComponentRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {AboutSettings} from '@/components/settings/AboutSettings';
import {AppearanceSettings} from '@/components/settings/AppearanceSettings';
import {PlaybackSettings} from '@/components/settings/PlaybackSettings';
import {PrivacySettings} from '@/components/settings/PrivacySettings';
import {VibrationSettings} from '@/components/settings/VibrationSettings';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {TabHeader} from '@/components/ui/TabHeader';
import {sizes, spacing} from '@/theme/tokens';
import type {TabScreenProps} from '@/types/navigation';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);

  return (
    <ScreenContainer isTab>
      <TabHeader title="Settings" />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <VibrationSettings />
        <PlaybackSettings
          onOpenTimingCheck={() => navigation.navigate('TimingCheck')}
        />
        <AppearanceSettings />
        <PrivacySettings />
        <AboutSettings />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: sizes.sidePadding,
    paddingBottom: spacing.xl,
  },
});
