import type {Image} from 'react-native-nitro-image';
import {SCAN_CENTRE_FRACTION} from '@/platform/desktopPairing';
import {decodeQrCode} from '@/utils/decodeQrCode';

// A pairing code that fills half of the preview's width keeps about 6 pixels per module.
const DECODED_SIZE_PIXELS = 480;

/** Decodes the QR code in the square of `snapshot` where the user aims it, then disposes `snapshot`. */
export async function decodeSnapshot(snapshot: Image): Promise<string | null> {
  // Each bitmap holds megabytes of native memory, so none is left to the garbage collector.
  const images = [snapshot];
  try {
    const size = Math.min(snapshot.width, snapshot.height);
    const left = Math.floor((snapshot.width - size) / 2);
    const top = Math.max(
      0,
      Math.floor(snapshot.height * SCAN_CENTRE_FRACTION - size / 2),
    );
    const square = await snapshot.cropAsync(left, top, left + size, top + size);
    images.push(square);
    const scaled = await square.resizeAsync(
      DECODED_SIZE_PIXELS,
      DECODED_SIZE_PIXELS,
    );
    images.push(scaled);
    const {width, height, buffer} = await scaled.toRawPixelDataAsync();
    return decodeQrCode({width, height, data: new Uint8Array(buffer)});
  } finally {
    images.forEach(image => image.dispose());
  }
}
