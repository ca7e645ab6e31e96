export const FRAME_DURATION_MS = 10;

export interface Tap {
  /** Media time. */
  timeMs: number;
  strength: number;
  sharpness: number;
}

/** Element `n` of each array describes frame `startFrameIndex + n`. All values are 0 to 1. */
export interface TimelineFrames {
  startFrameIndex: number;
  mainIntensity: Float32Array;
  mainSharpness: Float32Array;
  bassIntensity: Float32Array;
  /** The taps within these frames, sorted by time. */
  taps: Tap[];
}

export interface TimelineSource {
  durationMs: number;
  /** The result can be shorter than `frameCount` at the end of the source. */
  readFrames(
    startFrameIndex: number,
    frameCount: number,
  ): Promise<TimelineFrames>;
}

export function createSilentFrames(
  startFrameIndex: number,
  frameCount: number,
): TimelineFrames {
  return {
    startFrameIndex,
    mainIntensity: new Float32Array(frameCount),
    mainSharpness: new Float32Array(frameCount),
    bassIntensity: new Float32Array(frameCount),
    taps: [],
  };
}

/** Returns the index, in the arrays of `frames`, of the frame that contains `timeMs`. */
export function getFrameOffset(frames: TimelineFrames, timeMs: number): number {
  return Math.floor(timeMs / FRAME_DURATION_MS) - frames.startFrameIndex;
}

export function getFrameTimeMs(
  frames: TimelineFrames,
  frameOffset: number,
): number {
  return (frames.startFrameIndex + frameOffset) * FRAME_DURATION_MS;
}
