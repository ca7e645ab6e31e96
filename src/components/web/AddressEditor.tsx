import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ActionRow} from '@/components/ui/ActionRow';
import {PillButton} from '@/components/ui/PillButton';
import {RowGroup} from '@/components/ui/RowGroup';
import type {BrowserSession} from '@/services/web/BrowserSession';
import {useTheme} from '@/theme/ThemeContext';
import {sizes, spacing} from '@/theme/tokens';
import {AddressForm} from './AddressForm';
import {BookmarkList} from './BookmarkList';

interface AddressEditorProps {
  session: BrowserSession;
  currentUrl: string;
  onClose(): void;
}

/** Covers the open page while the user chooses another one. */
export function AddressEditor({
  session,
  currentUrl,
  onClose,
}: AddressEditorProps): ReactElement {
  const {colors} = useTheme();

  function openUrl(url: string): void {
    onClose();
    session.openUrl(url);
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.editor,
        {backgroundColor: colors.background},
      ]}>
      <AddressForm currentUrl={currentUrl} onSubmit={openUrl}>
        <PillButton label="Cancel" onPress={onClose} style={styles.cancel} />
      </AddressForm>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}>
        <RowGroup>
          <ActionRow
            icon="home"
            title="Start page"
            onPress={() => session.closePage()}
          />
        </RowGroup>
        <BookmarkList onOpenUrl={openUrl} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {paddingTop: spacing.sm},
  cancel: {paddingHorizontal: spacing.md, backgroundColor: 'transparent'},
  content: {
    gap: spacing.xl,
    padding: sizes.sidePadding,
    paddingTop: spacing.sm,
  },
});
