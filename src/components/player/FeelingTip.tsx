import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TipBanner} from '@/components/ui/TipBanner';
import {useOneTimeTip} from '@/hooks/useOneTimeTip';
import {sizes, spacing} from '@/theme/tokens';

/** Offers the "What am I feeling?" guide until the user opens or dismisses it. */
export function FeelingTip({
  onOpenGuide,
}: {
  onOpenGuide(): void;
}): ReactElement | null {
  const {isTipVisible, dismissTip} = useOneTimeTip('feelingGuide');
  if (!isTipVisible) {
    return null;
  }

  function openGuide(): void {
    dismissTip();
    onOpenGuide();
  }

  return (
    <TipBanner
      message="What am I feeling?"
      action={{label: 'Learn', onPress: openGuide}}
      onDismiss={dismissTip}
      style={styles.tip}
    />
  );
}

const styles = StyleSheet.create({
  tip: {marginHorizontal: sizes.sidePadding, marginBottom: spacing.xs},
});
