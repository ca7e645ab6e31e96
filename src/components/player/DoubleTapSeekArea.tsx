import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {
  SKIP_INTERVAL_MS,
  type PlaybackController,
} from '@/services/playback/PlaybackController';
import {overlayColors} from '@/theme/mediaOverlay';
import {radii, spacing} from '@/theme/tokens';

// A single tap takes effect only after this delay.
const DOUBLE_TAP_DELAY_MS = 250;
const READOUT_DURATION_MS = 900;

interface DoubleTapSeekAreaProps {
  playback: PlaybackController;
  isSeekEnabled: boolean;
  onSingleTap(): void;
}

/** Fills its parent. A double tap skips back on the left half and forward on the right half. */
export function DoubleTapSeekArea({
  playback,
  isSeekEnabled,
  onSingleTap,
}: DoubleTapSeekAreaProps): ReactElement {
  const [{width}, onLayout] = useLayoutSize();
  /** The sum of the latest skips in one direction. */
  const [skippedMs, setSkippedMs] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setSkippedMs(0), READOUT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [skippedMs]);

  function skipTowardsTap({x}: {x: number}): void {
    const offsetMs = x < width / 2 ? -SKIP_INTERVAL_MS : SKIP_INTERVAL_MS;
    playback.seekBy(offsetMs);
    setSkippedMs(sumMs =>
      Math.sign(sumMs) === Math.sign(offsetMs) ? sumMs + offsetMs : offsetMs,
    );
  }

  const doubleTap = useTapGesture({
    disableReanimated: true,
    enabled: isSeekEnabled,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    onActivate: skipTowardsTap,
  });
  const singleTap = useTapGesture({
    disableReanimated: true,
    onActivate: onSingleTap,
  });
  const gesture = useExclusiveGestures(doubleTap, singleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        onLayout={onLayout}
        style={[StyleSheet.absoluteFill, styles.area]}>
        {skippedMs !== 0 && (
          <View style={[styles.readout, skippedMs > 0 && styles.rightReadout]}>
            <Icon name={skippedMs > 0 ? 'fast-forward' : 'rewind'} size={18} />
            <AppText variant="section" isCompact selectable={false}>
              {`${Math.abs(skippedMs) / 1000} s`}
            </AppText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {justifyContent: 'center', paddingHorizontal: '12%'},
  readout: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.textBox,
  },
  rightReadout: {alignSelf: 'flex-end'},
});
