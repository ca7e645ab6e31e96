import {readFileSync} from 'node:fs';
import {convertAiffToWav} from '../../../libs/haptic-engine/web/wasm/convertAiffToWav';
import {HAPTIC_CORE_PATH} from '../../../libs/haptic-engine/web/wasm/hapticCorePath';

const WAV_HEADER_SIZE = 44;
const coreBytes = readFileSync(HAPTIC_CORE_PATH);

function buildChunk(chunkId, ...parts) {
  const body = Buffer.concat(parts);
  const size = Buffer.alloc(4);
  size.writeUInt32BE(body.length);
  return Buffer.concat([Buffer.from(chunkId), size, body]);
}

/** Mono, 16-bit, 8000 Hz. */
function buildAiffFile(soundData) {
  const format = Buffer.from('0001000000000010400bfa00000000000000', 'hex');
  return new Blob([
    buildChunk(
      'FORM',
      Buffer.from('AIFF'),
      buildChunk('COMM', format),
      buildChunk('SSND', Buffer.alloc(8), soundData),
    ),
  ]);
}

it('keeps every sample of a file that needs several reads', async () => {
  const soundData = Buffer.alloc(600_000).map((_, index) => index % 251);

  const wavFile = await convertAiffToWav(
    coreBytes,
    buildAiffFile(soundData),
    60_000,
  );

  const samples = Buffer.from(await wavFile.arrayBuffer(), WAV_HEADER_SIZE);
  expect(samples.swap16().equals(soundData)).toBe(true);
});

it.each([
  ['unsupported', new Blob(['This text file is not AIFF at all.'])],
  ['noAudio', buildAiffFile(Buffer.alloc(0))],
  ['tooLong', buildAiffFile(Buffer.alloc(32_000))],
])('rejects with the status %s', async (status, file) => {
  await expect(convertAiffToWav(coreBytes, file, 1000)).rejects.toMatchObject({
    status,
  });
});
