import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen reads this file alone and has no union of object types, so it restates the app's types.

type ControlPoint = {
  offsetMs: number;
  intensity: number;
  sharpness: number;
};

type HapticEvent = {
  type: 'transient' | 'continuous';
  /** Counted from the `play` call. */
  delayMs: number;
  /** Transient events only. */
  intensity?: number;
  /** Transient events only. */
  sharpness?: number;
  /** Continuous events only. */
  points?: ControlPoint[];
};

type EnvelopeLimits = {
  maxPointCount: number;
  minPointDurationMs: number;
  maxPointDurationMs: number;
  maxDurationMs: number;
};

type EngineInfo = {
  kind: 'layered' | 'envelope' | 'waveform';
  startLatencyMs: number;
  hasAmplitudeControl: boolean;
  envelopeLimits?: EnvelopeLimits;
  isPowerSaveEnabled: boolean;
  isSystemVibrationDisabled: boolean;
};

type EngineStateChange = {
  state: 'stopped' | 'reset' | 'failed';
};

type OutputRoute = {
  kind: 'speaker' | 'headphones' | 'bluetooth';
  latencyMs: number;
  isVolumeZero: boolean;
};

type MediaProbe = {
  kind: 'audio' | 'video';
  durationMs: number;
  title?: string;
  hasThumbnail: boolean;
};

type AnalysisProgress = {
  analysisId: string;
  percent: number;
};

/**
 * URIs are percent-encoded. A promise rejects with one of these codes: protected,
 * unsupported, noAudio, tooLong, storage, cancelled, interrupted.
 */
export interface Spec extends TurboModule {
  supportsHaptics(): boolean;
  getEngineInfo(): EngineInfo;
  prepareEngine(): void;
  play(events: HapticEvent[]): boolean;
  /** Always true. A void method would wait in a queue that other modules share. */
  stop(): boolean;
  getOutputRoute(): OutputRoute;

  probeMedia(uri: string, thumbnailUri: string): Promise<MediaProbe>;
  convertAiffToWav(uri: string, outputUri: string): Promise<void>;
  /** Resolves with the decoded duration in milliseconds. */
  analyse(analysisId: string, uri: string, outputUri: string): Promise<number>;
  cancel(analysisId: string): void;

  readonly onEngineStateChange: CodegenTypes.EventEmitter<EngineStateChange>;
  readonly onOutputRouteChange: CodegenTypes.EventEmitter<OutputRoute>;
  readonly onAnalysisProgress: CodegenTypes.EventEmitter<AnalysisProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HapticEngine');
