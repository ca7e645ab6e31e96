import type {ReactElement} from 'react';
import {BrandMark} from '@/components/ui/BrandMark';
import {StatusMessage} from '@/components/ui/StatusMessage';
import {DesktopLayout} from './DesktopLayout';

export function NoHapticsView(): ReactElement {
  return (
    <DesktopLayout>
      <StatusMessage
        illustration={<BrandMark size={112} isMonochrome />}
        title="This phone can't play vibrations"
        description="Join the session with a phone that has a haptic engine."
      />
    </DesktopLayout>
  );
}
