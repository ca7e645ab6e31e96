import {encodeQR} from 'qr';
import {decodeSnapshot} from '@/native/desktop/decodeSnapshot';
import {SCAN_CENTRE_FRACTION} from '@/platform/desktopPairing';

const QR_TEXT = 'tunefelt:pair?address=127.0.0.1&code=048213&name=Living+room';
const SNAPSHOT_WIDTH = 1080;
const SNAPSHOT_HEIGHT = 2400;

let undisposedCount;

beforeEach(() => {
  undisposedCount = 0;
});

/** The part of nitro-image's `Image` that the scanner uses, over a function of pixel coordinates. */
function createFakeImage(width, height, getLuma) {
  undisposedCount += 1;
  return {
    width,
    height,
    cropAsync: async (left, top, right, bottom) =>
      createFakeImage(right - left, bottom - top, (x, y) =>
        getLuma(x + left, y + top),
      ),
    resizeAsync: async (newWidth, newHeight) =>
      createFakeImage(newWidth, newHeight, (x, y) =>
        getLuma((x * width) / newWidth, (y * height) / newHeight),
      ),
    toRawPixelDataAsync: async () => {
      const pixels = new Uint8Array(width * height * 4).fill(255);
      for (let index = 0; index < width * height; index++) {
        const luma = getLuma(index % width, Math.floor(index / width));
        pixels.fill(luma, index * 4, index * 4 + 3);
      }
      return {width, height, buffer: pixels.buffer, pixelFormat: 'RGBA'};
    },
    dispose: () => {
      undisposedCount -= 1;
    },
  };
}

function createQrSnapshot(codeSize) {
  const modules = encodeQR(QR_TEXT, 'raw');
  const getModuleIndex = (coordinate, centre) =>
    Math.floor(((coordinate - centre) / codeSize + 0.5) * modules.length);
  return createFakeImage(SNAPSHOT_WIDTH, SNAPSHOT_HEIGHT, (x, y) => {
    const row =
      modules[getModuleIndex(y, SNAPSHOT_HEIGHT * SCAN_CENTRE_FRACTION)];
    return row?.[getModuleIndex(x, SNAPSHOT_WIDTH / 2)] ? 40 : 210;
  });
}

it.each([360, 900])(
  'decodes a code of %i pixels in the viewfinder',
  async codeSize => {
    expect(await decodeSnapshot(createQrSnapshot(codeSize))).toBe(QR_TEXT);
  },
);

it('returns null for a snapshot without a code', async () => {
  const snapshot = createFakeImage(SNAPSHOT_WIDTH, SNAPSHOT_HEIGHT, () => 128);

  expect(await decodeSnapshot(snapshot)).toBeNull();
});

it('disposes every bitmap', async () => {
  await decodeSnapshot(createQrSnapshot(600));

  expect(undisposedCount).toBe(0);
});
