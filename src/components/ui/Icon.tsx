import {Feather} from '@react-native-vector-icons/feather/static';
import type {ComponentProps, ReactElement} from 'react';
import type {ColorName} from '@/theme/palettes';
import {useTheme} from '@/theme/ThemeContext';

export type GlyphName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
