import type {ReactElement} from 'react';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {TabHeader} from '@/components/ui/TabHeader';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenContainer>
      <TabHeader title="Settings" />
    </ScreenContainer>
  );
}
