import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {MediaClock} from '@/haptics/MediaClock';
import {usePositionValue} from '@/hooks/player/usePositionValue';
import {TIMING_CLICKS} from '@/services/timingClicks';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';

const FADE_MS = 300;

interface TimingPulseProps {
  clock: MediaClock;
  /** The scheduler's output offset, so that the flash coincides with the tap. */
  delayMs: number;
  isPlaying: boolean;
}

/** A disc that lights up at each click, once a second. */
export function TimingPulse({
  clock,
  delayMs,
  isPlaying,
}: TimingPulseProps): ReactElement {
  const {colors} = useTheme();
  const position = usePositionValue(clock, delayMs);
  const flashStyle = useAnimatedStyle(() => {
    const sinceClickMs =
      (position.get() - TIMING_CLICKS.firstClickMs) % TIMING_CLICKS.intervalMs;
    return {
      opacity:
        isPlaying && sinceClickMs >= 0
          ? Math.max(0, 1 - sinceClickMs / FADE_MS)
          : 0,
    };
  });
  const ringStyle = [styles.ring, {backgroundColor: colors.tonalFill}];

  return (
    <View aria-hidden style={ringStyle}>
      <View style={ringStyle}>
        <View style={[styles.disc, {backgroundColor: colors.strongFill}]}>
          <Animated.View
            style={[styles.disc, {backgroundColor: colors.text}, flashStyle]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {padding: spacing.lg, borderRadius: radii.pill},
  disc: {width: 88, height: 88, borderRadius: radii.pill},
});
