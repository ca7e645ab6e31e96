import type {ReactElement} from 'react';
import {PillButton} from '@/components/ui/PillButton';
import {DesktopLayout} from './DesktopLayout';
import {LinkStatus} from './LinkStatus';
import type {SessionViewProps} from './SessionViewProps';

export function ConnectingView({
  client,
  session,
}: SessionViewProps<'connecting'>): ReactElement {
  return (
    <DesktopLayout
      footer={<PillButton label="Cancel" onPress={() => client.reset()} />}>
      <LinkStatus
        target={session.target}
        stateLabel="Connecting"
        description="Looking for your computer."
        link="animated"
        color="secondaryText"
      />
    </DesktopLayout>
  );
}
