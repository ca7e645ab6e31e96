import type {ReactElement} from 'react';
import {useTheme} from '@/theme/ThemeContext';
import {GradientFill} from './GradientFill';

/** The violet tint that fades out over the upper half of a screen. */
export function TintBackdrop(): ReactElement {
  const {colors} = useTheme();
  return (
    <GradientFill
      colors={[colors.backgroundTint, colors.background, colors.background]}
    />
  );
}
