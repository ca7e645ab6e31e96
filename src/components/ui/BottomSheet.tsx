import {useEffect, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useModalTransition} from '@/hooks/useModalTransition';
import {useTheme} from '@/theme/ThemeContext';
import {animations, radii, sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {MessageHost} from './MessageHost';
import {ModalLayer} from './ModalLayer';

const DISMISS_DRAG_DISTANCE = 80;
const DISMISS_DRAG_VELOCITY = 800;

interface BottomSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Called after the exit animation. Open another sheet, a dialog or a picker from here. */
  onClosed?(): void;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A sheet with scrolling content. Dragging its header down closes it. */
export function BottomSheet({
  isOpen,
  onClose,
  onClosed,
  title,
  subtitle,
  children,
}: BottomSheetProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - sizes.touchTarget;
  const transition = useModalTransition(isOpen, onClosed);
  const {openProgress} = transition;
  const sheetHeight = useSharedValue(maxHeight);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    if (isOpen) {
      dragDistance.set(0);
    }
  }, [isOpen, dragDistance]);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (
        event.translationY > DISMISS_DRAG_DISTANCE ||
        event.velocityY > DISMISS_DRAG_VELOCITY
      ) {
        scheduleOnRN(onClose);
      } else {
        dragDistance.set(withSpring(0, animations.slideSpring));
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          (1 - openProgress.get()) * sheetHeight.get() + dragDistance.get(),
      },
    ],
  }));

  return (
    <ModalLayer transition={transition} onRequestClose={onClose}>
      <Animated.View
        onLayout={event => sheetHeight.set(event.nativeEvent.layout.height)}
        style={[
          styles.sheet,
          {maxHeight, backgroundColor: colors.raisedSurface},
          slideStyle,
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View
              style={[styles.handle, {backgroundColor: colors.strongFill}]}
            />
            <AppText role="heading" variant="headline" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText color="secondaryText">{subtitle}</AppText>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + spacing.lg},
          ]}>
          {children}
        </ScrollView>
      </Animated.View>
      {isOpen && <MessageHost isInModal />}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    marginTop: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    gap: 2,
    paddingHorizontal: sizes.sidePadding,
    paddingBottom: spacing.lg,
  },
  handle: {
    width: 32,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
  },
  content: {gap: spacing.lg, paddingHorizontal: sizes.sidePadding},
});
