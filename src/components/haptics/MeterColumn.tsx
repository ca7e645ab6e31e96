import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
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

interface SegmentProps {
  index: number;
  level: SharedValue<number>;
  color: string;
}

const Segment = memo(function MeterSegment({
  index,
  level,
  color,
}: SegmentProps): ReactElement {
  const unlitColor = useTheme().colors.tonalFill;
  const colorStyle = useAnimatedStyle(() => {
    const isLit = Math.round(100 * level.get()) > (100 * index) / SEGMENT_COUNT;
    return {backgroundColor: isLit ? color : unlitColor};
  });
  return <Animated.View style={[styles.segment, colorStyle]} />;
});

interface MeterColumnProps {
  haptics: HapticReadouts;
  channel: keyof MeterLevels;
  label: string;
  color: string;
}

/** The segments follow every tick on the UI thread; only the number renders, four times a second. */
export function MeterColumn({
  haptics,
  channel,
  label,
  color,
}: MeterColumnProps): ReactElement {
  const percent = useStore(haptics.sampledLevels, levels =>
    Math.round(100 * levels[channel]),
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
        <AppText variant="caption" weight="medium" isCompact>
          {percent}
        </AppText>
      </View>
      <View style={styles.segments}>
        {SEGMENT_INDICES.map(index => (
          <Segment
            key={index}
            index={index}
            level={haptics.levels[channel]}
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
