import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useBackButton} from '@/hooks/useBackButton';
import type {StackScreenProps} from '@/types/navigation';

export type PlayerSheetName = 'options' | 'captions' | 'feelingGuide';

export interface PlayerMode {
  isFullScreen: boolean;
  setIsFullScreen(isFullScreen: boolean): void;
  isLocked: boolean;
  setIsLocked(isLocked: boolean): void;
  isDebugVisible: boolean;
  setIsDebugVisible(isDebugVisible: boolean): void;
  openSheetName: PlayerSheetName | null;
  setOpenSheetName(sheetName: PlayerSheetName | null): void;
}

/** How the Player is presented. Full screen turns to landscape when `aspectRatio` is above 1. */
export function usePlayerMode(aspectRatio: number): PlayerMode {
  const navigation = useNavigation<StackScreenProps<'Player'>['navigation']>();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isLocked, setIsLocked] = useState(false);
  const [isDebugVisible, setIsDebugVisible] = useState(false);
  const [openSheetName, setOpenSheetName] = useState<PlayerSheetName | null>(
    null,
  );

  // The lock also blocks Android's back gesture, which a grip on the edge triggers.
  useBackButton(isLocked || isFullScreen, () => {
    if (!isLocked) {
      setIsFullScreen(false);
    }
  });

  useEffect(() => {
    if (!isFullScreen) {
      return;
    }
    navigation.setOptions({
      orientation: aspectRatio > 1 ? 'landscape' : 'portrait_up',
      autoHideHomeIndicator: true,
      navigationBarHidden: true,
      statusBarHidden: true,
    });
    return () =>
      navigation.setOptions({
        orientation: 'portrait_up',
        autoHideHomeIndicator: false,
        navigationBarHidden: false,
        statusBarHidden: false,
      });
  }, [navigation, isFullScreen, aspectRatio]);

  // A file opened from another app covers the Player without unmounting it.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setIsFullScreen(false);
        setIsLocked(false);
        setOpenSheetName(null);
      }),
    [navigation],
  );

  return {
    isFullScreen,
    setIsFullScreen,
    isLocked,
    setIsLocked: shouldLock => {
      setIsLocked(shouldLock);
      AccessibilityInfo.announceForAccessibility(
        `Touch lock is ${shouldLock ? 'on' : 'off'}`,
      );
    },
    isDebugVisible,
    setIsDebugVisible,
    openSheetName,
    setOpenSheetName,
  };
}
