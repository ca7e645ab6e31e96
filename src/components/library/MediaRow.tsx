import {memo, type ReactElement} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {useImportProgress} from '@/hooks/library/useImportProgress';
import {describeState, KIND_LABELS} from '@/services/library/describeItem';
import {sizes, spacing} from '@/theme/tokens';
import type {MediaItem} from '@/types/media';
import {formatDuration} from '@/utils/formatDuration';
import type {ItemAction} from './ItemActionModals';
import {KIND_ICONS} from './mediaIcons';
import {RowThumbnail} from './RowThumbnail';
import {SwipeableRow} from './SwipeableRow';

const ACCESSIBILITY_ACTIONS = [
  {name: 'rename', label: 'Rename'},
  {name: 'delete', label: 'Delete'},
];

interface MediaRowProps {
  item: MediaItem;
  isSwiped: boolean;
  onSwipedChange(mediaId: string, isSwiped: boolean): void;
  onOpen(item: MediaItem): void;
  onAction(item: MediaItem, action: ItemAction): void;
}

export const MediaRow = memo(function MediaRowView({
  item,
  isSwiped,
  onSwipedChange,
  onOpen,
  onAction,
}: MediaRowProps): ReactElement {
  const stateText = describeState(item, useImportProgress(item.id));
  const labelParts = item.failureReason
    ? [item.title, 'Failed', stateText]
    : [
        item.title,
        KIND_LABELS[item.kind],
        item.durationMs > 0 && formatDuration(item.durationMs),
        stateText,
      ];

  function openItem(): void {
    // Releasing a swipe can also register as a press.
    if (!isSwiped) {
      onOpen(item);
    }
  }

  function runAccessibilityAction(event: AccessibilityActionEvent): void {
    const {actionName} = event.nativeEvent;
    if (actionName === 'rename' || actionName === 'delete') {
      onAction(item, actionName);
    }
  }

  return (
    <SwipeableRow
      mediaId={item.id}
      isSwiped={isSwiped}
      onSwipedChange={nextIsSwiped => onSwipedChange(item.id, nextIsSwiped)}
      onRename={() => onAction(item, 'rename')}
      onDelete={() => onAction(item, 'delete')}>
      <View style={styles.row}>
        <SpringPressable
          aria-label={labelParts.filter(Boolean).join(', ')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={runAccessibilityAction}
          onPress={openItem}
          style={styles.summary}>
          <RowThumbnail item={item} />
          <View style={styles.texts}>
            <AppText weight="medium" numberOfLines={2} style={styles.title}>
              {item.title}
            </AppText>
            <StateLine item={item} stateText={stateText} />
          </View>
        </SpringPressable>
        <IconButton
          icon="more-vertical"
          label={`Options for ${item.title}`}
          iconSize={18}
          color="secondaryText"
          onPress={() => onAction(item, 'menu')}
        />
      </View>
    </SwipeableRow>
  );
});

function StateLine({
  item,
  stateText,
}: {
  item: MediaItem;
  stateText: string;
}): ReactElement {
  if (item.failureReason) {
    return (
      <View style={styles.stateLine}>
        <Icon name="alert-circle" size={14} color="error" />
        <AppText variant="caption" color="error" style={styles.stateText}>
          {stateText}
        </AppText>
      </View>
    );
  }
  const stateColor = item.analysisState === 'ready' ? 'secondaryText' : 'text';
  return (
    <View style={styles.stateLine}>
      <Icon name={KIND_ICONS[item.kind]} size={14} color="secondaryText" />
      <AppText variant="caption" color="secondaryText" style={styles.stateText}>
        {`${KIND_LABELS[item.kind]} · `}
        <AppText variant="caption" color={stateColor}>
          {stateText}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: sizes.sidePadding,
  },
  texts: {flex: 1, gap: 3},
  // Keeps a right-to-left title aligned with the line below it.
  title: {alignSelf: 'flex-start', maxWidth: '100%'},
  stateLine: {flexDirection: 'row', alignItems: 'center', gap: 5},
  stateText: {flex: 1},
});
