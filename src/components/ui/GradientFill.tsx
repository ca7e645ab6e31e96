import {useId, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const END_POINTS = {
  vertical: {x2: 0, y2: 1},
  horizontal: {x2: 1, y2: 0},
  diagonal: {x2: 0.8, y2: 1},
};

interface GradientFillProps {
  /** Opaque colours, evenly spaced. */
  colors: readonly string[];
  /** One opacity per colour. */
  opacities?: readonly number[];
  direction?: keyof typeof END_POINTS;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent, unless `style` limits it, and ignores touches. */
export function GradientFill({
  colors,
  opacities,
  direction = 'vertical',
  style,
}: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            {...END_POINTS[direction]}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {pointerEvents: 'none'},
});
