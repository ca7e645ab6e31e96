import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {useTheme} from '@/theme/ThemeContext';
import {animations, radii, spacing} from '@/theme/tokens';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** The artwork of a switch. The caller wraps it in a pressable with the `switch` role. */
export function SwitchTrack({isOn}: {isOn: boolean}): ReactElement {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withSpring(isOn ? THUMB_TRAVEL : 0, animations.pressSpring)},
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        {backgroundColor: isOn ? colors.accent : colors.strongFill},
      ]}>
      <Animated.View
        style={[
          styles.thumb,
          {backgroundColor: isOn ? colors.onAccent : colors.secondaryText},
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill},
});
