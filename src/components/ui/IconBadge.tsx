import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '@/theme/palettes';
import {useTheme} from '@/theme/ThemeContext';
import {radii} from '@/theme/tokens';
import {Icon, type GlyphName} from './Icon';

interface IconBadgeProps {
  icon: GlyphName;
  color?: ColorName;
}

/** The large circled icon above a `StatusMessage`. */
export function IconBadge({
  icon,
  color = 'secondaryText',
}: IconBadgeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors.tonalFill}]}>
      <Icon name={icon} size={38} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
