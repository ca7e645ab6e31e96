import type {ReactElement} from 'react';
import {Row} from '@/components/ui/Row';
import {RowGroup} from '@/components/ui/RowGroup';
import {ClearBrowsingDataRow} from '@/components/web/ClearBrowsingDataRow';

export function PrivacySettings(): ReactElement {
  return (
    <RowGroup title="Privacy">
      <Row
        icon="shield"
        title="Everything stays on this phone"
        description="No account, no tracking, no data collected. The app goes online only for the sites you open and the computer you pair."
      />
      <ClearBrowsingDataRow />
    </RowGroup>
  );
}
