import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ComponentRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Row} from '@/components/ui/Row';
import {RowGroup} from '@/components/ui/RowGroup';
import {TabHeader} from '@/components/ui/TabHeader';
import {useDeviceCheck} from '@/hooks/useDeviceCheck';
import {DEMO_PAGE_URL} from '@/services/web/BrowserSession';
import {sizes, spacing} from '@/theme/tokens';
import {AddressForm} from './AddressForm';
import {BookmarkList} from './BookmarkList';
import {DemoCard} from './DemoCard';
import {DesktopSessionButton} from './DesktopSessionButton';
import {OfflineNotice} from './OfflineNotice';

export function StartPage({
  onOpenUrl,
}: {
  onOpenUrl(url: string): void;
}): ReactElement {
  const {supportsHaptics} = useDeviceCheck();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollView);
  return (
    <>
      <TabHeader title="Web" />
      <AddressForm onSubmit={onOpenUrl}>
        <DesktopSessionButton />
      </AddressForm>
      <OfflineNotice />
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}>
        {!supportsHaptics && (
          <RowGroup>
            <Row
              icon="slash"
              title="Web haptics are off"
              description="This phone can't play vibrations. Pages still open."
            />
          </RowGroup>
        )}
        <DemoCard onPress={() => onOpenUrl(DEMO_PAGE_URL)} />
        <BookmarkList onOpenUrl={onOpenUrl} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    padding: sizes.sidePadding,
    paddingTop: spacing.sm,
  },
});
