import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTheme} from '@/theme/ThemeContext';
import {GradientFill} from './GradientFill';
import {TintBackdrop} from './TintBackdrop';

// Opacity of the background colour over the image, from top to bottom. With any artwork,
// these keep a contrast of 4.5 for primary text at the top and secondary text from the middle.
const OVERLAY_OPACITIES = [0.62, 0.66, 0.82, 0.98, 1, 1, 1];

/** The item's artwork, blurred and dimmed, or the brand tint when `uri` is absent. */
export function ArtworkBackdrop({uri}: {uri?: string}): ReactElement {
  const {colors} = useTheme();
  if (uri === undefined) {
    return <TintBackdrop />;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Image aria-hidden source={{uri}} blurRadius={70} style={styles.image} />
      <GradientFill
        colors={OVERLAY_OPACITIES.map(() => colors.background)}
        opacities={OVERLAY_OPACITIES}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {overflow: 'hidden'},
  // The centre of the image is behind the artwork, and its blurred edges are out of view.
  image: {
    position: 'absolute',
    top: '-16%',
    bottom: '28%',
    left: '-30%',
    right: '-30%',
  },
});
