import {memo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {shallow} from 'zustand/shallow';
import {usePlaybackAnnouncements} from '@/hooks/player/usePlaybackAnnouncements';
import {
  usePlayerSession,
  type PlayerSessionOptions,
} from '@/hooks/player/usePlayerSession';
import {PlayerLayout} from './PlayerLayout';
import {PlayerNotice} from './PlayerNotice';

function ActivePlayerView(options: PlayerSessionOptions): ReactElement {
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

// The Player reads `lastPositionMs` only when it mounts, and then keeps writing it.
function arePropsEqual(
  {item: previousItem, ...previousProps}: PlayerSessionOptions,
  {item, ...props}: PlayerSessionOptions,
): boolean {
  return (
    shallow(previousProps, props) &&
    shallow({...previousItem, lastPositionMs: item.lastPositionMs}, item)
  );
}

/** The Player of an item whose analysis is open. */
export const ActivePlayer = memo(ActivePlayerView, arePropsEqual);
