import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {MediaClock} from '@/haptics/MediaClock';
import {usePlatform} from '@/platform/PlatformContext';
import {PlaybackController} from '@/services/playback/PlaybackController';

interface InitialPlayback {
  durationMs?: number;
  startPositionMs?: number;
}

/**
 * One controller for the life of the component; render a `PlaybackView` with it.
 * It pauses when the screen loses focus or the app leaves the foreground.
 */
export function usePlayback({
  durationMs = 0,
  startPositionMs = 0,
}: InitialPlayback = {}): PlaybackController {
  const {appState, hapticEngine, operatingSystem} = usePlatform();
  const [playback] = useState(
    () =>
      new PlaybackController({
        clock: new MediaClock(CLOCK_FEEDS[operatingSystem]),
        appState,
        isPlayable: hapticEngine.supportsHaptics(),
        durationMs,
        startPositionMs,
      }),
  );
  useFocusEffect(useCallback(() => playback.subscribeToAppState(), [playback]));
  return playback;
}
