import {useImperativeHandle, useMemo, useRef, type ReactElement} from 'react';
import {Platform} from 'react-native';
import Video, {
  SelectedTrackType,
  type OnLoadData,
  type SelectedTrack,
  type VideoRef,
} from 'react-native-video';
import type {LoadedMedia, VideoViewProps} from '@/platform/videoView';

const POSITION_INTERVAL_MS = 50;

/** The app draws captions itself, from the reported cues. */
const HIDDEN_SUBTITLE_STYLE = {opacity: 0};

function convertLoadData({
  duration,
  naturalSize: {width, height},
  textTracks,
}: OnLoadData): LoadedMedia {
  return {
    // ExoPlayer reports an unknown duration as a negative number.
    durationMs: Math.max(0, duration * 1000),
    aspectRatio: width > 0 && height > 0 ? width / height : undefined,
    textTracks: textTracks.map(({index, title, language}) => ({
      index,
      title: title || undefined,
      language: language || undefined,
    })),
  };
}

export function NativeVideoView({
  ref,
  uri,
  isPaused,
  isMuted,
  rate,
  textTrackIndex,
  style,
  onLoad,
  onPlaybackStart,
  onPosition,
  onSeekComplete,
  onBufferingChange,
  onTextCue,
  onInterruption,
  onEnd,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const seekTargetMs = useRef(0);
  const source = useMemo(() => ({uri}), [uri]);
  const selectedTextTrack = useMemo<SelectedTrack>(
    () =>
      textTrackIndex === null
        ? {type: SelectedTrackType.DISABLED}
        : {type: SelectedTrackType.INDEX, value: textTrackIndex},
    [textTrackIndex],
  );

  useImperativeHandle(
    ref,
    () => ({
      seekTo: positionMs => {
        seekTargetMs.current = positionMs;
        videoRef.current?.seek(positionMs / 1000);
      },
    }),
    [],
  );

  return (
    <Video
      ref={videoRef}
      source={source}
      style={style}
      resizeMode="contain"
      paused={isPaused}
      muted={isMuted}
      rate={rate}
      selectedTextTrack={selectedTextTrack}
      subtitleStyle={HIDDEN_SUBTITLE_STYLE}
      progressUpdateInterval={POSITION_INTERVAL_MS}
      // An app cannot read the silent switch, so obeying it would make the output indicator wrong.
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={false}
      onLoad={data => onLoad(convertLoadData(data))}
      onPlaybackStateChanged={({isPlaying}) => {
        if (isPlaying) {
          onPlaybackStart();
        }
      }}
      onProgress={({currentTime, capturedAtMs}) =>
        onPosition({positionMs: currentTime * 1000, capturedAtMs})
      }
      onSeek={({seekTime}) => {
        // iOS also reports a seek that a newer seek has interrupted.
        const isSuperseded =
          Platform.OS === 'ios' &&
          Math.abs(seekTime * 1000 - seekTargetMs.current) > 1;
        if (!isSuperseded) {
          onSeekComplete();
        }
      }}
      onBuffer={({isBuffering}) => {
        // iOS derives the start and the end from different properties, so the end may never
        // come. There, MediaClock detects a stall from the position.
        if (Platform.OS === 'android') {
          onBufferingChange(isBuffering);
        }
      }}
      onTextTrackDataChanged={({subtitleTracks}) => onTextCue(subtitleTracks)}
      onAudioBecomingNoisy={() => onInterruption()}
      onAudioFocusChanged={({hasAudioFocus}) => {
        if (!hasAudioFocus) {
          onInterruption();
        }
      }}
      onEnd={() => onEnd()}
      onError={({error}) =>
        onError(
          new Error(
            `Playback of ${uri} failed: ${error.errorString ?? error.localizedDescription}`,
          ),
        )
      }
    />
  );
}
