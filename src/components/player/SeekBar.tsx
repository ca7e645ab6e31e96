import type {ReactElement} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {LoudnessBars} from '@/components/timeline/LoudnessBars';
import {AppText} from '@/components/ui/AppText';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {useElapsedSeconds} from '@/hooks/player/usePositionSelector';
import {useSeekBarDrag} from '@/hooks/player/useSeekBarDrag';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {SKIP_INTERVAL_MS} from '@/services/playback/PlaybackController';
import {useTheme} from '@/theme/ThemeContext';
import {radii, sizes, spacing} from '@/theme/tokens';
import {clampValue} from '@/utils/clampValue';
import {formatDuration} from '@/utils/formatDuration';

const BUBBLE_WIDTH = 76;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface SeekBarProps {
  session: PlayerSession;
  onDrag?(): void;
}

/** The item's loudness as bars that fill with the position. */
export function SeekBar({
  session: {playback, positionMs, loudnessOverview},
  onDrag,
}: SeekBarProps): ReactElement {
  const {colors} = useTheme();
  const durationMs = useStore(playback.state, state => state.durationMs);
  const elapsedSeconds = useElapsedSeconds(playback.clock);
  const [{width}, onLayout] = useLayoutSize();
  const {gesture, dragFraction, dragSeconds} = useSeekBarDrag({
    barWidth: width,
    durationMs,
    onDrag,
    onSeek: targetMs => playback.seekTo(targetMs),
  });
  const filledFraction = useDerivedValue(
    () =>
      dragFraction.get() ??
      clampValue(positionMs.get() / Math.max(1, durationMs), 0, 1),
  );
  const bubbleStyle = useAnimatedStyle(() => {
    const left = (dragFraction.get() ?? 0) * width - BUBBLE_WIDTH / 2;
    return {
      opacity: dragFraction.get() === null ? 0 : 1,
      transform: [{translateX: clampValue(left, 0, width - BUBBLE_WIDTH)}],
    };
  });

  function adjustPosition({nativeEvent}: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    playback.seekBy(direction * SKIP_INTERVAL_MS);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={elapsedSeconds}
        aria-valuetext={`${formatDuration(elapsedSeconds * 1000)} of ${formatDuration(durationMs)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustPosition}
        onLayout={onLayout}
        style={styles.bar}>
        <LoudnessBars
          levels={loudnessOverview}
          filledFraction={filledFraction}
        />
        {dragSeconds !== null && (
          <Animated.View
            style={[
              styles.bubble,
              {backgroundColor: colors.accent},
              bubbleStyle,
            ]}>
            <AppText weight="bold" color="onAccent" isCentered isCompact>
              {formatDuration(dragSeconds * 1000)}
            </AppText>
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: {height: sizes.touchTarget, justifyContent: 'center'},
  bubble: {
    position: 'absolute',
    bottom: sizes.touchTarget + spacing.xs,
    width: BUBBLE_WIDTH,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
