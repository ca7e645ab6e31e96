import {ALL_FORMATS, BlobSource, Input, type InputAudioTrack} from 'mediabunny';
import {MediaError} from '@/types/MediaError';

export interface MediaInput {
  input: Input;
  audioTrack: InputAudioTrack;
  durationMs: number;
}

/** Opens the container and checks that this browser can decode its main audio track. */
export async function openMediaInput(file: Blob): Promise<MediaInput> {
  const input = new Input({
    source: new BlobSource(file),
    formats: ALL_FORMATS,
    formatOptions: {
      isobmff: {
        resolveKeyId: ({keyId}) => {
          throw new MediaError(
            'protected',
            `Samples are encrypted with key ID ${keyId}`,
          );
        },
      },
    },
  });
  const audioTrack = await input.getPrimaryAudioTrack();
  if (!audioTrack) {
    const trackCount = (await input.getTracks()).length;
    throw new MediaError(
      trackCount > 0 ? 'noAudio' : 'unsupported',
      `None of ${trackCount} tracks is audio`,
    );
  }
  if (!(await audioTrack.canDecode())) {
    throw new MediaError(
      'unsupported',
      `No decoder for audio codec ${await audioTrack.getCodec()}`,
    );
  }
  const durationSeconds =
    (await input.getDurationFromMetadata()) || (await input.computeDuration());
  return {input, audioTrack, durationMs: Math.round(durationSeconds * 1000)};
}
