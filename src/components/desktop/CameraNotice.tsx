import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Icon} from '@/components/ui/Icon';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {usePlatform} from '@/platform/PlatformContext';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {OpenSettingsButton} from './OpenSettingsButton';

export type CameraProblem = 'denied' | 'unavailable';

const PERMISSION_INSTRUCTIONS = {
  ios: 'To scan the code, open Settings, choose Tunefelt and turn on Camera.',
  android:
    'To scan the code, open Settings, choose Permissions and allow Camera.',
};

export function CameraNotice({
  problem,
}: {
  problem: CameraProblem;
}): ReactElement {
  const {colors} = useTheme();
  const {operatingSystem} = usePlatform();
  const isDenied = problem === 'denied';
  const title = isDenied ? 'Camera access is off' : 'No camera is available';
  useAnnouncement(title);

  return (
    <View style={[styles.card, {backgroundColor: colors.surface}]}>
      <View style={styles.message}>
        <Icon name="camera-off" color="secondaryText" />
        <View style={styles.texts}>
          <AppText role="heading" weight="bold">
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {isDenied
              ? PERMISSION_INSTRUCTIONS[operatingSystem]
              : 'This phone has no camera, or another app is using it.'}
          </AppText>
        </View>
      </View>
      {isDenied && <OpenSettingsButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.lg, borderRadius: radii.card},
  message: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1, gap: 2},
});
