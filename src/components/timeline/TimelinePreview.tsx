import {useId, useMemo, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, G, LinearGradient, Mask, Rect, Stop} from 'react-native-svg';
import {FRAME_DURATION_MS, type TimelineFrames} from '@/haptics/timelineTypes';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {buildTimelinePaths} from '@/utils/timelinePaths';
import {BassLayer, MelodyLayer, TapsLayer} from './TimelineLayers';

const EDGE_FADE_FRACTION = 0.08;

interface TimelinePreviewProps {
  /** All of these frames are drawn. Null leaves the space empty while they load. */
  frames: TimelineFrames | null;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
}

/** A still graph whose edges fade into any background. */
export function TimelinePreview({
  frames,
  style,
}: TimelinePreviewProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const gradientId = useId();
  const maskId = useId();
  const paths = useMemo(
    () =>
      frames &&
      buildTimelinePaths(frames, {
        startMs: frames.startFrameIndex * FRAME_DURATION_MS,
        durationMs: frames.mainIntensity.length * FRAME_DURATION_MS,
        ...size,
      }),
    [frames, size],
  );

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.preview, style]}>
      {paths && size.width > 0 && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
              <Stop offset={0} stopColor="white" stopOpacity={0} />
              <Stop offset={EDGE_FADE_FRACTION} stopColor="white" />
              <Stop offset={1 - EDGE_FADE_FRACTION} stopColor="white" />
              <Stop offset={1} stopColor="white" stopOpacity={0} />
            </LinearGradient>
            <Mask id={maskId} maskUnits="userSpaceOnUse" x={0} y={0} {...size}>
              <Rect {...size} fill={`url(#${gradientId})`} />
            </Mask>
          </Defs>
          <G mask={`url(#${maskId})`}>
            <BassLayer paths={paths} graphHeight={size.height} />
            <TapsLayer paths={paths} />
            <MelodyLayer paths={paths} />
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {pointerEvents: 'none'},
});
