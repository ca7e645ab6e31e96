#pragma once

#include <cstdint>
#include <span>

namespace tunefelt {

inline constexpr int kMinSampleRateHz = 1000;
inline constexpr int kMaxSampleRateHz = 768'000;
inline constexpr int kMaxChannelCount = 64;

// Decoded audio. The sample rate and the channel count may change from one chunk to the next.
struct PcmChunk {
  // Interleaved, nominally in [-1, 1]. The size is a multiple of channelCount.
  std::span<const float> samples;
  int sampleRateHz = 0;
  int channelCount = 0;
  // Media time of the first sample. Audio before time 0 is trimmed, a gap becomes silence, and a
  // deviation as small as a container's timestamp rounding is ignored.
  std::int64_t timestampUs = 0;
};

}  // namespace tunefelt
