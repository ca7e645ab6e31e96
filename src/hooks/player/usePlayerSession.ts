import {useEffect, useMemo} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {AnalysisFile} from '@/formats/analysisFile';
import {HapticTimeline} from '@/haptics/HapticTimeline';
import {
  useHapticController,
  type HapticControls,
} from '@/hooks/haptics/useHapticController';
import {useMediaLibrary} from '@/hooks/library/useMediaLibrary';
import {useSetting} from '@/hooks/useSetting';
import type {PlaybackController} from '@/services/playback/PlaybackController';
import {subscribeToResumePosition} from '@/services/playback/subscribeToResumePosition';
import type {MediaItem} from '@/types/media';
import {useCaptions, type Captions} from './useCaptions';
import {usePlayback} from './usePlayback';
import {usePositionValue} from './usePositionValue';

export interface PlayerSessionOptions {
  item: MediaItem;
  analysis: AnalysisFile;
  shouldAutoplay: boolean;
}

export interface PlayerSession {
  item: MediaItem;
  loudnessOverview: number[];
  timeline: HapticTimeline;
  playback: PlaybackController;
  haptics: HapticControls;
  captions: Captions;
  /** The media time that is being felt, for drawing on the UI thread. */
  positionMs: SharedValue<number>;
  voiceBass: number;
  setVoiceBass(voiceBass: number): void;
}

/** Plays one item with its vibration and captions, and stores its position and mix. */
export function usePlayerSession({
  item,
  analysis,
  shouldAutoplay,
}: PlayerSessionOptions): PlayerSession {
  const mediaLibrary = useMediaLibrary();
  const [defaultVoiceBass] = useSetting('defaultVoiceBass');
  const voiceBass = item.voiceBass ?? defaultVoiceBass;
  const timeline = useMemo(() => new HapticTimeline(analysis), [analysis]);
  const playback = usePlayback({
    durationMs: item.durationMs,
    startPositionMs: item.lastPositionMs,
  });
  const haptics = useHapticController({
    timeline,
    clock: playback.clock,
    mix: voiceBass,
    isEnabled: true,
    followsOutputRoute: true,
  });
  const shiftMs = useStore(haptics.diagnostics, state => state.scheduleShiftMs);
  const positionMs = usePositionValue(playback.clock, shiftMs);
  const textTracks = useStore(
    playback.state,
    useShallow(state => state.textTracks),
  );
  const captions = useCaptions(item, textTracks);

  useEffect(
    () =>
      subscribeToResumePosition(playback, lastPositionMs =>
        mediaLibrary.updatePreferences(item.id, {lastPositionMs}),
      ),
    [playback, mediaLibrary, item.id],
  );

  useEffect(() => {
    if (shouldAutoplay) {
      playback.play();
    }
  }, [playback, shouldAutoplay]);

  return {
    item,
    loudnessOverview: analysis.loudnessOverview,
    timeline,
    playback,
    haptics,
    captions,
    positionMs,
    voiceBass,
    setVoiceBass: value =>
      mediaLibrary.updatePreferences(item.id, {voiceBass: value}),
  };
}
