import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {StatusMessage} from '@/components/ui/StatusMessage';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {
  getTargetName,
  type PairingTarget,
} from '@/services/desktop/desktopSession';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {LinkIllustration, type LinkIllustrationProps} from './LinkIllustration';

interface LinkStatusProps extends LinkIllustrationProps {
  target: PairingTarget;
  stateLabel: string;
  description: string;
}

/** The paired computer's name and the state of the connection. */
export function LinkStatus({
  target,
  stateLabel,
  description,
  link,
  color,
}: LinkStatusProps): ReactElement {
  const {colors} = useTheme();
  useAnnouncement(`${stateLabel}. ${description}`);
  return (
    <StatusMessage
      illustration={<LinkIllustration link={link} color={color} />}
      title={getTargetName(target)}
      description={description}>
      <View style={[styles.pill, {backgroundColor: colors.tonalFill}]}>
        <View style={[styles.dot, {backgroundColor: colors[color]}]} />
        <AppText variant="caption" weight="semibold">
          {stateLabel}
        </AppText>
      </View>
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  dot: {width: 8, height: 8, borderRadius: radii.pill},
});
