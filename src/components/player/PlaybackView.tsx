import {useCallback, type ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useSetting} from '@/hooks/useSetting';
import {usePlatform} from '@/platform/PlatformContext';
import type {VideoViewHandle} from '@/platform/videoView';
import type {PlaybackController} from '@/services/playback/PlaybackController';

interface PlaybackViewProps {
  playback: PlaybackController;
  uri: string;
  isMuted: boolean;
  textTrackIndex?: number | null;
  onTextCue?(text: string): void;
  /** When absent, the view plays only the sound and takes no space. */
  style?: StyleProp<ViewStyle>;
}

/** Connects the platform's video view to a `PlaybackController`, and keeps the screen awake while it plays. */
export function PlaybackView({
  playback,
  uri,
  isMuted,
  textTrackIndex = null,
  onTextCue,
  style = styles.hidden,
}: PlaybackViewProps): ReactElement {
  const {VideoView} = usePlatform();
  const {status, isLoaded, rate, loadAttempt} = useStore(playback.state);
  const [keepAwake] = useSetting('keepAwake');
  useKeepAwake(keepAwake && status === 'playing');
  const attachView = useCallback(
    (view: VideoViewHandle | null) => playback.attachView(view),
    [playback],
  );

  return (
    <VideoView
      key={loadAttempt}
      ref={attachView}
      uri={uri}
      isPaused={status !== 'playing' || !isLoaded}
      isMuted={isMuted}
      rate={rate}
      textTrackIndex={textTrackIndex}
      style={style}
      onLoad={media => playback.handleLoad(media)}
      onPlaybackStart={() => playback.handlePlaybackStart()}
      onPosition={sample => playback.handlePosition(sample)}
      onSeekComplete={() => playback.handleSeekComplete()}
      onBufferingChange={isBuffering =>
        playback.handleBufferingChange(isBuffering)
      }
      onTextCue={text => onTextCue?.(text)}
      onInterruption={() => playback.pause()}
      onEnd={() => playback.handleEnd()}
      onError={() => playback.handleError()}
    />
  );
}

const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 0, height: 0},
});
