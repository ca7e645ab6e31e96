#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "aiff/aiff_format.h"

namespace tunefelt {

// Decodes the sound data of an AIFF or AIFF-C file to interleaved 16-bit samples.
class AiffSampleDecoder {
 public:
  explicit AiffSampleDecoder(const AiffFormat& format);

  // `bytes` continues the previous call's and holds the same number of packets for each channel.
  std::vector<std::int16_t> decodePackets(std::span<const std::uint8_t> bytes);

 private:
  struct AdpcmState {
    int predictor = 0;
    int stepIndex = 0;
  };

  void decodeAdpcmPacket(std::span<const std::uint8_t> packet, std::size_t packetIndex,
                         std::span<std::int16_t> samples);

  AiffFormat format_;
  std::vector<AdpcmState> adpcmStates_;
};

}  // namespace tunefelt
