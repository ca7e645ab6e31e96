import {memo, useId, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, Ellipse, RadialGradient, Stop} from 'react-native-svg';
import type {LayoutSize} from '@/hooks/useLayoutSize';
import {useTheme} from '@/theme/ThemeContext';

const FADE_WIDTH = 44;
const OVERHANG = 40;

/**
 * Fades both sides of a view of the given size into the background colour. The fades are
 * ellipses that reach above and below the view, so they leave no edge on a tinted backdrop.
 */
export const EdgeFade = memo(function EdgeFadeView({
  width,
  height,
}: LayoutSize): ReactElement {
  const {background} = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg width={width} height={height + 2 * OVERHANG} style={styles.fade}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.3} stopColor={background} stopOpacity={0.85} />
          <Stop offset={1} stopColor={background} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {['0%', '100%'].map(centreX => (
        <Ellipse
          key={centreX}
          cx={centreX}
          cy="50%"
          rx={FADE_WIDTH}
          ry={height / 2 + OVERHANG}
          fill={`url(#${gradientId})`}
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  fade: {position: 'absolute', top: -OVERHANG},
});
