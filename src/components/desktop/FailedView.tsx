import type {ReactElement} from 'react';
import {IconBadge} from '@/components/ui/IconBadge';
import {PillButton} from '@/components/ui/PillButton';
import {StatusMessage} from '@/components/ui/StatusMessage';
import {usePlatform} from '@/platform/PlatformContext';
import {
  describeSessionFailure,
  type RecoveryAction,
} from './describeSessionFailure';
import {DesktopLayout} from './DesktopLayout';
import {OpenSettingsButton} from './OpenSettingsButton';
import type {SessionViewProps} from './SessionViewProps';

export function FailedView({
  client,
  session,
}: SessionViewProps<'failed'>): ReactElement {
  const {operatingSystem} = usePlatform();
  const {icon, title, description, actions} = describeSessionFailure(
    session.failure,
    operatingSystem,
  );

  function renderAction(action: RecoveryAction, index: number): ReactElement {
    const variant = index === 0 ? 'accent' : 'tonal';
    switch (action) {
      case 'retry':
        return (
          <PillButton
            key={action}
            variant={variant}
            label="Try again"
            onPress={() => client.connect(session.target)}
          />
        );
      case 'pairAgain':
        return (
          <PillButton
            key={action}
            variant={variant}
            label="Back to pairing"
            onPress={() => client.reset()}
          />
        );
      case 'openSettings':
        return <OpenSettingsButton key={action} variant={variant} />;
    }
  }

  return (
    <DesktopLayout footer={actions.map(renderAction)}>
      <StatusMessage
        illustration={<IconBadge icon={icon} />}
        title={title}
        description={description}
      />
    </DesktopLayout>
  );
}
