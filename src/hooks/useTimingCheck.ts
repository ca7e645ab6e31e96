import {useEffect, useState} from 'react';
import {openAnalysisBytes} from '@/formats/analysisFile';
import {HapticTimeline} from '@/haptics/HapticTimeline';
import {usePlatform} from '@/platform/PlatformContext';
import type {PlaybackController} from '@/services/playback/PlaybackController';
import {TIMING_CLICKS} from '@/services/timingClicks';
import {
  useHapticPlayback,
  type HapticPlayback,
} from './haptics/useHapticPlayback';
import {usePlayback} from './player/usePlayback';

interface TimingCheck {
  playback: PlaybackController;
  haptics: HapticPlayback;
  mediaUri: string;
}

/** Plays the bundled metronome through the same player and scheduler as a song. */
export function useTimingCheck(): TimingCheck {
  const {bundledAssets} = usePlatform();
  const playback = usePlayback({durationMs: TIMING_CLICKS.durationMs});
  const [timeline, setTimeline] = useState<HapticTimeline | null>(null);
  const haptics = useHapticPlayback({
    timeline,
    clock: playback.clock,
    // The clicks have no bass, so only their taps are felt.
    mix: 0,
    isEnabled: true,
    followsOutputRoute: true,
    followsMuteSetting: false,
    followsTapFilter: false,
  });

  useEffect(() => {
    playback.setRepeating(true);
    bundledAssets
      .readBytes('timing.tfha')
      .then(openAnalysisBytes)
      .then(
        analysisFile => setTimeline(new HapticTimeline(analysisFile)),
        () => playback.handleError(),
      );
  }, [bundledAssets, playback]);

  return {playback, haptics, mediaUri: bundledAssets.getMediaUri('timing.m4a')};
}
