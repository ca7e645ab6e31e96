import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '@/components/ui/AppText';
import {IconButton} from '@/components/ui/IconButton';
import type {PlayerMode} from '@/hooks/player/usePlayerMode';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {sizes, spacing} from '@/theme/tokens';
import {LockableView} from './LockableView';
import {OutputIndicator} from './OutputIndicator';
import {UnlockButton} from './UnlockButton';

interface PlayerHeaderProps {
  session: PlayerSession;
  mode: PlayerMode;
}

export function PlayerHeader({session, mode}: PlayerHeaderProps): ReactElement {
  const navigation = useNavigation();
  const {isFullScreen, isLocked} = mode;
  const frame = useSafeAreaFrame();
  const hasTitle = isFullScreen && frame.width > frame.height;

  return (
    <View style={[styles.header, isLocked && styles.lockedHeader]}>
      {!isLocked && (
        <View style={styles.leading}>
          {isFullScreen ? (
            <IconButton
              icon="arrow-left"
              label="Back"
              onPress={() => mode.setIsFullScreen(false)}
            />
          ) : (
            <IconButton
              icon="chevron-down"
              label="Close player"
              onPress={() => navigation.goBack()}
            />
          )}
          {hasTitle && (
            <AppText
              role="heading"
              variant="section"
              isCompact
              numberOfLines={1}
              style={styles.title}>
              {session.item.title}
            </AppText>
          )}
        </View>
      )}
      <LockableView isLocked={isLocked} style={styles.indicator}>
        <OutputIndicator playback={session.playback} />
      </LockableView>
      {isLocked ? (
        <UnlockButton onUnlock={() => mode.setIsLocked(false)} />
      ) : (
        <View style={[styles.trailing, !isFullScreen && styles.centring]}>
          <IconButton
            icon="unlock"
            label="Touch lock"
            onPress={() => mode.setIsLocked(true)}
          />
          <IconButton
            icon="more-horizontal"
            label="Options"
            onPress={() => mode.setOpenSheetName('options')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  lockedHeader: {gap: spacing.sm, paddingHorizontal: sizes.sidePadding},
  leading: {
    flex: 1,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1, marginHorizontal: spacing.xs},
  indicator: {flexShrink: 1},
  trailing: {
    minWidth: 2 * sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  centring: {flex: 1},
});
