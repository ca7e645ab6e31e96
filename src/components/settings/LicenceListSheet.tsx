import {useState, type ReactElement} from 'react';
import {ActionRow} from '@/components/ui/ActionRow';
import {AppText} from '@/components/ui/AppText';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {RowGroup} from '@/components/ui/RowGroup';
import {StyleSheet} from 'react-native';
import {spacing} from '@/theme/tokens';
import licences from './licences.generated.json';

interface LicenceListSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function LicenceListSheet(
  sheetProps: LicenceListSheetProps,
): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      title="Licences"
      subtitle="Tunefelt is built with this open-source work.">
      <RowGroup fill="tonalFill">
        {licences.map(licence => (
          <LicenceRow key={licence.name} {...licence} />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

function LicenceRow({
  name,
  licenceId,
  text,
}: (typeof licences)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ActionRow
        title={name}
        description={licenceId}
        hasChevron={!isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
