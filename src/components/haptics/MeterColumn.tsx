import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import type {MeterLevels} from '@/haptics/meterLevels';
import type {HapticReadouts} from '@/hooks/haptics/useHapticReadouts';
import {useTheme} from '@/theme/ThemeContext';
import {spacing} from '@/theme/tokens';

const SEGMENT_COUNT = 10;
const SEGMENT_INDICES = Array.from(
  {length: SEGMENT_COUNT},
  (_, index) => index,
);
const PEAK_OPACITY = 0.5;

function countSegments(level: number): number {
  'worklet';
  return Math.ceil((Math.round(100 * level) * SEGMENT_COUNT) / 100);
}

interface SegmentProps {
  index: number;
  litCount: DerivedValue<number>;
  peakCount: DerivedValue<number>;
  color: string;
}

const Segment = memo(function MeterSegment({
  index,
  litCount,
  peakCount,
  color,
}: SegmentProps): ReactElement {
  const unlitColor = useTheme().colors.tonalFill;
  const colorStyle = useAnimatedStyle(() =>
    index < peakCount.get()
      ? {
          backgroundColor: color,
          opacity: index < litCount.get() ? 1 : PEAK_OPACITY,
        }
      : {backgroundColor: unlitColor, opacity: 1},
  );
  return <Animated.View style={[styles.segment, colorStyle]} />;
});

const PeakText = memo(function PeakTextView({
  percent,
}: {
  percent: DerivedValue<number>;
}): ReactElement {
  return (
    <AppText variant="caption" weight="medium" isCompact>
      <Animated.Text>{percent}</Animated.Text>
    </AppText>
  );
});

interface MeterColumnProps {
  haptics: HapticReadouts;
  channel: keyof MeterLevels;
  label: string;
  color: string;
}

/**
 * A peak meter: bright segments show the level, and the number and dim segments its recent peak.
 * These update on the UI thread. Only the accessibility value renders, four times a second.
 */
export function MeterColumn({
  haptics,
  channel,
  label,
  color,
}: MeterColumnProps): ReactElement {
  const percent = useStore(haptics.sampledLevels, levels =>
    Math.round(100 * levels[channel]),
  );
  const {peakLevels} = haptics;
  const level = haptics.levels[channel];
  const litCount = useDerivedValue(() => countSegments(level.get()));
  const peakCount = useDerivedValue(() =>
    countSegments(peakLevels.get()[channel]),
  );
  const peakPercent = useDerivedValue(() =>
    Math.round(100 * peakLevels.get()[channel]),
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${label} level`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.column}>
      <View style={styles.header}>
        <AppText
          variant="caption"
          color="secondaryText"
          isCompact
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        <PeakText percent={peakPercent} />
      </View>
      <View style={styles.segments}>
        {SEGMENT_INDICES.map(index => (
          <Segment
            key={index}
            index={index}
            litCount={litCount}
            peakCount={peakCount}
            color={color}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, gap: spacing.xs},
  header: {flexDirection: 'row', gap: spacing.xs},
  label: {flex: 1},
  segments: {flexDirection: 'row', gap: 2},
  segment: {flex: 1, height: 8, borderRadius: 2},
});
