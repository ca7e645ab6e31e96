import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {usePlatform} from '@/platform/PlatformContext';
import {spacing} from '@/theme/tokens';

const NOTICE = 'No connection';

/** One line beneath the address, for content that stays usable offline. */
export function OfflineNotice(): ReactElement | null {
  const {networkState} = usePlatform();
  const isConnected = useStore(networkState, state => state.isConnected);
  useAnnouncement(isConnected ? null : NOTICE);
  if (isConnected) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Icon name="wifi-off" size={14} color="secondaryText" />
      <AppText variant="caption" weight="semibold" color="secondaryText">
        {NOTICE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
