import type {ReactElement} from 'react';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {TabHeader} from '@/components/ui/TabHeader';

export function WebScreen(): ReactElement {
  return (
    <ScreenContainer>
      <TabHeader title="Web" />
    </ScreenContainer>
  );
}
