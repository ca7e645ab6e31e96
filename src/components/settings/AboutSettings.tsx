import {useState, type ReactElement} from 'react';
import {ActionRow} from '@/components/ui/ActionRow';
import {Row} from '@/components/ui/Row';
import {RowGroup} from '@/components/ui/RowGroup';
import {useStorageUsed} from '@/hooks/library/useStorageUsed';
import {APP_VERSION} from '@/utils/appVersion';
import {LicenceListSheet} from './LicenceListSheet';

export function AboutSettings(): ReactElement {
  const storageUsed = useStorageUsed();
  const [isLicenceListOpen, setIsLicenceListOpen] = useState(false);
  return (
    <>
      <RowGroup title="About">
        <Row icon="hard-drive" title="Storage used" value={storageUsed} />
        <ActionRow
          icon="file-text"
          title="Licences"
          hasChevron
          onPress={() => setIsLicenceListOpen(true)}
        />
        <Row icon="info" title="Version" value={APP_VERSION} />
      </RowGroup>
      <LicenceListSheet
        isOpen={isLicenceListOpen}
        onClose={() => setIsLicenceListOpen(false)}
      />
    </>
  );
}
