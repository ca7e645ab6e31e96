import {useEffect, useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {overlayColors} from '@/theme/mediaOverlay';
import {radii, spacing} from '@/theme/tokens';

// Most loads and seeks finish sooner, and a spinner would only flicker.
const SPINNER_DELAY_MS = 400;

/** Appears in the centre of its parent once a wait becomes noticeable. */
export function DelayedSpinner(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={styles.disc}>
        <ActivityIndicator
          accessible
          aria-label="Loading"
          color={overlayColors.text}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.textBox,
  },
});
