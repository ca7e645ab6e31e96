export type HapticLayer = 'main' | 'bass';

export interface TransientEvent {
  type: 'transient';
  /** Counted from the `play` call. */
  delayMs: number;
  intensity: number;
  sharpness: number;
}

export interface ControlPoint {
  /** Counted from the start of the event. */
  offsetMs: number;
  intensity: number;
  sharpness: number;
}

export interface ContinuousEvent {
  type: 'continuous';
  /** Counted from the `play` call. */
  delayMs: number;
  layer: HapticLayer;
  /**
   * At least two points; the first is at offset 0 and the last ends the event.
   * `layered` and `envelope` engines ramp linearly between points. A `waveform`
   * engine holds each point's intensity until the next point.
   *
   * Offsets are whole, strictly increasing milliseconds. An `envelope` event starts and ends
   * at intensity 0 and is within the `EnvelopeLimits`. A `waveform` intensity is the amplitude
   * divided by 255. The response curve has been applied in every case.
   */
  points: ControlPoint[];
}

export type HapticEvent = TransientEvent | ContinuousEvent;

export type EngineKind = 'layered' | 'envelope' | 'waveform';

export interface EnvelopeLimits {
  maxPointCount: number;
  minPointDurationMs: number;
  maxPointDurationMs: number;
  maxDurationMs: number;
}

export interface EngineInfo {
  kind: EngineKind;
  /** Time from the start of an event until the motor is felt. */
  startLatencyMs: number;
  hasAmplitudeControl: boolean;
  /** Present when `kind` is `envelope`. */
  envelopeLimits?: EnvelopeLimits;
  isPowerSaveEnabled: boolean;
  /** True only where the system exposes its vibration setting and that setting is off. */
  isSystemVibrationDisabled: boolean;
}

export type EngineState = 'stopped' | 'reset' | 'failed';

export interface OutputRoute {
  kind: 'speaker' | 'headphones' | 'bluetooth';
  /** Output latency that the player's position does not already include. */
  latencyMs: number;
  isVolumeZero: boolean;
}
