import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {
  SKIP_INTERVAL_MS,
  type PlaybackController,
} from '@/services/playback/PlaybackController';
import {radii, sizes} from '@/theme/tokens';

const SKIP_SECONDS = SKIP_INTERVAL_MS / 1000;

interface SkipButtonProps {
  playback: PlaybackController;
  direction: 'back' | 'forward';
  style?: StyleProp<ViewStyle>;
}

export function SkipButton({
  playback,
  direction,
  style,
}: SkipButtonProps): ReactElement {
  const isForward = direction === 'forward';
  return (
    <SpringPressable
      aria-label={`Skip ${direction} ${SKIP_SECONDS} seconds`}
      onPress={() =>
        playback.seekBy(isForward ? SKIP_INTERVAL_MS : -SKIP_INTERVAL_MS)
      }
      style={[styles.button, style]}>
      <Icon name={isForward ? 'rotate-cw' : 'rotate-ccw'} size={30} />
      <AppText weight="bold" allowFontScaling={false} style={styles.seconds}>
        {SKIP_SECONDS}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  seconds: {position: 'absolute', fontSize: 10, lineHeight: 14},
});
