import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '@/theme/ThemeContext';
import {animations} from '@/theme/tokens';

// The bar is visible from the first moment, before the server has answered.
const MIN_PERCENT = 20;

/** Fills its parent from the left. */
export function LoadProgressBar({progress}: {progress: number}): ReactElement {
  const {colors} = useTheme();
  const percent = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.max(percent, MIN_PERCENT)}%`, animations.fade),
  }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading page"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.bar,
        {backgroundColor: colors.tonalFill, borderBottomColor: colors.accent},
        widthStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {position: 'absolute', top: 0, left: 0, bottom: 0, borderBottomWidth: 2},
});
