import {FRAME_DURATION_MS} from '@/haptics/timelineTypes';
import type {BuildRequest} from './builderTypes';
import {PERCEPTIBLE_LEVEL} from './responseCurves';

/** A shorter gap stays inside its segment, because a restart interrupts an Android motor for up to 80 ms. */
export const MIN_SILENCE_MS = 80;
// An attack or a release changes the level by this ratio within this many frames.
const BOUNDARY_LEVEL_RATIO = 2;
const BOUNDARY_FRAME_COUNT = 5;
// Keeps the time of a frame inside that frame despite floating-point rounding.
const ROUNDING_MARGIN = 1e-6;

interface FrameReader {
  getLevel(frameOffset: number): number;
  getSharpness(frameOffset: number): number;
}

/** A mixed level and its sharpness over the frames of a request, searchable by playback time. */
export class LevelCurve {
  readonly getLevel: FrameReader['getLevel'];
  readonly getSharpness: FrameReader['getSharpness'];
  private readonly frameDurationMs: number;
  private readonly startFrameIndex: number;

  constructor({frames, rate}: BuildRequest, reader: FrameReader) {
    this.getLevel = reader.getLevel;
    this.getSharpness = reader.getSharpness;
    this.frameDurationMs = FRAME_DURATION_MS / rate;
    this.startFrameIndex = frames.startFrameIndex;
  }

  getFrameOffset(timeMs: number): number {
    return (
      Math.floor(timeMs / this.frameDurationMs + ROUNDING_MARGIN) -
      this.startFrameIndex
    );
  }

  getFrameTimeMs(frameOffset: number): number {
    return (this.startFrameIndex + frameOffset) * this.frameDurationMs;
  }

  /** Returns the first perceptible time of the range, or `toMs`. */
  findOnsetMs(fromMs: number, toMs: number): number {
    const lastOffset = this.getFrameOffset(toMs);
    let offset = this.getFrameOffset(fromMs);
    while (offset <= lastOffset && this.getLevel(offset) < PERCEPTIBLE_LEVEL) {
      offset++;
    }
    return Math.min(toMs, Math.max(fromMs, this.getFrameTimeMs(offset)));
  }

  /** Returns the start of the first silence that lasts `MIN_SILENCE_MS` within the range. */
  findSilenceMs(fromMs: number, toMs: number): number | null {
    const lastOffset = this.getFrameOffset(toMs);
    for (
      let offset = this.getFrameOffset(fromMs);
      offset <= lastOffset;
      offset++
    ) {
      if (this.getLevel(offset) < PERCEPTIBLE_LEVEL) {
        const startMs = Math.max(fromMs, this.getFrameTimeMs(offset));
        const endMs = startMs + MIN_SILENCE_MS;
        if (endMs > toMs) {
          return null;
        }
        const onsetMs = this.findOnsetMs(startMs, endMs);
        if (onsetMs === endMs) {
          return startMs;
        }
        offset = this.getFrameOffset(onsetMs);
      }
    }
    return null;
  }

  /** Returns the last time of the range that is just before an attack or just after a release. */
  findLastNoteBoundaryMs(fromMs: number, toMs: number): number | null {
    const firstOffset = this.getFrameOffset(fromMs);
    for (
      let offset = this.getFrameOffset(toMs);
      offset > firstOffset;
      offset--
    ) {
      const nearbyLevel = Math.max(
        this.getLevel(offset - BOUNDARY_FRAME_COUNT),
        this.getLevel(offset + BOUNDARY_FRAME_COUNT),
      );
      if (
        nearbyLevel >= PERCEPTIBLE_LEVEL &&
        nearbyLevel > BOUNDARY_LEVEL_RATIO * this.getLevel(offset)
      ) {
        return this.getFrameTimeMs(offset);
      }
    }
    return null;
  }

  /** Returns the offset of the frame with the highest level of the range. */
  findPeakOffset(fromMs: number, toMs: number): number {
    const endOffset = this.getFrameOffset(toMs);
    let peakOffset = this.getFrameOffset(fromMs);
    for (let offset = peakOffset + 1; offset < endOffset; offset++) {
      if (this.getLevel(offset) > this.getLevel(peakOffset)) {
        peakOffset = offset;
      }
    }
    return peakOffset;
  }
}
