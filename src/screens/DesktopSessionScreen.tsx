import type {ReactElement} from 'react';
import {NoHapticsView} from '@/components/desktop/NoHapticsView';
import {SessionFlow} from '@/components/desktop/SessionFlow';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';

export function DesktopSessionScreen(): ReactElement {
  const {supportsHaptics} = useDeviceCheck();
  return supportsHaptics ? <SessionFlow /> : <NoHapticsView />;
}
