import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {usePlaybackAnnouncements} from '@/hooks/player/usePlaybackAnnouncements';
import {
  usePlayerSession,
  type PlayerSessionOptions,
} from '@/hooks/player/usePlayerSession';
import {PlayerLayout} from './PlayerLayout';
import {PlayerNotice} from './PlayerNotice';

/** The Player of an item whose analysis is open. */
export function ActivePlayer(options: PlayerSessionOptions): ReactElement {
  const session = usePlayerSession(options);
  const {playback} = session;
  const hasFailed = useStore(
    playback.state,
    state => state.status === 'failed',
  );
  usePlaybackAnnouncements(playback);

  return hasFailed ? (
    <PlayerNotice
      icon="alert-triangle"
      title="This file couldn't be played."
      description="Try again. If it still fails, the file may be damaged. Delete it and import it again."
      onRetry={() => playback.reloadMedia()}
    />
  ) : (
    <PlayerLayout session={session} />
  );
}
