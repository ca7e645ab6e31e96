import type {ReactElement} from 'react';
import type {GlyphName} from '@/components/ui/Icon';
import {IconBadge} from '@/components/ui/IconBadge';
import {PillButton} from '@/components/ui/PillButton';
import {StatusMessage} from '@/components/ui/StatusMessage';
import type {PageFailureReason} from '@/services/web/BrowserSession';

const FAILURE_MESSAGES: Record<
  PageFailureReason,
  {icon: GlyphName; title: string; description: string}
> = {
  offline: {
    icon: 'wifi-off',
    title: 'No connection',
    description: 'Everything in your Library still plays.',
  },
  unreachable: {
    icon: 'cloud-off',
    title: "This page didn't load",
    description: 'Check the address, or try again later.',
  },
  insecure: {
    icon: 'shield-off',
    title: "This site isn't secure",
    description:
      'Tunefelt did not open it. Check the address, or try again later.',
  },
  crashed: {
    icon: 'alert-circle',
    title: 'This page stopped working',
    description: 'Load it again to carry on.',
  },
};

interface PageFailureProps {
  reason: PageFailureReason;
  onRetry(): void;
}

export function PageFailure({reason, onRetry}: PageFailureProps): ReactElement {
  const {icon, title, description} = FAILURE_MESSAGES[reason];
  return (
    <StatusMessage
      illustration={<IconBadge icon={icon} />}
      title={title}
      description={description}>
      <PillButton label="Try again" onPress={onRetry} />
    </StatusMessage>
  );
}
