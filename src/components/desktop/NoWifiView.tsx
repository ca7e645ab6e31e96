import type {ReactElement} from 'react';
import {IconBadge} from '@/components/ui/IconBadge';
import {PillButton} from '@/components/ui/PillButton';
import {StatusMessage} from '@/components/ui/StatusMessage';
import {DesktopLayout} from './DesktopLayout';

/** It can be dismissed, because a phone reports mobile data while it is a hotspot or its Wi-Fi has no internet. */
export function NoWifiView({onDismiss}: {onDismiss(): void}): ReactElement {
  return (
    <DesktopLayout
      footer={
        <PillButton variant="accent" label="Continue" onPress={onDismiss} />
      }>
      <StatusMessage
        illustration={<IconBadge icon="wifi-off" />}
        title="Are you on Wi-Fi?"
        description="Join the same Wi-Fi as your computer. If that Wi-Fi has no internet, or is this phone's hotspot, tap Continue."
      />
    </DesktopLayout>
  );
}
