import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {PlaybackView} from '@/components/player/PlaybackView';
import {BluetoothDelayRow} from '@/components/settings/BluetoothDelayRow';
import {TimingPulse} from '@/components/settings/TimingPulse';
import {IconBadge} from '@/components/ui/IconBadge';
import {PillButton} from '@/components/ui/PillButton';
import {RowGroup} from '@/components/ui/RowGroup';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {StackHeader} from '@/components/ui/StackHeader';
import {StatusMessage} from '@/components/ui/StatusMessage';
import {useOutputRoute} from '@/hooks/haptics/useOutputRoute';
import {useTimingCheck} from '@/hooks/useTimingCheck';
import type {StackScreenProps} from '@/types/navigation';

const ROUTE_ADVICE = {
  bluetooth:
    'If the tap and the click do not match, choose Manual and move the slider.',
  headphones:
    'The delay setting applies only to Bluetooth headphones and hearing aids.',
  speaker:
    'The clicks play aloud on the speaker. The delay setting applies only to Bluetooth headphones and hearing aids.',
};

export function TimingCheckScreen({
  navigation,
}: StackScreenProps<'TimingCheck'>): ReactElement {
  const {playback, haptics, mediaUri} = useTimingCheck();
  const status = useStore(playback.state, state => state.status);
  const scheduleShiftMs = useStore(
    haptics.diagnostics,
    state => state.scheduleShiftMs,
  );
  const outputRoute = useOutputRoute();
  const isPlaying = status === 'playing';

  return (
    <ScreenContainer
      footer={
        <>
          <RowGroup>
            <BluetoothDelayRow />
          </RowGroup>
          <PillButton
            variant="accent"
            label={isPlaying ? 'Stop' : 'Start'}
            isDisabled={status === 'failed'}
            onPress={() => playback.togglePlayback()}
          />
        </>
      }>
      <StackHeader title="Check the timing" onBack={navigation.goBack} />
      <PlaybackView playback={playback} uri={mediaUri} isMuted={false} />
      {status === 'failed' ? (
        <StatusMessage
          illustration={<IconBadge icon="alert-circle" color="error" />}
          title="The clicks can't be played"
          description="Go back and open this screen again."
        />
      ) : (
        <StatusMessage
          illustration={
            <TimingPulse
              clock={playback.clock}
              delayMs={scheduleShiftMs}
              isPlaying={isPlaying}
            />
          }
          title="The flash, click and tap should come together"
          description={ROUTE_ADVICE[outputRoute.kind]}
        />
      )}
    </ScreenContainer>
  );
}
