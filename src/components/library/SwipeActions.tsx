import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {AppText} from '@/components/ui/AppText';
import {Icon, type GlyphName} from '@/components/ui/Icon';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {useTheme} from '@/theme/ThemeContext';
import {radii, sizes, spacing} from '@/theme/tokens';

const ACTIONS_WIDTH = 164;

interface SwipeActionsProps {
  /** The row's horizontal offset: 0 when closed, negative when open. */
  rowTranslation: SharedValue<number>;
  isRevealed: boolean;
  onRename(): void;
  onDelete(): void;
}

/** The buttons slide in beside the row, because the row is transparent and cannot cover them. */
export function SwipeActions({
  rowTranslation,
  isRevealed,
  onRename,
  onDelete,
}: SwipeActionsProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: rowTranslation.get() + ACTIONS_WIDTH}],
  }));
  return (
    <Animated.View style={[styles.actions, slideStyle]}>
      {isRevealed && (
        <>
          <ActionTile icon="edit-2" label="Rename" onPress={onRename} />
          <ActionTile
            icon="trash-2"
            label="Delete"
            isDestructive
            onPress={onDelete}
          />
        </>
      )}
    </Animated.View>
  );
}

interface ActionTileProps {
  icon: GlyphName;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

function ActionTile({
  icon,
  label,
  isDestructive,
  onPress,
}: ActionTileProps): ReactElement {
  const {colors} = useTheme();
  const backgroundColor = isDestructive ? colors.error : colors.strongFill;
  const contentColor = isDestructive ? 'onAccent' : 'text';
  return (
    <SpringPressable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, {backgroundColor}]}>
      <Icon name={icon} size={18} color={contentColor} />
      <AppText
        variant="caption"
        weight="semibold"
        color={contentColor}
        isCompact
        numberOfLines={1}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  actions: {
    width: ACTIONS_WIDTH,
    flexDirection: 'row',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingRight: sizes.sidePadding,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.field,
  },
});
