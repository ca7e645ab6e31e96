import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {HapticReadouts} from '@/hooks/haptics/useHapticReadouts';
import {LAYER_LABELS, type LayerLabelSet} from '@/theme/layerLabels';
import {useTheme} from '@/theme/ThemeContext';
import {spacing} from '@/theme/tokens';
import {MeterColumn} from './MeterColumn';

interface HapticMeterProps {
  haptics: HapticReadouts;
  labelSet: LayerLabelSet;
}

/** The live level of each channel, 0 to 100, after the mix and the intensity setting. */
export function HapticMeter({
  haptics,
  labelSet,
}: HapticMeterProps): ReactElement {
  const {colors} = useTheme();
  const labels = LAYER_LABELS[labelSet];
  return (
    <View style={styles.meter}>
      <MeterColumn
        haptics={haptics}
        channel="bass"
        label={labels.bass}
        color={colors.bass}
      />
      <MeterColumn
        haptics={haptics}
        channel="taps"
        label="Taps"
        color={colors.text}
      />
      <MeterColumn
        haptics={haptics}
        channel="main"
        label={labels.main}
        color={colors.voice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', gap: spacing.md},
});
