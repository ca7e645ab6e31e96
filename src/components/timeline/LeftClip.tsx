import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

interface LeftClipProps {
  /** The width of the parent, which this view fills. */
  width: number;
  visibleFraction: DerivedValue<number>;
  children: ReactNode;
}

/** Shows only the left part of its children. */
export function LeftClip({
  width,
  visibleFraction,
  children,
}: LeftClipProps): ReactElement {
  const hiddenWidth = useDerivedValue(() =>
    Math.round((1 - visibleFraction.get()) * width),
  );
  // Opposite translations move the clipping edge without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -hiddenWidth.get()}],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{translateX: hiddenWidth.get()}],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
});
