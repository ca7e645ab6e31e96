import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '@/theme/palettes';
import {radii, sizes} from '@/theme/tokens';
import {Icon, type GlyphName} from './Icon';
import {SpringPressable} from './SpringPressable';

interface IconButtonProps {
  icon: GlyphName;
  label: string;
  onPress(): void;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
