import {
  AudioSampleSink,
  EncodedPacketSink,
  type AudioSample,
  type InputAudioTrack,
} from 'mediabunny';
import type {PcmChunk} from '../wasm/WasmAnalyser';

const MAX_QUEUED_PACKETS = 512;
const REFILL_THRESHOLD_PACKETS = 256;

/** Closes `audio`. */
function convertToPcmChunk(
  audio: AudioData | AudioSample,
  timestampUs: number,
): PcmChunk {
  const {numberOfFrames, numberOfChannels, sampleRate} = audio;
  const samples = new Float32Array(numberOfFrames * numberOfChannels);
  audio.copyTo(samples, {planeIndex: 0, format: 'f32'});
  audio.close();
  return {
    samples,
    sampleRateHz: sampleRate,
    channelCount: numberOfChannels,
    timestampUs,
  };
}

async function* decodeWithSampleSink(
  track: InputAudioTrack,
): AsyncGenerator<PcmChunk> {
  for await (const sample of new AudioSampleSink(track).samples()) {
    yield convertToPcmChunk(sample, sample.microsecondTimestamp);
  }
}

/** Keeps the decoder's thread busy while the caller works. `AudioSampleSink` queues only 4 packets. */
async function* decodeWithReadAhead(
  track: InputAudioTrack,
  config: AudioDecoderConfig,
): AsyncGenerator<PcmChunk> {
  // Chromium ignores negative timestamps, so the decoder receives times relative to the first.
  const startSeconds = await track.getFirstTimestamp();
  const chunks: PcmChunk[] = [];
  let resumeReading = (): void => {};
  const decoder = new AudioDecoder({
    output: data =>
      chunks.push(convertToPcmChunk(data, data.timestamp + startSeconds * 1e6)),
    // An error closes the decoder, so the next `decode` or `flush` throws.
    error: () => resumeReading(),
  });
  decoder.ondequeue = () => {
    if (decoder.decodeQueueSize <= REFILL_THRESHOLD_PACKETS) {
      resumeReading();
    }
  };
  decoder.configure(config);

  for await (const packet of new EncodedPacketSink(track).packets()) {
    const timestamp = packet.timestamp - startSeconds;
    decoder.decode(packet.clone({timestamp}).toEncodedAudioChunk());
    if (decoder.decodeQueueSize >= MAX_QUEUED_PACKETS) {
      await new Promise<void>(resolve => (resumeReading = resolve));
    }
    yield* chunks.splice(0);
  }
  await decoder.flush();
  yield* chunks;
}

/** Codecs other than MP3 and AAC need Mediabunny's own decoders or its timestamp corrections. */
export async function decodeAudio(
  track: InputAudioTrack,
): Promise<AsyncIterable<PcmChunk>> {
  const codec = await track.getCodec();
  const config = await track.getDecoderConfig();
  return config && (codec === 'mp3' || codec === 'aac')
    ? decodeWithReadAhead(track, config)
    : decodeWithSampleSink(track);
}
