import {useRef, useState, type ComponentRef, type ReactElement} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type TextInput,
} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {PillButton} from '@/components/ui/PillButton';
import {TextField} from '@/components/ui/TextField';
import type {PairingForm} from '@/hooks/desktop/usePairingForm';
import {useBackButton} from '@/hooks/useBackButton';
import {usePlatform} from '@/platform/PlatformContext';
import {sizes, spacing} from '@/theme/tokens';
import {CameraNotice, type CameraProblem} from './CameraNotice';
import {DesktopLayout} from './DesktopLayout';
import {DiscardEntryDialog} from './DiscardEntryDialog';
import {PairingCodeField} from './PairingCodeField';
import {SetupHelp} from './SetupHelp';

// A decimal pad lacks the colon before a port, and in many locales the full stop too.
const ADDRESS_KEYBOARD_TYPES = {
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const;

interface ManualEntryViewProps {
  form: PairingForm;
  /** Absent when the user came from the scanner and can go back to it. */
  cameraProblem?: CameraProblem;
}

export function ManualEntryView({
  form,
  cameraProblem,
}: ManualEntryViewProps): ReactElement {
  const {operatingSystem} = usePlatform();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const codeInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [focusedField, setFocusedField] = useState<'address' | 'code'>();
  const returnToScanner = (): void => form.setIsPreferred(false);
  useBackButton(!cameraProblem, returnToScanner);

  function revealFields(): void {
    if (focusedField || form.codeError) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <DesktopLayout
        onBack={cameraProblem ? undefined : returnToScanner}
        footer={
          <>
            {!form.hasText && !focusedField && <SetupHelp />}
            <PillButton
              variant="accent"
              label="Connect"
              isDisabled={!form.isComplete}
              onPress={form.submitForm}
            />
          </>
        }>
        <ScrollView
          ref={scrollRef}
          onLayout={revealFields}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {cameraProblem && <CameraNotice problem={cameraProblem} />}
          <AppText role="heading" variant="section">
            {cameraProblem
              ? 'Or type what your computer shows'
              : 'Type what your computer shows'}
          </AppText>
          <TextField
            label="Address"
            placeholder="Like 192.168.1.24"
            value={form.addressText}
            errorMessage={form.addressError}
            keyboardType={ADDRESS_KEYBOARD_TYPES[operatingSystem]}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={form.setAddressText}
            onFocus={() => setFocusedField('address')}
            onBlur={() => setFocusedField(undefined)}
            onSubmitEditing={() => codeInputRef.current?.focus()}
          />
          <PairingCodeField
            ref={codeInputRef}
            value={form.pairingCode}
            errorMessage={form.codeError}
            isFocused={focusedField === 'code'}
            onChangeText={form.setCodeText}
            onFocus={() => setFocusedField('code')}
            onBlur={() => setFocusedField(undefined)}
            onSubmitEditing={form.submitForm}
          />
        </ScrollView>
      </DesktopLayout>
      <DiscardEntryDialog hasText={form.hasText} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    gap: spacing.xl,
    paddingHorizontal: sizes.sidePadding,
    paddingVertical: spacing.sm,
  },
});
