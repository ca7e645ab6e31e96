import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {themes, ThemeContext} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {BrandMark} from './BrandMark';
import {Icon, type GlyphName} from './Icon';
import {IconButton} from './IconButton';
import {PillButton} from './PillButton';

interface TipBannerProps {
  message: string;
  /** Replaces the logo, for a warning. */
  icon?: GlyphName;
  action?: {label: string; onPress(): void};
  onDismiss(): void;
  style?: StyleProp<ViewStyle>;
}

/** A dismissible card that floats over content. It is dark in both themes. */
export function TipBanner({
  message,
  icon,
  action,
  onDismiss,
  style,
}: TipBannerProps): ReactElement {
  useAnnouncement(message);
  return (
    <ThemeContext value={themes.dark}>
      <View style={[styles.banner, style]}>
        {icon ? <Icon name={icon} color="error" /> : <BrandMark size={28} />}
        <AppText
          variant="caption"
          weight="semibold"
          isCompact
          style={styles.message}>
          {message}
        </AppText>
        {action && (
          <PillButton
            variant="accent"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
        <IconButton
          icon="x"
          label="Dismiss"
          iconSize={18}
          color="secondaryText"
          onPress={onDismiss}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: themes.dark.colors.raisedSurface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  message: {flex: 1, marginLeft: spacing.md, marginRight: 2},
  action: {maxWidth: '45%', paddingHorizontal: spacing.lg},
});
