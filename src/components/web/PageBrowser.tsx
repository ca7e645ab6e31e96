import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBackButton} from '@/hooks/useBackButton';
import {usePlatform} from '@/platform/PlatformContext';
import type {
  BrowserContent,
  BrowserSession,
} from '@/services/web/BrowserSession';
import {AddressEditor} from './AddressEditor';
import {BrowserToolbar} from './BrowserToolbar';
import {HapticsPanel} from './HapticsPanel';
import {OfflineNotice} from './OfflineNotice';
import {PageFailure} from './PageFailure';

interface PageBrowserProps {
  session: BrowserSession;
  content: Exclude<BrowserContent, {kind: 'start'}>;
}

/** The toolbar above a page or its failure. The page stays mounted while the address is edited. */
export function PageBrowser({
  session,
  content,
}: PageBrowserProps): ReactElement {
  const {BrowserView} = usePlatform().webBrowser;
  const [editedUrl, setEditedUrl] = useState<string | null>(null);

  useBackButton(useIsFocused(), () =>
    editedUrl === null ? session.handleBackButton() : setEditedUrl(null),
  );

  return (
    <View style={styles.fill}>
      {/* If the view could be flattened, a change of aria-hidden would reattach the web view. */}
      <View
        aria-hidden={editedUrl !== null}
        collapsable={false}
        style={styles.fill}>
        <BrowserToolbar session={session} onEditAddress={setEditedUrl} />
        {content.kind === 'failure' ? (
          <PageFailure
            reason={content.reason}
            onRetry={() => session.reloadPage()}
          />
        ) : (
          <HapticsPanel session={session}>
            <OfflineNotice />
            <BrowserView
              key={content.viewKey}
              ref={session.view}
              request={content.request}
              {...session.viewEvents}
            />
          </HapticsPanel>
        )}
      </View>
      {editedUrl !== null && (
        <AddressEditor
          session={session}
          currentUrl={editedUrl}
          onClose={() => setEditedUrl(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
