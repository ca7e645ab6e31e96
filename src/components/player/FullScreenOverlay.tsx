import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {GradientFill} from '@/components/ui/GradientFill';
import {useFadingControls} from '@/hooks/player/useFadingControls';
import type {PlayerMode} from '@/hooks/player/usePlayerMode';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {overlayColors} from '@/theme/mediaOverlay';
import {darkPalette} from '@/theme/palettes';
import {animations, spacing} from '@/theme/tokens';
import {DoubleTapSeekArea} from './DoubleTapSeekArea';
import {FullScreenFooter} from './FullScreenFooter';
import {PlayButton} from './PlayButton';
import {PlayerHeader} from './PlayerHeader';
import {SkipButton} from './SkipButton';

// From top to bottom. Darkest behind the text of the header and the footer.
const SCRIM_OPACITIES = [0.8, 0.5, 0.3, 0.3, 0.5, 0.8, 0.9];
const SCRIM_COLORS = SCRIM_OPACITIES.map(() => overlayColors.letterbox);

interface FullScreenOverlayProps {
  session: PlayerSession;
  mode: PlayerMode;
  /** Reports the height that the footer covers, which is 0 while it is hidden. */
  onFooterHeightChange(height: number): void;
}

/** The controls over a full-screen video. They fade during playback, and a tap brings them back. */
export function FullScreenOverlay({
  session,
  mode,
  onFooterHeightChange,
}: FullScreenOverlayProps): ReactElement {
  const {playback} = session;
  const insets = useSafeAreaInsets();
  const status = useStore(playback.state, state => state.status);
  const {isVisible, showControls, toggleControls} = useFadingControls(
    status === 'playing' && mode.openSheetName === null,
  );
  const [footerSize, onFooterLayout] = useLayoutSize();
  const footerHeight = isVisible && !mode.isLocked ? footerSize.height : 0;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, animations.fade),
  }));
  const touchStyle = isVisible ? styles.passThrough : styles.untouchable;

  useEffect(
    () => onFooterHeightChange(footerHeight),
    [footerHeight, onFooterHeightChange],
  );

  return (
    <>
      <DoubleTapSeekArea
        playback={playback}
        isSeekEnabled={!mode.isLocked}
        onSingleTap={toggleControls}
      />
      <Animated.View
        aria-hidden={!isVisible}
        onTouchStart={showControls}
        style={[StyleSheet.absoluteFill, touchStyle, fadeStyle]}>
        <GradientFill colors={SCRIM_COLORS} opacities={SCRIM_OPACITIES} />
        {!mode.isLocked && (
          <View style={[StyleSheet.absoluteFill, styles.transport, touchStyle]}>
            <SkipButton
              playback={playback}
              direction="back"
              style={styles.skip}
            />
            <PlayButton playback={playback} />
            <SkipButton
              playback={playback}
              direction="forward"
              style={styles.skip}
            />
          </View>
        )}
        <View style={[styles.safeArea, insets, touchStyle]}>
          <PlayerHeader session={session} mode={mode} />
          {!mode.isLocked && (
            <View onLayout={onFooterLayout}>
              <FullScreenFooter
                session={session}
                onDrag={showControls}
                onExit={() => mode.setIsFullScreen(false)}
              />
            </View>
          )}
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  passThrough: {pointerEvents: 'box-none'},
  untouchable: {pointerEvents: 'none'},
  safeArea: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl + spacing.sm,
    paddingBottom: spacing.xxl,
  },
  skip: {width: 56, height: 56, backgroundColor: darkPalette.scrim},
});
