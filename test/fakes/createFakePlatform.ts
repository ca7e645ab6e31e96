import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createStore} from 'zustand/vanilla';
import {createFakeDesktopPairing} from './createFakeDesktopPairing';
import {createFakeHapticEngine} from './createFakeHapticEngine';
import {createFakeStorageServices} from './createFakeStorageServices';
import {createFakeVideoPlayer} from './createFakeVideoPlayer';
import {createFakeWebBrowser} from './createFakeWebBrowser';

function readAsset(name) {
  return readFileSync(path.join(__dirname, '../../assets/sample', name));
}

/** `PlatformServices` in memory, with extra members that let a test act as the phone. */
export function createFakePlatform(engineOptions = {}) {
  const storageServices = createFakeStorageServices();
  const videoPlayer = createFakeVideoPlayer();
  const backListeners = new Set();
  return {
    operatingSystem: 'ios',
    ...storageServices,
    hapticEngine: createFakeHapticEngine(
      storageServices.fileSystem,
      engineOptions,
    ),
    videoPlayer,
    VideoView: videoPlayer.VideoView,
    webBrowser: createFakeWebBrowser(),
    desktopPairing: createFakeDesktopPairing(),
    bundledAssets: {
      getMediaUri: name => `bundle://${name}`,
      readBytes: async name => new Uint8Array(readAsset(name)),
      readText: async name => readAsset(name).toString(),
    },
    networkState: createStore(() => ({
      isConnected: true,
      isOnLocalNetwork: true,
    })),
    appState: createStore(() => ({isForeground: true})),
    accessibilityState: createStore(() => ({isScreenReaderEnabled: false})),
    setKeepAwake: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
    subscribeToBackButton: listener => {
      backListeners.add(listener);
      return () => {
        backListeners.delete(listener);
      };
    },
    pressBackButton: () => [...backListeners].at(-1)?.(),
  };
}
