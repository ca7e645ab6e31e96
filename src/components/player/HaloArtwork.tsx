import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {WaveformArtwork} from '@/components/timeline/WaveformArtwork';
import {useMediaUris} from '@/hooks/library/useMediaUris';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {useTheme} from '@/theme/ThemeContext';
import {radii} from '@/theme/tokens';

/** The greatest size of the halo, relative to the artwork. */
export const MAX_HALO_SCALE = 1.2;

// The rings change size and never brightness, so fast music cannot make them flash.
const HALO_RINGS = [
  {channel: 'bass', color: 'bass', opacity: 0.1, scales: [1.1, MAX_HALO_SCALE]},
  {channel: 'bass', color: 'bass', opacity: 0.24, scales: [1.05, 1.12]},
  {channel: 'main', color: 'voice', opacity: 0.7, scales: [0.98, 1.06]},
] as const;
// Bridges the 50 ms between two levels.
const RING_ANIMATION = {duration: 70, easing: Easing.linear};

interface HaloRingProps {
  ring: (typeof HALO_RINGS)[number];
  level: SharedValue<number>;
  size: number;
}

function HaloRing({ring, level, size}: HaloRingProps): ReactElement {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const [restingScale, peakScale] = ring.scales;
  const pulseStyle = useAnimatedStyle(() => {
    const amplitude = isMotionReduced ? 0 : Math.sqrt(level.get());
    const scale = restingScale + amplitude * (peakScale - restingScale);
    return {transform: [{scale: withTiming(scale, RING_ANIMATION)}]};
  });
  // Concentric with the artwork's corners at the ring's middle scale.
  const middleScale = (restingScale + peakScale) / 2;
  const borderRadius =
    (radii.card + ((middleScale - 1) * size) / 2) / middleScale;

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          borderRadius,
          backgroundColor: colors[ring.color],
          opacity: ring.opacity,
        },
        pulseStyle,
      ]}
    />
  );
}

interface HaloArtworkProps {
  session: PlayerSession;
  size: number;
}

/** The cover, or the item's waveform, inside rings that scale with the bass and the voice. */
export function HaloArtwork({
  session: {item, haptics, loudnessOverview},
  size,
}: HaloArtworkProps): ReactElement {
  const {colors} = useTheme();
  const {thumbnailUri} = useMediaUris(item);
  return (
    <View aria-hidden style={{width: size, height: size}}>
      {HALO_RINGS.map((ring, index) => (
        <HaloRing
          key={index}
          ring={ring}
          level={haptics.levels[ring.channel]}
          size={size}
        />
      ))}
      {thumbnailUri ? (
        <Image
          source={{uri: thumbnailUri}}
          style={[styles.artwork, {backgroundColor: colors.placeholder}]}
        />
      ) : (
        <WaveformArtwork
          mediaId={item.id}
          levels={loudnessOverview}
          style={styles.artwork}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {flex: 1, borderRadius: radii.card},
});
