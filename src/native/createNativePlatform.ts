import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {BackHandler, Linking, Platform} from 'react-native';
import type {PlatformServices} from '@/platform/PlatformServices';
import type {Unsubscribe} from '@/types/subscription';
import {createNativeBundledAssets} from './createNativeBundledAssets';
import {createNativeHapticEngine} from './createNativeHapticEngine';
import {createNativeDesktopPairing} from './desktop/createNativeDesktopPairing';
import {
  createAccessibilityState,
  createAppState,
  createNetworkState,
} from './deviceStates';
import {NativeVideoView} from './NativeVideoView';
import {createNativeStorageServices} from './storage/createNativeStorageServices';
import {createNativeWebBrowser} from './web/createNativeWebBrowser';

function subscribeToBackButton(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export function createNativePlatform(): PlatformServices {
  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
    hapticEngine: createNativeHapticEngine(),
    VideoView: NativeVideoView,
    webBrowser: createNativeWebBrowser(),
    desktopPairing: createNativeDesktopPairing(),
    ...createNativeStorageServices(),
    bundledAssets: createNativeBundledAssets(),
    networkState: createNetworkState(),
    appState: createAppState(),
    accessibilityState: createAccessibilityState(),
    setKeepAwake: isActive =>
      isActive ? activateKeepAwake() : deactivateKeepAwake(),
    openSystemSettings: () => Linking.openSettings(),
    subscribeToBackButton,
  };
}
