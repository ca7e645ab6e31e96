import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LoudnessBars} from '@/components/timeline/LoudnessBars';
import {AppText} from '@/components/ui/AppText';
import {spacing} from '@/theme/tokens';

const LEVEL_COUNT = 120;

// The item's loudness is unknown until its analysis ends, so the bars follow a fixed, tapered wave.
const WAVE_LEVELS = Array.from({length: LEVEL_COUNT}, (_, index) => {
  const position = index / (LEVEL_COUNT - 1);
  const taper = Math.min(1, 8 * position, 8 * (1 - position));
  return taper * (3 + Math.sin(15 * position) + 0.5 * Math.sin(41 * position));
});

export function ImportProgressBar({percent}: {percent: number}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Import progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}>
      <AppText variant="display" isCentered isCompact>
        {`${percent}%`}
      </AppText>
      <LoudnessBars levels={WAVE_LEVELS} filledFraction={percent / 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {width: '100%', maxWidth: 300, gap: spacing.sm, marginTop: spacing.md},
});
