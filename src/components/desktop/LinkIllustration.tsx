import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {Icon} from '@/components/ui/Icon';
import type {ColorName} from '@/theme/palettes';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';

const DOT_PHASES = [0.2, 0.55, 0.9];
const CYCLE_DURATION_MS = 1400;
const MIN_DOT_OPACITY = 0.15;
const STROKE_WIDTH = 3.5;

export interface LinkIllustrationProps {
  link: 'still' | 'animated' | 'broken';
  color: ColorName;
}

interface LinkDotProps {
  phase: number;
  cycleProgress: SharedValue<number>;
  backgroundColor: string;
}

function LinkDot({
  phase,
  cycleProgress,
  backgroundColor,
}: LinkDotProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(MIN_DOT_OPACITY, (1 + phase - cycleProgress.get()) % 1),
  }));
  return <Animated.View style={[styles.dot, {backgroundColor}, fadeStyle]} />;
}

/** A computer and a phone, with the state of the link between them. */
export function LinkIllustration({
  link,
  color,
}: LinkIllustrationProps): ReactElement {
  const {colors} = useTheme();
  const cycleProgress = useSharedValue(0);
  const outline = {
    fill: 'none',
    stroke: colors.text,
    strokeWidth: STROKE_WIDTH,
  };

  useEffect(() => {
    if (link === 'animated') {
      const timing = {duration: CYCLE_DURATION_MS, easing: Easing.linear};
      cycleProgress.set(withRepeat(withTiming(1, timing), -1));
      return () => cycleProgress.set(0);
    }
  }, [link, cycleProgress]);

  return (
    <View aria-hidden style={styles.row}>
      <Svg width={68} height={62}>
        <G {...outline} strokeLinecap="round">
          <Rect x={2} y={2} width={64} height={44} rx={7} />
          <Path d="M34 46v13M21 59h26" />
        </G>
      </Svg>
      <View style={styles.link}>
        {link === 'broken' ? (
          <Icon name="x" size={26} color={color} />
        ) : (
          DOT_PHASES.map(phase => (
            <LinkDot
              key={phase}
              phase={phase}
              cycleProgress={cycleProgress}
              backgroundColor={colors[color]}
            />
          ))
        )}
      </View>
      <Svg width={36} height={56}>
        <Rect {...outline} x={2} y={2} width={32} height={52} rx={7} />
        <Circle cx={18} cy={45} r={2} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  link: {
    width: 92,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
  },
  dot: {width: 8, height: 8, borderRadius: radii.pill},
});
