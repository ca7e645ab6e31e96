import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {GradientFill} from '@/components/ui/GradientFill';
import {getArtworkGradient} from '@/theme/artworkGradients';
import {darkPalette} from '@/theme/palettes';
import {buildBarsPath} from '@/utils/loudnessBars';

const BAR_LAYOUT = {width: 72, height: 44, barWidth: 2.8, barCount: 15};
// A square of 100 units with the bars at its centre.
const VIEW_BOX = '-14 -28 100 100';

interface WaveformArtworkProps {
  /** Selects the gradient. */
  mediaId: string;
  /** Loudness over equal time spans, on any scale. An empty list draws a row of dots. */
  levels: ArrayLike<number>;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** The artwork of an item without a cover: its own waveform on a gradient. */
export function WaveformArtwork({
  mediaId,
  levels,
  style,
}: WaveformArtworkProps): ReactElement {
  const path = useMemo(() => buildBarsPath(levels, BAR_LAYOUT), [levels]);
  return (
    <View aria-hidden style={[styles.artwork, style]}>
      <GradientFill colors={getArtworkGradient(mediaId)} direction="diagonal" />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path
            d={path}
            stroke={darkPalette.accent}
            strokeOpacity={0.92}
            strokeWidth={BAR_LAYOUT.barWidth}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {overflow: 'hidden'},
});
