import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {useTheme} from '@/theme/ThemeContext';
import {animations, radii, sizes, spacing} from '@/theme/tokens';

const HOLD_DURATION_MS = 800;
// The fill tells the user how long to hold, so it also runs with reduced motion.
const HOLD_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const UNLOCK_ACTIONS = [{name: 'activate', label: 'Unlock'}];

export function UnlockButton({onUnlock}: {onUnlock(): void}): ReactElement {
  const {colors} = useTheme();
  const holdProgress = useSharedValue(0);

  // Unlike Pressable, a gesture handler keeps working while a palm touches another part of the screen.
  const holdGesture = useLongPressGesture({
    minDuration: HOLD_DURATION_MS,
    maxDistance: sizes.touchTarget,
    onBegin: () => {
      'worklet';
      holdProgress.set(withTiming(1, HOLD_ANIMATION));
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(onUnlock);
    },
    onFinalize: () => {
      'worklet';
      holdProgress.set(withTiming(0, animations.fade));
    },
  });
  const progressStyle = useAnimatedStyle(() => ({
    width: `${100 * holdProgress.get()}%`,
  }));

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="button"
        aria-label="Hold to unlock"
        accessibilityActions={UNLOCK_ACTIONS}
        onAccessibilityAction={() => onUnlock()}
        onAccessibilityTap={() => onUnlock()}
        style={[styles.button, {backgroundColor: colors.strongFill}]}>
        <Animated.View
          style={[
            styles.progress,
            {backgroundColor: colors.strongFill},
            progressStyle,
          ]}
        />
        <Icon name="lock" size={18} />
        <AppText weight="semibold" isCompact selectable={false}>
          Hold to unlock
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  progress: {position: 'absolute', top: 0, bottom: 0, left: 0},
});
