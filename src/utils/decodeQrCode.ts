import {decodeQR, type Image} from 'qr/decode.js';

/** Returns the text of the QR code in an RGBA `image`, or null when it shows none. */
export function decodeQrCode(image: Image): string | null {
  try {
    // The default decoder is TextDecoder, which Hermes lacks. Pairing payloads are ASCII.
    return decodeQR(image, {
      textDecoder: bytes => String.fromCharCode(...bytes),
    });
  } catch {
    // The library reports a frame without a code by throwing.
    return null;
  }
}
