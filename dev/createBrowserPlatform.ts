import {createStore} from 'zustand/vanilla';
import type {BundledAssetName} from '@/platform/bundledAssets';
import type {
  AppLifecycleState,
  NetworkState,
  PlatformServices,
} from '@/platform/PlatformServices';
import type {ReadonlyStore} from '@/types/subscription';
import {BrowserVideoView} from './BrowserVideoView';
import {createBrowserDesktopPairing} from './desktop/createBrowserDesktopPairing';
import {createBrowserHapticEngine} from './haptics/createBrowserHapticEngine';
import type {EngineCallLog} from './haptics/EngineCallLog';
import type {SimulatedDevice} from './simulatedDevice';
import {createBrowserFilePickers} from './storage/createBrowserFilePickers';
import {createBrowserFileSystem} from './storage/createBrowserFileSystem';
import {createIframeWebBrowser} from './web/createIframeWebBrowser';

function getAssetUri(name: BundledAssetName): string {
  return `/sample/${name}`;
}

function createNetworkState(
  device: SimulatedDevice,
): ReadonlyStore<NetworkState> {
  const readState = (): NetworkState => ({
    isConnected: device.getState().network !== 'offline',
    isOnLocalNetwork: device.getState().network === 'wifi',
  });
  const store = createStore(readState);
  device.subscribe(() => store.setState(readState()));
  return store;
}

function createAppState(
  device: SimulatedDevice,
): ReadonlyStore<AppLifecycleState> {
  const readState = (): AppLifecycleState => ({
    isForeground: !device.getState().isBackgrounded && !document.hidden,
  });
  const store = createStore(readState);
  device.subscribe(() => store.setState(readState()));
  document.addEventListener('visibilitychange', () =>
    store.setState(readState()),
  );
  return store;
}

/** The Escape key stands for Android's back button. */
function createBackButton(): PlatformServices['subscribeToBackButton'] {
  const listeners = new Set<() => void>();
  window.addEventListener('keyup', ({key}) => {
    // An open modal consumes the key, as it consumes the back button.
    if (key === 'Escape' && !document.querySelector('[aria-modal]')) {
      [...listeners].at(-1)?.();
    }
  });
  return listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };
}

export function createBrowserPlatform(
  device: SimulatedDevice,
  callLog: EngineCallLog,
): PlatformServices {
  const {engineKind} = device.getState();
  return {
    operatingSystem: engineKind === 'layered' ? 'ios' : 'android',
    hapticEngine: createBrowserHapticEngine(device, callLog),
    VideoView: BrowserVideoView,
    webBrowser: createIframeWebBrowser(),
    desktopPairing: createBrowserDesktopPairing(device),
    filePickers: createBrowserFilePickers(),
    fileSystem: createBrowserFileSystem(device),
    bundledAssets: {
      getMediaUri: getAssetUri,
      readBytes: async name =>
        new Uint8Array(await (await fetch(getAssetUri(name))).arrayBuffer()),
      readText: async name => (await fetch(getAssetUri(name))).text(),
    },
    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    networkState: createNetworkState(device),
    appState: createAppState(device),
    accessibilityState: createStore(() => ({isScreenReaderEnabled: false})),
    setKeepAwake: isScreenKeptAwake => device.setState({isScreenKeptAwake}),
    // Stands for a visit to the system settings in which the user grants each permission.
    openSystemSettings: async () => {
      device.setState({camera: 'granted', isLocalNetworkDenied: false});
    },
    subscribeToBackButton: createBackButton(),
  };
}
