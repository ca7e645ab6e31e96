import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FAILURE_ICONS} from '@/components/library/mediaIcons';
import {AppText} from '@/components/ui/AppText';
import {IconBadge} from '@/components/ui/IconBadge';
import {PillButton} from '@/components/ui/PillButton';
import {ScreenContainer} from '@/components/ui/ScreenContainer';
import {StatusMessage} from '@/components/ui/StatusMessage';
import {describeFailure} from '@/services/library/describeItem';
import {spacing} from '@/theme/tokens';
import type {FailureReason, MediaItem} from '@/types/media';

interface ImportFailureViewProps {
  item: MediaItem;
  reason: FailureReason;
  onRemove(): void;
  onBack(): void;
}

export function ImportFailureView({
  item,
  reason,
  onRemove,
  onBack,
}: ImportFailureViewProps): ReactElement {
  const {title, nextStep} = describeFailure(reason, item.kind);
  return (
    <ScreenContainer
      footer={
        <>
          <PillButton label="Remove from Library" onPress={onRemove} />
          <PillButton variant="accent" label="Back" onPress={onBack} />
        </>
      }>
      <AppText
        weight="medium"
        color="secondaryText"
        isCentered
        isCompact
        numberOfLines={1}
        style={styles.itemTitle}>
        {item.title}
      </AppText>
      <StatusMessage
        illustration={<IconBadge icon={FAILURE_ICONS[reason]} color="error" />}
        title={title}
        description={nextStep}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  itemTitle: {marginHorizontal: spacing.xxl, marginVertical: spacing.lg},
});
