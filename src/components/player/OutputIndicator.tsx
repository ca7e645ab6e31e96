import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '@/components/ui/AppText';
import {Icon, type GlyphName} from '@/components/ui/Icon';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {useOutputRoute} from '@/hooks/haptics/useOutputRoute';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useSetting} from '@/hooks/useSetting';
import type {PlaybackController} from '@/services/playback/PlaybackController';
import {useTheme} from '@/theme/ThemeContext';
import {radii, sizes, spacing} from '@/theme/tokens';

interface OutputAppearance {
  name: string;
  icon: GlyphName;
  note?: string;
}

const OUTPUT_APPEARANCES = {
  speaker: {name: 'Speaker', icon: 'volume-2', note: 'aloud'},
  headphones: {name: 'Headphones', icon: 'headphones'},
  bluetooth: {name: 'Bluetooth', icon: 'bluetooth'},
  muted: {name: 'Silent', icon: 'volume-x'},
  volumeZero: {name: 'Silent', icon: 'volume', note: 'volume 0'},
} satisfies Record<string, OutputAppearance>;

/** Shows where the sound goes, and mutes it. It is filled while other people can hear the sound. */
export function OutputIndicator({
  playback,
}: {
  playback: PlaybackController;
}): ReactElement {
  const {colors} = useTheme();
  const route = useOutputRoute();
  const [isMuted, setIsMuted] = useSetting('isMuted');
  const status = useStore(playback.state, state => state.status);
  const unmutedOutput = route.isVolumeZero ? 'volumeZero' : route.kind;
  const output = isMuted ? 'muted' : unmutedOutput;
  const {name, icon, note}: OutputAppearance = OUTPUT_APPEARANCES[output];
  const label = note ? `Sound: ${name}, ${note}` : `Sound: ${name}`;
  const isAudibleToOthers = output === 'speaker' && status === 'playing';
  const contentColor = isAudibleToOthers ? 'background' : 'text';
  const backgroundColor = isAudibleToOthers ? colors.text : colors.tonalFill;
  useAnnouncement(label);

  return (
    <SpringPressable
      aria-label={label}
      accessibilityHint={isMuted ? 'Turns the sound on' : 'Mutes the sound'}
      onPress={() => setIsMuted(!isMuted)}
      style={styles.target}>
      <View style={[styles.pill, {backgroundColor}]}>
        <Icon name={icon} size={15} color={contentColor} />
        <AppText
          variant="caption"
          weight="semibold"
          color={contentColor}
          isCompact>
          {name}
        </AppText>
        {note && (
          <AppText
            variant="caption"
            color={contentColor}
            isCompact
            numberOfLines={1}
            style={styles.note}>
            {`· ${note}`}
          </AppText>
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: {flexShrink: 1, height: sizes.touchTarget, justifyContent: 'center'},
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  note: {flexShrink: 1, marginLeft: -2},
});
