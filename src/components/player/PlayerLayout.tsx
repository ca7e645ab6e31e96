import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {usePlayerMode} from '@/hooks/player/usePlayerMode';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {useTheme} from '@/theme/ThemeContext';
import {spacing} from '@/theme/tokens';
import {AudioStage} from './AudioStage';
import {DebugOverlay} from './DebugOverlay';
import {FeelingTip} from './FeelingTip';
import {LockableView} from './LockableView';
import {PlayerBackdrop} from './PlayerBackdrop';
import {PortraitControls} from './PortraitControls';
import {PlayerHeader} from './PlayerHeader';
import {PlayerSheets} from './PlayerSheets';
import {VideoStage} from './VideoStage';

/** Full screen removes everything around the stage, which keeps its position in the tree. */
export function PlayerLayout({
  session,
}: {
  session: PlayerSession;
}): ReactElement {
  const {item, playback} = session;
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const aspectRatio = useStore(playback.state, state => state.aspectRatio);
  const mode = usePlayerMode(aspectRatio);
  const isInline = !mode.isFullScreen;
  const safeAreaMargins = {
    marginTop: insets.top,
    marginBottom: Math.max(insets.bottom, spacing.md),
  };

  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      {isInline && <PlayerBackdrop item={item} />}
      <ScrollView
        alwaysBounceVertical={false}
        style={isInline && safeAreaMargins}
        contentContainerStyle={styles.content}>
        {isInline && <PlayerHeader session={session} mode={mode} />}
        {isInline && playback.isPlayable && (
          <LockableView isLocked={mode.isLocked}>
            <FeelingTip
              onOpenGuide={() => mode.setOpenSheetName('feelingGuide')}
            />
          </LockableView>
        )}
        <View style={[styles.stage, aspectRatio < 1 && styles.uprightStage]}>
          {item.kind === 'video' ? (
            <VideoStage session={session} mode={mode} />
          ) : (
            <AudioStage session={session} />
          )}
        </View>
        {isInline && (
          <PortraitControls session={session} isLocked={mode.isLocked} />
        )}
      </ScrollView>
      {mode.isDebugVisible && <DebugOverlay haptics={session.haptics} />}
      <PlayerSheets session={session} mode={mode} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1},
  // The stage and the graph share the free height in the ratio of their flexGrow.
  stage: {flexGrow: 2.5, height: 112},
  uprightStage: {flexGrow: 10},
});
