import type {ReactElement} from 'react';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {TabHeader} from '@/components/ui/TabHeader';

export function LibraryScreen(): ReactElement {
  return (
    <ScreenContainer>
      <TabHeader title="Library" />
    </ScreenContainer>
  );
}
