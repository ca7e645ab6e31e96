import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {MixCard} from '@/components/haptics/MixCard';
import {PillButton} from '@/components/ui/PillButton';
import {TintBackdrop} from '@/components/ui/TintBackdrop';
import {useHapticPlayback} from '@/hooks/haptics/useHapticPlayback';
import type {RemotePlaybackState} from '@/services/desktop/RemotePlayback';
import {DesktopLayout} from './DesktopLayout';
import {LinkStatus} from './LinkStatus';
import type {SessionViewProps} from './SessionViewProps';

interface ConnectedViewProps extends SessionViewProps<'connected'> {
  mix: number;
  onMixCommit(mix: number): void;
}

function describePlayback({
  media,
  isPlaying,
  isVibrationPaused,
}: RemotePlaybackState): string {
  if (!media) {
    return 'Open a video or song on your computer.';
  }
  if (!media.timeline) {
    return `Getting “${media.title}” ready`;
  }
  if (!isPlaying) {
    return `Press play on your computer to feel “${media.title}”.`;
  }
  return isVibrationPaused
    ? 'Vibration paused when you left the app.'
    : `Playing “${media.title}”`;
}

export function ConnectedView({
  client,
  session,
  mix,
  onMixCommit,
}: ConnectedViewProps): ReactElement {
  const {playback} = client;
  const playbackState = useStore(playback.store);
  const haptics = useHapticPlayback({
    timeline: playbackState.media?.timeline ?? null,
    clock: playback.clock,
    mix,
    isEnabled: !playbackState.isVibrationPaused,
    // The sound plays on the computer.
    followsOutputRoute: false,
  });

  return (
    <DesktopLayout
      backdrop={<TintBackdrop />}
      footer={
        <>
          {playbackState.isPlaying && playbackState.isVibrationPaused ? (
            <PillButton
              variant="accent"
              icon="play"
              label="Resume vibration"
              onPress={() => playback.resumeVibration()}
            />
          ) : (
            <MixCard
              haptics={haptics}
              labelSet="rumbleBuzz"
              mix={mix}
              onMixCommit={onMixCommit}
            />
          )}
          <PillButton label="Disconnect" onPress={() => client.disconnect()} />
        </>
      }>
      <LinkStatus
        target={session.target}
        stateLabel="Connected"
        description={describePlayback(playbackState)}
        link={haptics.isRunning ? 'animated' : 'still'}
        color="success"
      />
    </DesktopLayout>
  );
}
