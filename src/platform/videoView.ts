import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface EmbeddedTextTrack {
  index: number;
  title?: string;
  language?: string;
}

export interface LoadedMedia {
  durationMs: number;
  textTracks: EmbeddedTextTrack[];
  /** Width divided by height of the picture as displayed, after rotation. Absent without a picture. */
  aspectRatio?: number;
}

export interface VideoViewHandle {
  seekTo(positionMs: number): void;
}

/** Plays one audio or video file. The picture is letterboxed inside `style`. */
export interface VideoViewProps {
  ref: Ref<VideoViewHandle>;
  uri: string;
  isPaused: boolean;
  isMuted: boolean;
  rate: number;
  /** The embedded track whose cues go to `onTextCue`. The view draws no captions itself. */
  textTrackIndex: number | null;
  style?: StyleProp<ViewStyle>;
  onLoad(media: LoadedMedia): void;
  /** The player has started after `isPaused` became false. */
  onPlaybackStart(): void;
  /** Called about every 50 ms during playback. `capturedAtMs` is on the `performance.now()` clock. */
  onPosition(sample: {positionMs: number; capturedAtMs: number}): void;
  /** iOS omits this call for a seek to the current position. */
  onSeekComplete(): void;
  onBufferingChange(isBuffering: boolean): void;
  /** The text of the current embedded cue; empty between cues. */
  onTextCue(text: string): void;
  /** A call, another app's audio or unplugged headphones require a pause. */
  onInterruption(): void;
  onEnd(): void;
  onError(error: Error): void;
}
