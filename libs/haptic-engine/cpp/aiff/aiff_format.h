#pragma once

#include <cstdint>
#include <optional>
#include <span>

namespace tunefelt {

enum class AiffEncoding : std::uint8_t {
  signedBigEndian,
  signedLittleEndian,
  unsigned8,
  float32,
  float64,
  muLaw,
  aLaw,
  imaAdpcm
};

// A packet is the smallest unit that one channel is coded in: a sample, or 64 in IMA ADPCM.
struct AiffFormat {
  AiffEncoding encoding = AiffEncoding::signedBigEndian;
  std::size_t bytesPerPacket = 0;
  std::size_t samplesPerPacket = 1;
  std::size_t channelCount = 0;
  std::uint32_t sampleRateHz = 0;
};

// Parses the body of a COMM chunk. Returns nothing if it is malformed or its encoding is unknown.
std::optional<AiffFormat> parseCommonChunk(std::span<const std::uint8_t> body, bool isAiffC);

}  // namespace tunefelt
