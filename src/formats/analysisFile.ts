import {
  createSilentFrames,
  FRAME_DURATION_MS,
  getFrameTimeMs,
  type TimelineFrames,
  type TimelineSource,
} from '@/haptics/timelineTypes';
import {clampValue} from '@/utils/clampValue';

// The layout is defined in libs/haptic-engine/cpp/analysis_file.h.
const MAGIC = 'TFHA';
const VERSION = 1;
const FRAME_RATE_HZ = 1000 / FRAME_DURATION_MS;
const OVERVIEW_POSITION = 16;
export const HEADER_SIZE_BYTES = 272;
export const FRAME_SIZE_BYTES = 6;
const MAX_DURATION_MISMATCH_MS = 1000;

const BEAT_TYPE = 0;
const DRUM_TYPE = 1;
const BEAT_SHARPNESS = 0.5;
const DRUM_SHARPNESS = 0.7;
// A duller tap is hard to tell from the rumble.
const MIN_TAP_SHARPNESS = 0.4;

interface ByteSource {
  sizeBytes: number;
  readBytes(position: number, length: number): Promise<Uint8Array>;
}

export interface AnalysisFile extends TimelineSource {
  /** Loudness, 0 to 1, of 256 equal time spans. */
  loudnessOverview: number[];
}

type AnalysisFileErrorReason = 'outdated' | 'damaged';

export class AnalysisFileError extends Error {
  readonly reason: AnalysisFileErrorReason;

  constructor(reason: AnalysisFileErrorReason, message: string) {
    super(message);
    this.name = 'AnalysisFileError';
    this.reason = reason;
  }
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function createMismatchError(
  reason: AnalysisFileErrorReason,
  field: string,
  actual: number | string,
  expected: number | string,
): AnalysisFileError {
  return new AnalysisFileError(
    reason,
    `Analysis file has ${field} ${actual}; expected ${expected}`,
  );
}

async function readExactBytes(
  source: ByteSource,
  position: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = await source.readBytes(position, length);
  if (bytes.length !== length) {
    throw new AnalysisFileError(
      'damaged',
      `Analysis file has ${bytes.length} bytes at position ${position}; expected ${length}`,
    );
  }
  return bytes;
}

function parseHeader(
  bytes: Uint8Array,
  sizeBytes: number,
): {frameCount: number; durationMs: number} {
  const view = createDataView(bytes);
  const magic = String.fromCharCode(...bytes.subarray(0, MAGIC.length));
  const version = view.getUint16(4, true);
  const frameRateHz = view.getUint16(6, true);
  const frameCount = view.getUint32(8, true);
  const durationMs = view.getUint32(12, true);
  const expectedSizeBytes = HEADER_SIZE_BYTES + frameCount * FRAME_SIZE_BYTES;
  const expectedDurationMs = frameCount * FRAME_DURATION_MS;

  if (magic !== MAGIC) {
    throw createMismatchError('damaged', 'magic', magic, MAGIC);
  }
  if (version !== VERSION) {
    throw createMismatchError('outdated', 'version', version, VERSION);
  }
  if (frameRateHz !== FRAME_RATE_HZ) {
    throw createMismatchError(
      'damaged',
      'frameRateHz',
      frameRateHz,
      FRAME_RATE_HZ,
    );
  }
  if (sizeBytes !== expectedSizeBytes) {
    throw createMismatchError(
      'damaged',
      'sizeBytes',
      sizeBytes,
      expectedSizeBytes,
    );
  }
  if (Math.abs(durationMs - expectedDurationMs) > MAX_DURATION_MISMATCH_MS) {
    throw createMismatchError(
      'damaged',
      'durationMs',
      durationMs,
      expectedDurationMs,
    );
  }
  return {frameCount, durationMs};
}

/** A note onset or a syllable is as crisp as its pitch. */
function getTapSharpness(transientType: number, mainSharpness: number): number {
  switch (transientType) {
    case BEAT_TYPE:
      return BEAT_SHARPNESS;
    case DRUM_TYPE:
      return DRUM_SHARPNESS;
    default:
      return Math.max(MIN_TAP_SHARPNESS, mainSharpness);
  }
}

function decodeFrames(
  bytes: Uint8Array,
  startFrameIndex: number,
): TimelineFrames {
  const view = createDataView(bytes);
  const frameCount = bytes.length / FRAME_SIZE_BYTES;
  const frames = createSilentFrames(startFrameIndex, frameCount);
  const {mainIntensity, bassIntensity, mainSharpness, taps} = frames;
  for (let frameOffset = 0; frameOffset < frameCount; frameOffset++) {
    const position = frameOffset * FRAME_SIZE_BYTES;
    mainIntensity[frameOffset] = bytes[position] / 255;
    bassIntensity[frameOffset] = bytes[position + 1] / 255;
    mainSharpness[frameOffset] = view.getUint16(position + 2, true) / 65535;
    if (bytes[position + 4] > 0) {
      const offsetMs = bytes[position + 5] % 16;
      const transientType = Math.floor(bytes[position + 5] / 16);
      taps.push({
        timeMs:
          getFrameTimeMs(frames, frameOffset) +
          Math.min(offsetMs, FRAME_DURATION_MS - 1),
        strength: bytes[position + 4] / 255,
        sharpness: getTapSharpness(transientType, mainSharpness[frameOffset]),
      });
    }
  }
  return frames;
}

/** Reads only the header; frames are read on demand. Rejects with an `AnalysisFileError`. */
export async function openAnalysisFile(
  source: ByteSource,
): Promise<AnalysisFile> {
  const headerBytes = await readExactBytes(source, 0, HEADER_SIZE_BYTES);
  const header = parseHeader(headerBytes, source.sizeBytes);
  return {
    durationMs: header.durationMs,
    loudnessOverview: Array.from(
      headerBytes.subarray(OVERVIEW_POSITION),
      loudness => loudness / 255,
    ),
    readFrames: async (startFrameIndex, frameCount) => {
      const storedCount = clampValue(
        header.frameCount - startFrameIndex,
        0,
        frameCount,
      );
      if (storedCount === 0) {
        return createSilentFrames(startFrameIndex, 0);
      }
      const bytes = await readExactBytes(
        source,
        HEADER_SIZE_BYTES + startFrameIndex * FRAME_SIZE_BYTES,
        storedCount * FRAME_SIZE_BYTES,
      );
      return decodeFrames(bytes, startFrameIndex);
    },
  };
}

/** Opens an analysis file that is already in memory. */
export function openAnalysisBytes(bytes: Uint8Array): Promise<AnalysisFile> {
  return openAnalysisFile({
    sizeBytes: bytes.length,
    readBytes: async (position, length) =>
      bytes.subarray(position, position + length),
  });
}
