import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {animations, opacities} from '@/theme/tokens';

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it shrinks and dims while pressed, and dims when disabled. */
export function SpringPressable({
  style,
  disabled,
  onPressIn,
  onPressOut,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? opacities.disabled : 1;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity:
      restingOpacity *
      interpolate(pressProgress.get(), [0, 1], [1, opacities.pressed]),
    transform: [
      {
        scale: interpolate(
          pressProgress.get(),
          [0, 1],
          [1, animations.pressedScale],
        ),
      },
    ],
  }));

  return (
    <ReanimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={event => {
        pressProgress.set(withSpring(1, animations.pressSpring));
        onPressIn?.(event);
      }}
      onPressOut={event => {
        pressProgress.set(withSpring(0, animations.pressSpring));
        onPressOut?.(event);
      }}
      style={[style, feedbackStyle]}
    />
  );
}
