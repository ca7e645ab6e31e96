import type {ComponentType} from 'react';
import type {ReadonlyStore, Unsubscribe} from '@/types/subscription';
import type {BundledAssets} from './bundledAssets';
import type {FilePickers} from './filePickers';
import type {FileSystem} from './fileSystem';
import type {HapticEngine} from './hapticEngine';
import type {KeyValueStorage} from './keyValueStorage';
import type {VideoViewProps} from './videoView';
import type {DesktopPairing} from './desktopPairing';
import type {WebBrowser} from './webBrowser';

export interface NetworkState {
  isConnected: boolean;
  /** Wi-Fi or Ethernet, with or without internet access. */
  isOnLocalNetwork: boolean;
}

export interface AppLifecycleState {
  isForeground: boolean;
}

export interface AccessibilityState {
  isScreenReaderEnabled: boolean;
}

/** Everything that needs a phone. Each entry point passes its own implementation to `App`. */
export interface PlatformServices {
  operatingSystem: 'ios' | 'android';
  hapticEngine: HapticEngine;
  VideoView: ComponentType<VideoViewProps>;
  webBrowser: WebBrowser;
  desktopPairing: DesktopPairing;
  filePickers: FilePickers;
  fileSystem: FileSystem;
  bundledAssets: BundledAssets;
  keyValueStorage: KeyValueStorage;
  networkState: ReadonlyStore<NetworkState>;
  appState: ReadonlyStore<AppLifecycleState>;
  accessibilityState: ReadonlyStore<AccessibilityState>;
  /** Has no reference count: call it only through `useKeepAwake`. */
  setKeepAwake(isActive: boolean): void;
  openSystemSettings(): Promise<void>;
  /** While subscribed, the newest `listener` replaces the action of Android's back button. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}
