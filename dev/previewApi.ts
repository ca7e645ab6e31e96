import type {EngineCall} from './haptics/EngineCallLog';
import type {SimulatedDeviceState} from './simulatedDevice';

/** What the preview offers to scripts as `window.tunefeltPreview`. */
export interface PreviewApi {
  getEngineCalls(): EngineCall[];
  setDeviceState(state: Partial<SimulatedDeviceState>): void;
}

declare global {
  interface Window {
    tunefeltPreview: PreviewApi;
  }
}
