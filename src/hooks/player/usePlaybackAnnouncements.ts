import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {PlaybackController} from '@/services/playback/PlaybackController';

const STATUS_ANNOUNCEMENTS = {
  playing: 'Playing',
  paused: 'Paused',
  ended: 'Finished',
};

/** Tells screen-reader users about each change of status. A failure announces its own message. */
export function usePlaybackAnnouncements(playback: PlaybackController): void {
  useEffect(
    () =>
      playback.state.subscribe(({status}, previousState) => {
        if (status !== previousState.status && status !== 'failed') {
          AccessibilityInfo.announceForAccessibility(
            STATUS_ANNOUNCEMENTS[status],
          );
        }
      }),
    [playback],
  );
}
