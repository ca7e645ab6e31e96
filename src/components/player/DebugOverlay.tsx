import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import type {HapticControls} from '@/hooks/haptics/useHapticController';
import {usePlatform} from '@/platform/PlatformContext';
import {overlayColors} from '@/theme/mediaOverlay';
import {ThemeContext, themes} from '@/theme/ThemeContext';
import {radii, sizes, spacing} from '@/theme/tokens';

/** The scheduler's timing figures, under the header. */
export function DebugOverlay({
  haptics,
}: {
  haptics: HapticControls;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const {operatingSystem} = usePlatform();
  const diagnostics = useStore(haptics.diagnostics);
  const shiftMs = Math.round(diagnostics.scheduleShiftMs);
  const figures = {
    'Reported latency': `${Math.round(diagnostics.reportedLatencyMs)} ms`,
    'Schedule shift': `${shiftMs > 0 ? '+' : ''}${shiftMs} ms`,
    Drift: `${Math.round(diagnostics.driftMs)} ms`,
    Reschedules: diagnostics.rescheduleCount,
    'Late events dropped': diagnostics.droppedEventCount,
  };
  const offsets = {
    top: insets.top + sizes.rowHeight + spacing.xs,
    left: insets.left + sizes.sidePadding,
  };

  return (
    <ThemeContext value={themes.dark}>
      <View style={[styles.overlay, offsets]}>
        {Object.entries(figures).map(([name, value]) => (
          <View
            key={name}
            accessible
            aria-label={`${name}: ${value}`}
            style={styles.figure}>
            <AppText variant="caption" isCompact>
              {name}
            </AppText>
            <AppText variant="caption" weight="bold" isCompact>
              {value}
            </AppText>
          </View>
        ))}
        {operatingSystem === 'android' && (
          <AppText variant="caption" color="secondaryText" isCompact>
            The player's clock includes latency.
          </AppText>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    minWidth: 208,
    gap: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: overlayColors.textBox,
    pointerEvents: 'none',
  },
  figure: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
});
