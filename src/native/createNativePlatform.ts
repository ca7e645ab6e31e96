import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Linking,
  Platform,
} from 'react-native';
import {createStore} from 'zustand/vanilla';
import type {
  AccessibilityState,
  AppLifecycleState,
  NetworkState,
  PlatformServices,
} from '@/platform/PlatformServices';
import type {ReadonlyStore, Unsubscribe} from '@/types/subscription';
import {createNativeBundledAssets} from './createNativeBundledAssets';
import {createNativeHapticEngine} from './createNativeHapticEngine';
import {createNativeDesktopPairing} from './desktop/createNativeDesktopPairing';
import {NativeVideoView} from './NativeVideoView';
import {createNativeStorageServices} from './storage/createNativeStorageServices';
import {createNativeWebBrowser} from './web/createNativeWebBrowser';

// Any other type can be a local network: a VPN, for example, hides the Wi-Fi beneath it.
const NON_LOCAL_NETWORK_TYPES = [
  NetInfoStateType.none,
  NetInfoStateType.cellular,
];

function createNetworkState(): ReadonlyStore<NetworkState> {
  // By default netinfo polls a Google URL to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const store = createStore<NetworkState>(() => ({
    isConnected: true,
    isOnLocalNetwork: true,
  }));
  NetInfo.addEventListener(({isConnected, type}) =>
    store.setState({
      isConnected: isConnected !== false,
      isOnLocalNetwork: !NON_LOCAL_NETWORK_TYPES.includes(type),
    }),
  );
  return store;
}

function createAppState(): ReadonlyStore<AppLifecycleState> {
  // The app has no background mode, so it always launches into the foreground.
  const store = createStore<AppLifecycleState>(() => ({isForeground: true}));
  AppState.addEventListener('change', state =>
    store.setState({isForeground: state === 'active'}),
  );
  return store;
}

function createAccessibilityState(): ReadonlyStore<AccessibilityState> {
  const store = createStore<AccessibilityState>(() => ({
    isScreenReaderEnabled: false,
  }));
  const updateState = (isScreenReaderEnabled: boolean): void =>
    store.setState({isScreenReaderEnabled});
  AccessibilityInfo.isScreenReaderEnabled().then(updateState);
  AccessibilityInfo.addEventListener('screenReaderChanged', updateState);
  return store;
}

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
