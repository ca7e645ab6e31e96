import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TimelinePreview} from '@/components/timeline/TimelinePreview';
import {AppText} from '@/components/ui/AppText';
import {GradientFill} from '@/components/ui/GradientFill';
import {PlayDisc} from '@/components/ui/PlayDisc';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {useSampleFrames} from '@/hooks/library/useSampleFrames';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';
import {SAMPLE_ITEM} from '@/services/library/sampleItem';
import {brandGradient} from '@/theme/palettes';
import {themes, ThemeContext} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {formatDuration} from '@/utils/formatDuration';

const PLAY_BUTTON_SIZE = 52;

interface SampleCardProps {
  isTall?: boolean;
  onOpen(options: {shouldAutoplay: boolean}): void;
}

/** The pinned Sample. It is dark in both themes. */
export function SampleCard({isTall, onOpen}: SampleCardProps): ReactElement {
  const frames = useSampleFrames();
  const {supportsHaptics} = useDeviceCheck();
  const description = supportsHaptics
    ? `Music and game sounds · ${formatDuration(SAMPLE_ITEM.durationMs)}`
    : "Playing is off: this phone can't vibrate";

  return (
    <ThemeContext value={themes.dark}>
      <View>
        <SpringPressable
          aria-label={SAMPLE_ITEM.title}
          accessibilityHint={description}
          onPress={() => onOpen({shouldAutoplay: false})}
          style={styles.card}>
          <GradientFill colors={brandGradient} direction="diagonal" />
          <TimelinePreview
            frames={frames}
            style={isTall ? styles.tallGraph : styles.graph}
          />
          <View style={styles.texts}>
            <AppText variant="headline">{SAMPLE_ITEM.title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {description}
            </AppText>
          </View>
        </SpringPressable>
        <SpringPressable
          aria-label="Play Sample"
          disabled={!supportsHaptics}
          onPress={() => onOpen({shouldAutoplay: true})}
          style={styles.playButton}>
          <PlayDisc size={PLAY_BUTTON_SIZE} />
        </SpringPressable>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.md, borderRadius: radii.card, overflow: 'hidden'},
  graph: {height: 82},
  tallGraph: {height: 138},
  texts: {
    minHeight: PLAY_BUTTON_SIZE,
    justifyContent: 'center',
    margin: spacing.lg,
    marginTop: spacing.sm,
    marginRight: PLAY_BUTTON_SIZE + spacing.xl,
  },
  playButton: {position: 'absolute', right: spacing.lg, bottom: spacing.lg},
});
