import {memo, useMemo, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useTheme} from '@/theme/ThemeContext';
import {buildBarsPath} from '@/utils/loudnessBars';
import {LeftClip} from './LeftClip';

const BAR_WIDTH = 3;
const BAR_SPACING = 5;
const UNFILLED_OPACITY = 0.26;

interface LoudnessBarsProps {
  /** Loudness over equal time spans, on any scale. An empty list draws a row of dots. */
  levels: ArrayLike<number>;
  /** 0 to 1. A shared value moves the fill without a React render. */
  filledFraction: number | DerivedValue<number>;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the caller carries the role and value. It takes the width of its parent. */
export const LoudnessBars = memo(function LoudnessBarsView({
  levels,
  filledFraction,
  height = 28,
  style,
}: LoudnessBarsProps): ReactElement {
  const {colors} = useTheme();
  const [{width}, onLayout] = useLayoutSize();
  const path = useMemo(
    () =>
      buildBarsPath(levels, {
        width,
        height,
        barWidth: BAR_WIDTH,
        barCount: Math.round(width / BAR_SPACING),
      }),
    [levels, width, height],
  );
  const fraction = useDerivedValue(() =>
    typeof filledFraction === 'number' ? filledFraction : filledFraction.get(),
  );

  function renderBars(opacity: number): ReactElement {
    return (
      <Svg width={width} height={height}>
        <Path
          d={path}
          stroke={colors.text}
          strokeOpacity={opacity}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    );
  }

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.bars, {height}, style]}>
      <View style={StyleSheet.absoluteFill}>
        {renderBars(UNFILLED_OPACITY)}
      </View>
      <LeftClip width={width} visibleFraction={fraction}>
        {renderBars(1)}
      </LeftClip>
    </View>
  );
});

const styles = StyleSheet.create({
  bars: {alignSelf: 'stretch', overflow: 'hidden', pointerEvents: 'none'},
});
