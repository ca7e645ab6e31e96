import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {ColorName} from '@/theme/palettes';
import {Icon, type GlyphName} from './Icon';
import {RoundPressable} from './RoundPressable';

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
    <RoundPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}>
      <Icon name={icon} size={iconSize} color={color} />
    </RoundPressable>
  );
}
