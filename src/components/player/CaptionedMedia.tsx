import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import {getPlainText} from '@/formats/captions';
import {useMediaUris} from '@/hooks/library/useMediaUris';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {useSetting} from '@/hooks/useSetting';
import {CaptionText, TimedCaptionText} from './CaptionText';
import {DelayedSpinner} from './DelayedSpinner';
import {PlaybackView} from './PlaybackView';

interface EmbeddedCue {
  trackIndex: number | null;
  text: string;
}

interface CaptionedMediaProps {
  session: PlayerSession;
  /** Padding that keeps the captions clear of controls and screen edges. */
  captionAreaStyle: StyleProp<ViewStyle>;
  /** Drawn over the picture and under the captions. */
  children?: ReactNode;
}

/** Fills its parent with the picture, if there is one, and the selected captions. */
export function CaptionedMedia({
  session: {item, playback, captions},
  captionAreaStyle,
  children,
}: CaptionedMediaProps): ReactElement {
  const {mediaUri} = useMediaUris(item);
  const [isMuted] = useSetting('isMuted');
  const isWaiting = useStore(
    playback.state,
    state => !state.isLoaded || state.isBuffering,
  );
  const [embeddedCue, setEmbeddedCue] = useState<EmbeddedCue>();
  const {selection} = captions.selectedOption;
  const trackIndex =
    selection.source === 'embedded' ? selection.trackIndex : null;

  return (
    <>
      <PlaybackView
        playback={playback}
        uri={mediaUri}
        isMuted={isMuted}
        textTrackIndex={trackIndex}
        onTextCue={text => setEmbeddedCue({trackIndex, text})}
        style={item.kind === 'video' ? StyleSheet.absoluteFill : undefined}
      />
      {isWaiting && <DelayedSpinner />}
      {children}
      <View
        style={[StyleSheet.absoluteFill, styles.captionArea, captionAreaStyle]}>
        {selection.source === 'file' && captions.fileCues && (
          <TimedCaptionText clock={playback.clock} cues={captions.fileCues} />
        )}
        {trackIndex !== null && embeddedCue?.trackIndex === trackIndex && (
          <CaptionText text={getPlainText(embeddedCue.text)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  captionArea: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
