#include "aiff/aiff_sample_decoder.h"

#include <algorithm>
#include <array>
#include <bit>
#include <cmath>

#include "aiff/byte_order.h"

namespace tunefelt {
namespace {

// The tables of the IMA ADPCM standard.
constexpr int kMaxAdpcmStepIndex = 88;
constexpr std::array<int, 8> kAdpcmStepIndexChanges = {-1, -1, -1, -1, 2, 4, 6, 8};
constexpr std::array<int, kMaxAdpcmStepIndex + 1> kAdpcmSteps = {
    7,     8,     9,     10,    11,    12,    13,    14,    16,    17,    19,   21,    23,
    25,    28,    31,    34,    37,    41,    45,    50,    55,    60,    66,   73,    80,
    88,    97,    107,   118,   130,   143,   157,   173,   190,   209,   230,  253,   279,
    307,   337,   371,   408,   449,   494,   544,   598,   658,   724,   796,  876,   963,
    1060,  1166,  1282,  1411,  1552,  1707,  1878,  2066,  2272,  2499,  2749, 3024,  3327,
    3660,  4026,  4428,  4871,  5358,  5894,  6484,  7132,  7845,  8630,  9493, 10442, 11487,
    12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767};

int convertFloatSample(double value) {
  return std::isnan(value) ? 0 : static_cast<int>(std::clamp(value * 32768, -32768.0, 32767.0));
}

// ITU-T G.711.
int expandMuLaw(std::uint8_t byte) {
  const int code = ~byte;
  const int magnitude = ((((code & 0x0F) << 3) + 0x84) << ((code >> 4) & 7)) - 0x84;
  return (code & 0x80) != 0 ? -magnitude : magnitude;
}

// ITU-T G.711.
int expandALaw(std::uint8_t byte) {
  const int code = byte ^ 0x55;
  const int segment = (code >> 4) & 7;
  const int mantissa = ((code & 0x0F) << 4) + 8;
  const int magnitude = segment == 0 ? mantissa : (mantissa + 0x100) << (segment - 1);
  return (code & 0x80) != 0 ? magnitude : -magnitude;
}

// Integer samples are left-justified, so their two most significant bytes are the 16-bit value.
int decodeSample(AiffEncoding encoding, std::span<const std::uint8_t> bytes) {
  const std::size_t size = bytes.size();
  switch (encoding) {
    case AiffEncoding::signedBigEndian:
      return (bytes[0] << 8) | (size > 1 ? bytes[1] : 0);
    case AiffEncoding::signedLittleEndian:
      return (bytes[size - 1] << 8) | (size > 1 ? bytes[size - 2] : 0);
    case AiffEncoding::unsigned8:
      return (bytes[0] - 128) * 256;
    case AiffEncoding::float32:
      return convertFloatSample(
          std::bit_cast<float>(static_cast<std::uint32_t>(readBigEndian(bytes))));
    case AiffEncoding::float64:
      return convertFloatSample(std::bit_cast<double>(readBigEndian(bytes)));
    case AiffEncoding::muLaw:
      return expandMuLaw(bytes[0]);
    case AiffEncoding::aLaw:
      return expandALaw(bytes[0]);
    case AiffEncoding::imaAdpcm:
      break;
  }
  return 0;
}

}  // namespace

AiffSampleDecoder::AiffSampleDecoder(const AiffFormat& format)
    : format_(format), adpcmStates_(format.channelCount) {}

std::vector<std::int16_t> AiffSampleDecoder::decodePackets(std::span<const std::uint8_t> bytes) {
  const std::size_t packetCount = bytes.size() / format_.bytesPerPacket;
  std::vector<std::int16_t> samples(packetCount * format_.samplesPerPacket);
  for (std::size_t packetIndex = 0; packetIndex < packetCount; ++packetIndex) {
    const auto packet = bytes.subspan(packetIndex * format_.bytesPerPacket, format_.bytesPerPacket);
    if (format_.encoding == AiffEncoding::imaAdpcm) {
      decodeAdpcmPacket(packet, packetIndex, samples);
    } else {
      samples[packetIndex] = static_cast<std::int16_t>(decodeSample(format_.encoding, packet));
    }
  }
  return samples;
}

void AiffSampleDecoder::decodeAdpcmPacket(std::span<const std::uint8_t> packet,
                                          std::size_t packetIndex,
                                          std::span<std::int16_t> samples) {
  const std::size_t channelIndex = packetIndex % format_.channelCount;
  const std::size_t firstFrameIndex = packetIndex / format_.channelCount * format_.samplesPerPacket;
  AdpcmState& state = adpcmStates_[channelIndex];

  // The header omits the predictor's low 7 bits, so the running value is kept while they agree.
  const auto header = static_cast<std::int16_t>(readBigEndian(packet.first(2)));
  const AdpcmState headerState = {.predictor = header & ~0x7F,
                                  .stepIndex = std::min(header & 0x7F, kMaxAdpcmStepIndex)};
  if (headerState.stepIndex != state.stepIndex ||
      std::abs(headerState.predictor - state.predictor) > 0x7F) {
    state = headerState;
  }

  for (std::size_t index = 0; index < format_.samplesPerPacket; ++index) {
    const int code = (packet[2 + index / 2] >> (index % 2 * 4)) & 0x0F;
    const int step = kAdpcmSteps[state.stepIndex];
    const int difference = (step >> 3) + ((code & 1) != 0 ? step >> 2 : 0) +
                           ((code & 2) != 0 ? step >> 1 : 0) + ((code & 4) != 0 ? step : 0);
    state.predictor =
        std::clamp(state.predictor + ((code & 8) != 0 ? -difference : difference), -32768, 32767);
    state.stepIndex =
        std::clamp(state.stepIndex + kAdpcmStepIndexChanges[code & 7], 0, kMaxAdpcmStepIndex);
    samples[(firstFrameIndex + index) * format_.channelCount + channelIndex] =
        static_cast<std::int16_t>(state.predictor);
  }
}

}  // namespace tunefelt
