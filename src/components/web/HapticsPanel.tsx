import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {MixSlider} from '@/components/ui/MixSlider';
import {TipBanner} from '@/components/ui/TipBanner';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {usePageHaptics} from '@/hooks/web/usePageHaptics';
import type {BrowserSession} from '@/services/web/BrowserSession';
import {useTheme} from '@/theme/ThemeContext';
import {sizes, spacing} from '@/theme/tokens';
import {HapticsSwitch} from './HapticsSwitch';

const STATUS_MESSAGES = {
  noEngine: "This phone can't play vibrations.",
  none: 'This page has no haptics.',
  loading: 'Looking for haptics…',
  failed: "This site's haptics couldn't be loaded.",
};

interface HapticsPanelProps {
  session: BrowserSession;
  /** The page. */
  children: ReactNode;
}

/** Floats the tip over the page, and puts the switch and the mix slider beneath it. */
export function HapticsPanel({
  session,
  children,
}: HapticsPanelProps): ReactElement {
  const {colors} = useTheme();
  const haptics = usePageHaptics(session);
  const {status} = haptics;
  useAnnouncement(status === 'failed' ? STATUS_MESSAGES.failed : null);

  return (
    <>
      <View style={styles.page}>
        {children}
        {haptics.isTipVisible && (
          <TipBanner
            message="This site has haptics"
            action={{
              label: 'Turn on haptics',
              onPress: () => haptics.setIsOn(true),
            }}
            onDismiss={haptics.dismissTip}
            style={styles.tip}
          />
        )}
      </View>
      <View
        style={[
          styles.bar,
          {backgroundColor: colors.surface, borderTopColor: colors.strongFill},
        ]}>
        <HapticsSwitch
          isOn={haptics.isOn}
          isVibrating={haptics.isVibrating}
          isDisabled={status !== 'ready'}
          onChange={haptics.setIsOn}
        />
        {status === 'ready' ? (
          <View style={styles.slider}>
            <MixSlider
              labelSet="rumbleBuzz"
              value={haptics.mix}
              onChange={haptics.setLiveMix}
              onCommit={haptics.commitMix}
              isDisabled={!haptics.isOn}
            />
          </View>
        ) : (
          <AppText
            color={status === 'failed' ? 'error' : 'secondaryText'}
            isCompact
            style={styles.message}>
            {STATUS_MESSAGES[status]}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  tip: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg + spacing.xs,
    paddingHorizontal: sizes.sidePadding,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  // The negative margin keeps the bar, and so the page, the same height with and without the slider.
  slider: {flex: 1, marginBottom: -spacing.sm},
  message: {flex: 1},
});
