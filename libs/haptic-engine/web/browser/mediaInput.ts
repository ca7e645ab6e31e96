import {
  ALL_FORMATS,
  BlobSource,
  EncodedPacketSink,
  Input,
  type InputAudioTrack,
} from 'mediabunny';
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
    const videoTrack = await input.getPrimaryVideoTrack();
    if (!videoTrack) {
      throw new MediaError(
        'unsupported',
        'The container has no readable track',
      );
    }
    // Reading a packet of an encrypted track rejects with `protected`, which takes precedence.
    await new EncodedPacketSink(videoTrack).getPacket(Infinity);
    throw new MediaError('noAudio', 'The container has only a video track');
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
