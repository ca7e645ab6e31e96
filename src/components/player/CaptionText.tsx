import {useCallback, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {getCaptionText, type Cue} from '@/formats/captions';
import type {MediaClock} from '@/haptics/MediaClock';
import {usePositionSelector} from '@/hooks/player/usePositionSelector';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useSetting} from '@/hooks/useSetting';
import {captionTextSizes, overlayColors} from '@/theme/mediaOverlay';
import {radii, spacing} from '@/theme/tokens';

/** One caption, light on dark in both themes. It also goes to screen readers and braille displays. */
export function CaptionText({text}: {text: string}): ReactElement | null {
  const [captionSize] = useSetting('captionSize');
  useAnnouncement(text);
  if (text === '') {
    return null;
  }
  return (
    <View style={styles.box}>
      <AppText
        weight="semibold"
        isCentered
        isCompact
        style={[styles.text, captionTextSizes[captionSize]]}>
        {text}
      </AppText>
    </View>
  );
}

interface TimedCaptionTextProps {
  clock: MediaClock;
  cues: Cue[];
}

export function TimedCaptionText({
  clock,
  cues,
}: TimedCaptionTextProps): ReactElement {
  const text = usePositionSelector(
    clock,
    useCallback(positionMs => getCaptionText(cues, positionMs), [cues]),
  );
  return <CaptionText text={text} />;
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: overlayColors.textBox,
  },
  text: {color: overlayColors.text},
});
