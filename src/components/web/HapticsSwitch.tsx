import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '@/components/ui/AppText';
import {SpringPressable} from '@/components/ui/SpringPressable';
import {SwitchTrack} from '@/components/ui/SwitchTrack';
import {themes} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';

const GLOW_FADE_MS = 1100;
const GLOW_MIN_OPACITY = 0.5;
// The light theme's layer colours are too dark to read as light.
const {bass, voice} = themes.dark.colors;

interface HapticsSwitchProps {
  isOn: boolean;
  isVibrating: boolean;
  isDisabled: boolean;
  onChange(isOn: boolean): void;
}

export function HapticsSwitch({
  isOn,
  isVibrating,
  isDisabled,
  onChange,
}: HapticsSwitchProps): ReactElement {
  return (
    <SpringPressable
      role="switch"
      aria-label="Haptics"
      aria-checked={isOn}
      accessibilityHint={isVibrating ? 'Vibrating now' : undefined}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.control}>
      <View>
        {isVibrating && <SwitchGlow />}
        <SwitchTrack isOn={isOn} />
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color="secondaryText"
        isCompact>
        Haptics
      </AppText>
    </SpringPressable>
  );
}

/** Pulses slowly. With reduced motion it stays at full opacity. */
function SwitchGlow(): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    const fade = withTiming(GLOW_MIN_OPACITY, {duration: GLOW_FADE_MS});
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      testID="haptics-glow"
      style={[StyleSheet.absoluteFill, styles.glow, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  control: {alignItems: 'center', gap: spacing.xs},
  glow: {
    borderRadius: radii.pill,
    boxShadow: `-5px 0 16px 1px ${bass}, 5px 0 16px 1px ${voice}`,
  },
});
