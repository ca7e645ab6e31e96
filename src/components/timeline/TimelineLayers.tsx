import {useId, type ReactElement} from 'react';
import {Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';
import {useTheme} from '@/theme/ThemeContext';
import {
  GRAPH_LANES,
  TAP_STROKE_WIDTH,
  WEAK_TAP_OPACITY,
  type TimelinePaths,
} from '@/utils/timelinePaths';

interface LayerProps {
  paths: TimelinePaths;
}

export function MelodyLayer({paths}: LayerProps): ReactElement {
  const {colors} = useTheme();
  return <Path d={paths.melody} fill={colors.voice} />;
}

export function TapsLayer({paths}: LayerProps): ReactElement {
  const {colors} = useTheme();
  return (
    <G
      stroke={colors.text}
      strokeWidth={TAP_STROKE_WIDTH}
      strokeLinecap="round">
      <Path d={paths.strongTaps} />
      <Path d={paths.weakTaps} strokeOpacity={WEAK_TAP_OPACITY} />
    </G>
  );
}

export function BassLayer({
  paths,
  graphHeight,
}: LayerProps & {graphHeight: number}): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={GRAPH_LANES.bass.top * graphHeight}
          y2={GRAPH_LANES.bass.bottom * graphHeight}>
          <Stop offset={0.1} stopColor={colors.bass} />
          <Stop offset={1} stopColor={colors.bass} stopOpacity={0.15} />
        </LinearGradient>
      </Defs>
      <Path d={paths.bass} fill={`url(#${gradientId})`} />
    </>
  );
}
