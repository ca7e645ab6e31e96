import {CanvasSink, type AttachedImage, type InputVideoTrack} from 'mediabunny';
import type {MediaKind} from '@/types/media';
import {MediaError} from '@/types/MediaError';
import {openMediaInput} from './mediaInput';

const MAX_THUMBNAIL_SIZE = 720;
// Videos often open with a black frame.
const THUMBNAIL_POSITION_FRACTION = 0.1;

export interface BrowserMediaProbe {
  kind: MediaKind;
  durationMs: number;
  title?: string;
  /** A JPEG of the cover or of a video frame. */
  thumbnail: Blob | null;
}

async function encodeThumbnail(source: ImageBitmapSource): Promise<Blob> {
  const image = await createImageBitmap(source);
  const scale = Math.min(
    1,
    MAX_THUMBNAIL_SIZE / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/jpeg'});
}

async function readVideoFrame(
  track: InputVideoTrack,
  durationMs: number,
): Promise<Blob | null> {
  const frame = await new CanvasSink(track).getCanvas(
    (THUMBNAIL_POSITION_FRACTION * durationMs) / 1000,
  );
  return frame && encodeThumbnail(frame.canvas);
}

async function readCover(images: AttachedImage[] = []): Promise<Blob | null> {
  const cover = images.find(image => image.kind === 'coverFront') ?? images[0];
  return cover ? encodeThumbnail(new Blob([cover.data.slice()])) : null;
}

export async function probeMedia(file: Blob): Promise<BrowserMediaProbe> {
  const {input, durationMs} = await openMediaInput(file);
  const videoTrack = await input.getPrimaryVideoTrack();
  const {title, images} = await input.getMetadataTags();
  const pendingThumbnail = videoTrack
    ? readVideoFrame(videoTrack, durationMs)
    : readCover(images);
  const thumbnail = await pendingThumbnail.catch((error: unknown) => {
    if (error instanceof MediaError) {
      throw error;
    }
    // The sound can still be felt when the picture cannot be decoded.
    return null;
  });
  return {kind: videoTrack ? 'video' : 'audio', durationMs, title, thumbnail};
}
