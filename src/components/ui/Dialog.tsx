import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {useModalTransition} from '@/hooks/useModalTransition';
import {useTheme} from '@/theme/ThemeContext';
import {radii, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {ModalLayer} from './ModalLayer';

export interface DialogProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
}

interface DialogFrameProps extends DialogProps {
  closesOnScrimPress?: boolean;
  children: ReactNode;
}

/** A centred card that stays above the keyboard. `children` are mounted only while it is shown. */
export function Dialog({
  isOpen,
  onClose,
  title,
  closesOnScrimPress,
  children,
}: DialogFrameProps): ReactElement {
  const {colors} = useTheme();
  const transition = useModalTransition(isOpen);
  const {openProgress} = transition;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get(),
    transform: [{scale: interpolate(openProgress.get(), [0, 1], [0.94, 1])}],
  }));

  return (
    <ModalLayer
      transition={transition}
      onRequestClose={onClose}
      closesOnScrimPress={closesOnScrimPress}>
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        <Animated.View
          style={[
            styles.card,
            {backgroundColor: colors.raisedSurface},
            fadeStyle,
          ]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.sheet,
  },
  content: {gap: spacing.md, padding: spacing.xl},
});
