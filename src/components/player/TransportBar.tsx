import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {RoundPressable} from '@/components/ui/RoundPressable';
import type {PlaybackController} from '@/services/playback/PlaybackController';
import {useTheme} from '@/theme/ThemeContext';
import {spacing} from '@/theme/tokens';
import {PlayButton} from './PlayButton';
import {SkipButton} from './SkipButton';

interface TransportBarProps {
  playback: PlaybackController;
  playButtonSize?: number;
}

export function TransportBar({
  playback,
  playButtonSize,
}: TransportBarProps): ReactElement {
  const {colors} = useTheme();
  const isRepeating = useStore(playback.state, state => state.isRepeating);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="skip-back"
        label="Replay"
        isDisabled={!playback.isPlayable}
        onPress={() => playback.replay()}
      />
      <SkipButton playback={playback} direction="back" />
      <PlayButton playback={playback} size={playButtonSize} />
      <SkipButton playback={playback} direction="forward" />
      <RoundPressable
        role="switch"
        aria-label="Repeat"
        aria-checked={isRepeating}
        onPress={() => playback.setRepeating(!isRepeating)}
        style={isRepeating && {backgroundColor: colors.strongFill}}>
        <Icon
          name="repeat"
          size={20}
          color={isRepeating ? 'text' : 'secondaryText'}
        />
      </RoundPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
    marginTop: spacing.xs,
  },
});
