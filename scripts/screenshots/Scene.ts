import type {Page} from 'playwright-core';
import type {SimulatedDeviceState} from '../../dev/simulatedDevice';

export interface SceneContext {
  /** A freshly installed app. */
  page: Page;
  /** Saves the app, or `otherPage`, once animations have settled. */
  captureScreen(name: string, otherPage?: Page): Promise<void>;
  rotateToLandscape(): Promise<void>;
}

/** One walk through the app. Each file of scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  deviceState?: Partial<SimulatedDeviceState>;
  runScene(context: SceneContext): Promise<void>;
}
