import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '@/theme/ThemeContext';
import {animations, radii, spacing} from '@/theme/tokens';

// The bar is visible from the first moment, before the server has answered.
const MIN_PERCENT = 15;

/** A line along the straight part of the bottom edge of the address pill. */
export function LoadProgressBar({progress}: {progress: number}): ReactElement {
  const {colors} = useTheme();
  const percent = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.max(percent, MIN_PERCENT)}%`, animations.fade),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading page"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.strongFill}]}>
      <Animated.View
        style={[styles.bar, {backgroundColor: colors.accent}, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: 0,
    borderRadius: radii.pill,
  },
  bar: {height: 3, borderRadius: radii.pill},
});
