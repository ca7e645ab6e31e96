import {HapticCore, type HapticCoreSource} from './HapticCore';

/** Declared in aiff_bindings.cpp. */
interface AiffExports {
  createAiffConverter(inputSizeBytes: number, maxDurationMs: number): number;
  getAiffReadPosition(handle: number): number;
  getAiffReadLength(handle: number): number;
  convertAiffBytes(handle: number, address: number, byteCount: number): number;
  getAiffOutputAddress(handle: number): number;
  getAiffStatus(handle: number): number;
}

/** Indexed by AiffStatus in aiff_converter.h. */
const STATUS_NAMES = ['ok', 'unsupported', 'noAudio', 'tooLong'] as const;

export type AiffErrorStatus = Exclude<(typeof STATUS_NAMES)[number], 'ok'>;

export class AiffError extends Error {
  readonly status: AiffErrorStatus;

  constructor(status: AiffErrorStatus) {
    super(`AIFF conversion failed with status ${status}`);
    this.name = 'AiffError';
    this.status = status;
  }
}

/**
 * Converts AIFF or AIFF-C to 16-bit WAV with the same ID3 tag.
 * @throws AiffError
 */
export async function convertAiffToWav(
  source: HapticCoreSource,
  aiffFile: Blob,
  maxDurationMs: number,
): Promise<Blob> {
  const core = await HapticCore.createInstance<AiffExports>(source);
  const handle = core.exports.createAiffConverter(aiffFile.size, maxDurationMs);
  // Blobs rather than arrays, so that the browser can move a long file out of memory.
  const wavParts: Blob[] = [];

  while (core.exports.getAiffReadLength(handle) > 0) {
    const start = core.exports.getAiffReadPosition(handle);
    const end = start + core.exports.getAiffReadLength(handle);
    const bytes = new Uint8Array(
      await aiffFile.slice(start, end).arrayBuffer(),
    );
    const outputSize = core.callWithBytes(bytes, address =>
      core.exports.convertAiffBytes(handle, address, bytes.length),
    );
    const outputAddress = core.exports.getAiffOutputAddress(handle);
    wavParts.push(new Blob([core.readBytes(outputAddress, outputSize)]));
  }

  const status = STATUS_NAMES[core.exports.getAiffStatus(handle)];
  if (status !== 'ok') {
    throw new AiffError(status);
  }
  return new Blob(wavParts, {type: 'audio/wav'});
}
