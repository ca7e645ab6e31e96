import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radii, sizes} from '@/theme/tokens';
import {SpringPressable, type SpringPressableProps} from './SpringPressable';

/** A circular touch target that centres one icon. */
export function RoundPressable({
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  return <SpringPressable {...pressableProps} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
