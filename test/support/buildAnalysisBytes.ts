const HEADER_SIZE_BYTES = 272;
const FRAME_SIZE_BYTES = 6;
const TRANSIENT_TYPES = ['beat', 'drum', 'onset', 'syllable'];

export function createRegularTaps(durationMs, intervalMs, strength = 0.8) {
  return Array.from(
    {length: Math.ceil(durationMs / intervalMs)},
    (_, index) => ({
      timeMs: index * intervalMs,
      strength,
    }),
  );
}

/**
 * Encodes an analysis file. By default it holds a steady voice, a steady bass and a beat every 500 ms.
 * `getFrame(timeMs)` returns `{main, bass, sharpness}`; a tap is `{timeMs, strength, type}`.
 */
export function buildAnalysisBytes({
  durationMs = 120000,
  getFrame = _timeMs => ({main: 0.6, bass: 0.8, sharpness: 0.5}),
  taps = createRegularTaps(durationMs, 500),
  version = 1,
} = {}) {
  const frameCount = Math.ceil(durationMs / 10);
  const bytes = new Uint8Array(
    HEADER_SIZE_BYTES + frameCount * FRAME_SIZE_BYTES,
  );
  const view = new DataView(bytes.buffer);
  bytes.set(Buffer.from('TFHA'));
  view.setUint16(4, version, true);
  view.setUint16(6, 100, true);
  view.setUint32(8, frameCount, true);
  view.setUint32(12, durationMs, true);

  for (let spanIndex = 0; spanIndex < 256; spanIndex++) {
    const {main = 0, bass = 0} = getFrame((spanIndex * durationMs) / 256);
    bytes[16 + spanIndex] = Math.round(255 * Math.max(main, bass));
  }
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const {main = 0, bass = 0, sharpness = 0.5} = getFrame(frameIndex * 10);
    const position = HEADER_SIZE_BYTES + frameIndex * FRAME_SIZE_BYTES;
    bytes[position] = Math.round(255 * main);
    bytes[position + 1] = Math.round(255 * bass);
    view.setUint16(position + 2, Math.round(65535 * sharpness), true);
  }
  for (const {timeMs, strength, type = 'beat'} of taps) {
    const position =
      HEADER_SIZE_BYTES + Math.floor(timeMs / 10) * FRAME_SIZE_BYTES;
    bytes[position + 4] = Math.round(255 * strength);
    bytes[position + 5] = 16 * TRANSIENT_TYPES.indexOf(type) + (timeMs % 10);
  }
  return bytes;
}
