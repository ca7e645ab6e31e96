import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useTheme} from '@/theme/ThemeContext';
import {GradientFill} from './GradientFill';
import {TintBackdrop} from './TintBackdrop';

// Opacity of the background colour over the image, from top to bottom. With any artwork,
// these keep a contrast of 4.5 for primary text at the top and secondary text from the middle.
const OVERLAY_OPACITIES = [0.62, 0.72, 0.84, 0.95, 1];

/** The item's artwork, blurred and dimmed, or the brand tint when `uri` is absent. */
export function ArtworkBackdrop({uri}: {uri?: string}): ReactElement {
  const {colors} = useTheme();
  if (uri === undefined) {
    return <TintBackdrop />;
  }
  return (
    <>
      <Image
        aria-hidden
        source={{uri}}
        blurRadius={40}
        style={StyleSheet.absoluteFill}
      />
      <GradientFill
        colors={OVERLAY_OPACITIES.map(() => colors.background)}
        opacities={OVERLAY_OPACITIES}
      />
    </>
  );
}
