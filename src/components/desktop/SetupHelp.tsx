import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {Icon} from '@/components/ui/Icon';
import {Row} from '@/components/ui/Row';
import {RowGroup} from '@/components/ui/RowGroup';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {sizes, spacing} from '@/theme/tokens';

const TITLE = 'Where is the code?';

/** A link to the steps that put a code on the computer's screen. */
export function SetupHelp(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SpringPressable
        aria-label={TITLE}
        onPress={() => setIsOpen(true)}
        style={styles.link}>
        <Icon name="help-circle" size={16} color="secondaryText" />
        <AppText weight="semibold" color="secondaryText">
          {TITLE}
        </AppText>
      </SpringPressable>
      <BottomSheet
        title={TITLE}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <RowGroup fill="tonalFill">
          <Row
            icon="terminal"
            title="Start Tunefelt Desktop"
            description="On your computer, run “npm run desktop” in the Tunefelt folder."
          />
          <Row
            icon="monitor"
            title="Open its page"
            description="Open the link that it prints. The page shows the code."
          />
          <Row
            icon="film"
            title="Pair, then press play"
            description="Open a video or song on that page. This phone vibrates along with it."
          />
        </RowGroup>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
