import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import {LeftClip} from '@/components/timeline/LeftClip';
import {computeGains} from '@/haptics/mixing';
import {TILE_DURATION_MS, useGraphTiles} from '@/hooks/player/useGraphTiles';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useSetting} from '@/hooks/useSetting';
import {useTheme} from '@/theme/ThemeContext';
import {EdgeFade} from './EdgeFade';
import {TimelineTile} from './TimelineTile';

const PLAYHEAD_FRACTION = 0.34;
const PLAYHEAD_WIDTH = 2;
const FUTURE_OPACITY = 0.55;

/**
 * The vibration scrolls under a fixed playhead. With reduced motion, the playhead
 * crosses one still tile at a time instead. It fills its parent.
 */
export function TimelineGraph({
  session: {timeline, playback, positionMs, voiceBass},
}: {
  session: PlayerSession;
}): ReactElement {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const [intensity] = useSetting('intensity');
  const [tapFilter] = useSetting('tapFilter');
  const [size, onLayout] = useLayoutSize();
  const tiles = useGraphTiles(playback.clock, {timeline, size, tapFilter});
  const gains = useMemo(
    () => computeGains({mix: voiceBass, intensity, tapFilter}),
    [voiceBass, intensity, tapFilter],
  );

  const playheadFraction = useDerivedValue(() =>
    isMotionReduced
      ? (Math.max(0, positionMs.get()) / TILE_DURATION_MS) % 1
      : PLAYHEAD_FRACTION,
  );
  const windowStartMs = useDerivedValue(
    () => positionMs.get() - playheadFraction.get() * TILE_DURATION_MS,
  );
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{translateX: playheadFraction.get() * size.width}],
  }));

  const tileViews = tiles.map(tile => (
    <TimelineTile
      key={tile.viewport.startMs}
      tile={tile}
      gains={gains}
      windowStartMs={windowStartMs}
    />
  ));

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, styles.graph]}>
      <View style={[styles.baseline, {backgroundColor: colors.tonalFill}]} />
      <View style={[StyleSheet.absoluteFill, styles.window]}>
        <View style={[StyleSheet.absoluteFill, styles.future]}>
          {tileViews}
        </View>
        <LeftClip width={size.width} visibleFraction={playheadFraction}>
          {tileViews}
        </LeftClip>
      </View>
      <EdgeFade {...size} />
      <Animated.View
        style={[styles.playhead, {backgroundColor: colors.text}, playheadStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  graph: {pointerEvents: 'none'},
  baseline: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 1},
  window: {overflow: 'hidden'},
  future: {opacity: FUTURE_OPACITY},
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    borderRadius: PLAYHEAD_WIDTH / 2,
  },
});
