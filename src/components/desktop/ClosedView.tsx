import type {ReactElement} from 'react';
import {PillButton} from '@/components/ui/PillButton';
import {DesktopLayout} from './DesktopLayout';
import {LinkStatus} from './LinkStatus';
import type {SessionViewProps} from './SessionViewProps';

export function ClosedView({
  client,
  session,
}: SessionViewProps<'closed'>): ReactElement {
  return (
    <DesktopLayout
      footer={
        <>
          <PillButton
            variant="accent"
            label="Connect again"
            onPress={() => client.connect(session.target)}
          />
          <PillButton
            label="Pair another computer"
            onPress={() => client.reset()}
          />
        </>
      }>
      <LinkStatus
        target={session.target}
        stateLabel="Disconnected"
        description="You have left the session."
        link="broken"
        color="secondaryText"
      />
    </DesktopLayout>
  );
}
