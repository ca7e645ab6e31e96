import {memo, type ReactElement} from 'react';
import {PixelRatio, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, {G} from 'react-native-svg';
import {
  BassLayer,
  MelodyLayer,
  TapsLayer,
} from '@/components/timeline/TimelineLayers';
import type {PerChannel} from '@/haptics/mixing';
import type {GraphTile} from '@/hooks/player/useGraphTiles';
import {clampValue} from '@/utils/clampValue';

// A layer that is mixed out stays faintly visible, to show what the slider would bring back.
const MIN_LAYER_OPACITY = 0.2;
// The gain of both layers when the slider is in the middle.
const FULL_OPACITY_GAIN = 0.5;

function getLayerOpacity(gain: number): number {
  return clampValue(gain / FULL_OPACITY_GAIN, MIN_LAYER_OPACITY, 1);
}

interface TimelineTileProps {
  tile: GraphTile;
  gains: PerChannel<number>;
  /** The media time at the left edge of the graph. */
  windowStartMs: DerivedValue<number>;
}

export const TimelineTile = memo(function TimelineTileView({
  tile: {viewport, paths},
  gains,
  windowStartMs,
}: TimelineTileProps): ReactElement {
  const {startMs, durationMs, width, height} = viewport;
  const pixelRatio = PixelRatio.get();
  const scrollStyle = useAnimatedStyle(() => {
    const x = ((startMs - windowStartMs.get()) / durationMs) * width;
    // An edge between two pixels would show as a seam.
    return {transform: [{translateX: Math.round(x * pixelRatio) / pixelRatio}]};
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
      <Svg width={width} height={height}>
        <G opacity={getLayerOpacity(gains.bass)}>
          <BassLayer paths={paths} graphHeight={height} />
        </G>
        <G opacity={getLayerOpacity(gains.taps)}>
          <TapsLayer paths={paths} />
        </G>
        <G opacity={getLayerOpacity(gains.main)}>
          <MelodyLayer paths={paths} />
        </G>
      </Svg>
    </Animated.View>
  );
});
