import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';
import {AccessibilityInfo, AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';
import type {
  AccessibilityState,
  AppLifecycleState,
  NetworkState,
} from '@/platform/PlatformServices';
import type {ReadonlyStore} from '@/types/subscription';

// Any other type can be a local network: a VPN, for example, hides the Wi-Fi beneath it.
const NON_LOCAL_NETWORK_TYPES = [
  NetInfoStateType.none,
  NetInfoStateType.cellular,
];

export function createNetworkState(): ReadonlyStore<NetworkState> {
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

export function createAppState(): ReadonlyStore<AppLifecycleState> {
  // The app has no background mode, so it always launches into the foreground.
  const store = createStore<AppLifecycleState>(() => ({isForeground: true}));
  AppState.addEventListener('change', state =>
    store.setState({isForeground: state === 'active'}),
  );
  return store;
}

export function createAccessibilityState(): ReadonlyStore<AccessibilityState> {
  const store = createStore<AccessibilityState>(() => ({
    isScreenReaderEnabled: false,
  }));
  const updateState = (isScreenReaderEnabled: boolean): void =>
    store.setState({isScreenReaderEnabled});
  AccessibilityInfo.isScreenReaderEnabled().then(updateState);
  AccessibilityInfo.addEventListener('screenReaderChanged', updateState);
  return store;
}
