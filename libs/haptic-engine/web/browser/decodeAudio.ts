import {
  AudioSampleSink,
  EncodedPacketSink,
  type AudioSample,
  type InputAudioTrack,
} from 'mediabunny';
import type {PcmChunk} from '../wasm/WasmAnalyser';

const MAX_QUEUED_PACKETS = 512;
const REFILL_THRESHOLD_PACKETS = 256;

// An hour of audio has about 150,000 chunks, which share this memory.
let sampleBuffer = new Float32Array(0);

/** Closes `audio`. */
function convertToPcmChunk(
  audio: AudioData | AudioSample,
  timestampUs: number,
): PcmChunk {
  const {numberOfFrames, numberOfChannels, sampleRate} = audio;
  const sampleCount = numberOfFrames * numberOfChannels;
  if (sampleBuffer.length !== sampleCount) {
    sampleBuffer = new Float32Array(sampleCount);
  }
  audio.copyTo(sampleBuffer, {planeIndex: 0, format: 'f32'});
  audio.close();
  return {
    samples: sampleBuffer,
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
  const outputs: AudioData[] = [];
  let resumeReading = (): void => {};
  const decoder = new AudioDecoder({
    output: data => outputs.push(data),
    // An error closes the decoder, so the next `decode` or `flush` throws.
    error: () => resumeReading(),
  });
  decoder.ondequeue = () => {
    if (decoder.decodeQueueSize <= REFILL_THRESHOLD_PACKETS) {
      resumeReading();
    }
  };
  decoder.configure(config);
  const convertOutput = (data: AudioData): PcmChunk =>
    convertToPcmChunk(data, data.timestamp + startSeconds * 1e6);

  for await (const packet of new EncodedPacketSink(track).packets()) {
    const timestamp = packet.timestamp - startSeconds;
    decoder.decode(packet.clone({timestamp}).toEncodedAudioChunk());
    if (decoder.decodeQueueSize >= MAX_QUEUED_PACKETS) {
      await new Promise<void>(resolve => (resumeReading = resolve));
    }
    for (const data of outputs.splice(0)) {
      yield convertOutput(data);
    }
  }
  await decoder.flush();
  for (const data of outputs) {
    yield convertOutput(data);
  }
}

/** A chunk's `samples` are valid only until the next chunk is requested. */
export async function decodeAudio(
  track: InputAudioTrack,
): Promise<AsyncIterable<PcmChunk>> {
  const codec = await track.getCodec();
  const config = await track.getDecoderConfig();
  // Other codecs need Mediabunny's own decoders or its timestamp corrections.
  return config && (codec === 'mp3' || codec === 'aac')
    ? decodeWithReadAhead(track, config)
    : decodeWithSampleSink(track);
}
