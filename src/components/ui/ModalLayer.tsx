import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {ModalTransition} from '@/hooks/useModalTransition';
import {useTheme} from '@/theme/ThemeContext';

interface ModalLayerProps {
  transition: ModalTransition;
  onRequestClose(): void;
  /** When false, only the content's own buttons and the back button close the modal. */
  closesOnScrimPress?: boolean;
  children: ReactNode;
}

/** The window and scrim beneath a sheet or dialog. */
export function ModalLayer({
  transition,
  onRequestClose,
  closesOnScrimPress = true,
  children,
}: ModalLayerProps): ReactElement {
  const {colors} = useTheme();
  const {isOpen, isMounted, openProgress, finishDismissal} = transition;
  const {width, height} = useSafeAreaFrame();
  const scrimStyle = useAnimatedStyle(() => ({opacity: openProgress.get()}));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isMounted}
      supportedOrientations={[width > height ? 'landscape' : 'portrait']}
      onDismiss={finishDismissal}
      onRequestClose={onRequestClose}>
      <GestureHandlerRootView
        style={[styles.window, !isOpen && styles.closing]}
        onAccessibilityEscape={onRequestClose}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: colors.scrim},
            scrimStyle,
          ]}>
          {closesOnScrimPress && (
            <Pressable
              role="button"
              aria-label="Close"
              onPress={onRequestClose}
              style={styles.window}
            />
          )}
        </Animated.View>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1},
  // A double tap must not run an action twice.
  closing: {pointerEvents: 'none'},
});
