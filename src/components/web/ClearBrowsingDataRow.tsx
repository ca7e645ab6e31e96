import {useState, type ReactElement} from 'react';
import {ActionRow} from '@/components/ui/ActionRow';
import {ConfirmDialog} from '@/components/ui/ConfirmDialog';
import {usePlatform} from '@/platform/PlatformContext';
import {clearBrowsingData} from '@/services/web/browsingData';

/** One row for a `RowGroup` in Settings, with its confirmation. */
export function ClearBrowsingDataRow(): ReactElement {
  const {webBrowser} = usePlatform();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        icon="trash-2"
        title="Clear browsing data"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Clear browsing data?"
        message="This closes the open page and signs you out of sites. Your bookmarks stay."
        confirmLabel="Clear"
        onConfirm={() => clearBrowsingData(webBrowser)}
      />
    </>
  );
}
