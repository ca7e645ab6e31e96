import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {EngineKind, OutputRoute} from '@/haptics/engineTypes';

export interface SimulatedDeviceState {
  outputRoute: OutputRoute['kind'];
  isVolumeZero: boolean;
  engineKind: EngineKind | 'none';
  isPowerSaveEnabled: boolean;
  isBackgrounded: boolean;
  network: 'wifi' | 'cellular' | 'offline';
  camera: 'granted' | 'denied' | 'missing';
  isLocalNetworkDenied: boolean;
  isStorageLow: boolean;
  isLandscape: boolean;
  /** Set by the app; the panel only shows it. */
  isScreenKeptAwake: boolean;
}

export type SimulatedDevice = StoreApi<SimulatedDeviceState>;

const INITIAL_STATE: SimulatedDeviceState = {
  outputRoute: 'speaker',
  isVolumeZero: false,
  engineKind: 'layered',
  isPowerSaveEnabled: false,
  isBackgrounded: false,
  network: 'wifi',
  camera: 'granted',
  isLocalNetworkDenied: false,
  isStorageLow: false,
  isLandscape: false,
  isScreenKeptAwake: false,
};

/** The state of the phone that the preview's panel controls. It survives a reload of the tab. */
export function createSimulatedDevice(): SimulatedDevice {
  return createStore<SimulatedDeviceState>()(
    persist(() => INITIAL_STATE, {
      name: 'simulatedDevice',
      storage: createJSONStorage(() => sessionStorage),
    }),
  );
}
