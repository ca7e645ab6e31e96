import {useState, type ReactElement, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {IconButton} from '@/components/ui/IconButton';
import {PillField} from '@/components/ui/PillField';
import {parseTypedAddress, type AddressProblem} from '@/formats/webAddress';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {sizes, spacing} from '@/theme/tokens';

const PROBLEM_MESSAGES: Record<AddressProblem, string> = {
  notAnAddress: "That isn't a web address. Type one like example.com.",
  unsupportedScheme: 'Only web pages open here. Start with https://',
};

interface AddressFormProps {
  /** When present, the field opens focused with this text selected. */
  currentUrl?: string;
  onSubmit(url: string): void;
  /** The control beside the field. */
  children: ReactNode;
}

export function AddressForm({
  currentUrl,
  onSubmit,
  children,
}: AddressFormProps): ReactElement {
  const [text, setText] = useState(currentUrl ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnouncement(errorMessage);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  function submitText(): void {
    const address = parseTypedAddress(text);
    if ('url' in address) {
      Keyboard.dismiss();
      onSubmit(address.url);
    } else {
      setErrorMessage(PROBLEM_MESSAGES[address.problem]);
    }
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <PillField
          label="Web address"
          icon="globe"
          placeholder="Enter a web address"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          inputMode="url"
          returnKeyType="go"
          submitBehavior="submit"
          autoFocus={currentUrl !== undefined}
          selectTextOnFocus
          trailing={
            text !== '' && (
              <IconButton
                icon="x"
                label="Clear address"
                iconSize={16}
                color="secondaryText"
                onPress={() => changeText('')}
              />
            )
          }
        />
        {children}
      </View>
      {errorMessage !== null && (
        <AppText variant="caption" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: spacing.sm,
    paddingLeft: sizes.sidePadding,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  error: {marginHorizontal: spacing.lg},
});
