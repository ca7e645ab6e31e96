import type {ReactElement} from 'react';
import {PillButton} from '@/components/ui/PillButton';
import {MAX_RECONNECT_COUNT} from '@/services/desktop/desktopSession';
import {DesktopLayout} from './DesktopLayout';
import {LinkStatus} from './LinkStatus';
import type {SessionViewProps} from './SessionViewProps';

export function LostView({
  client,
  session,
}: SessionViewProps<'lost'>): ReactElement {
  const {target, reconnectNumber} = session;
  const isReconnecting = reconnectNumber !== null;
  const nextStep = isReconnecting
    ? `Reconnecting, try ${reconnectNumber} of ${MAX_RECONNECT_COUNT}.`
    : 'Check the Wi-Fi, and that Tunefelt Desktop is still running.';

  return (
    <DesktopLayout
      footer={
        <>
          <PillButton
            variant="accent"
            label="Scan again"
            onPress={() => client.reset()}
          />
          {isReconnecting ? (
            <PillButton
              label="Disconnect"
              onPress={() => client.disconnect()}
            />
          ) : (
            <PillButton
              label="Try again"
              onPress={() => client.connect(target)}
            />
          )}
        </>
      }>
      <LinkStatus
        target={target}
        stateLabel="Connection lost"
        description={`Vibration has stopped.\n${nextStep}`}
        link="broken"
        color="error"
      />
    </DesktopLayout>
  );
}
