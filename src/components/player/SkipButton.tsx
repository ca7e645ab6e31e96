import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '@/components/ui/AppText';
import {RoundPressable} from '@/components/ui/RoundPressable';
import {
  SKIP_INTERVAL_MS,
  type PlaybackController,
} from '@/services/playback/PlaybackController';
import {useTheme} from '@/theme/ThemeContext';

const SKIP_SECONDS = SKIP_INTERVAL_MS / 1000;
// Feather's circular arrows leave no room for a number.
const ARROW_PATHS = {
  back: 'M15.5 1.5L12 5l3.5 3.5M12 5h4a11 11 0 1 1-9 4.7',
  forward: 'M16.5 1.5L20 5l-3.5 3.5M20 5h-4a11 11 0 1 0 9 4.7',
};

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
  const {colors} = useTheme();
  const isForward = direction === 'forward';
  return (
    <RoundPressable
      aria-label={`Skip ${direction} ${SKIP_SECONDS} seconds`}
      onPress={() =>
        playback.seekBy(isForward ? SKIP_INTERVAL_MS : -SKIP_INTERVAL_MS)
      }
      style={style}>
      <Svg aria-hidden width={32} height={32}>
        <Path
          d={ARROW_PATHS[direction]}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText weight="bold" allowFontScaling={false} style={styles.seconds}>
        {SKIP_SECONDS}
      </AppText>
    </RoundPressable>
  );
}

const styles = StyleSheet.create({
  seconds: {position: 'absolute', fontSize: 10, lineHeight: 14},
});
