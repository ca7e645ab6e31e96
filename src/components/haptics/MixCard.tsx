import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MixSlider} from '@/components/ui/MixSlider';
import type {HapticControls} from '@/hooks/haptics/useHapticController';
import type {LayerLabelSet} from '@/theme/layerLabels';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {HapticMeter} from './HapticMeter';

interface MixCardProps {
  haptics: HapticControls;
  labelSet: LayerLabelSet;
  mix: number;
  /** Called on release. The steps of a drag go straight to `haptics`. */
  onMixCommit(mix: number): void;
  isDisabled?: boolean;
}

export function MixCard({
  haptics,
  labelSet,
  mix,
  onMixCommit,
  isDisabled,
}: MixCardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.tonalFill}]}>
      <HapticMeter haptics={haptics} labelSet={labelSet} />
      <View style={[styles.divider, {backgroundColor: colors.tonalFill}]} />
      <MixSlider
        labelSet={labelSet}
        value={mix}
        onChange={haptics.setLiveMix}
        onCommit={onMixCommit}
        isDisabled={isDisabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target provides the bottom padding.
  card: {
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  divider: {height: 1, marginVertical: spacing.md},
});
