#pragma once

#include <cstddef>
#include <span>
#include <vector>

namespace tunefelt {

// Valid until the next call to the Downmixer.
struct DownmixedBlock {
  // The sum of all channels.
  std::span<const float> mid;
  // The difference of the first two channels, which holds what cancels in `mid`. Empty for mono.
  std::span<const float> side;
};

// Mixes interleaved channels down to mid and side signals.
class Downmixer {
 public:
  explicit Downmixer(std::size_t channelCount) : channelCount_(channelCount) {}

  // `samples` is a block of about 10 ms; the polarity is chosen once per block.
  DownmixedBlock downmixBlock(std::span<const float> samples);

 private:
  void splitFrontPair(std::size_t sampleFrameCount);
  void correctPolarity();
  void addRemainingChannels();

  std::size_t channelCount_;
  std::vector<float> sanitisedSamples_;
  std::vector<float> mid_;
  std::vector<float> side_;
  float midTrebleEnergy_ = 0;
  float sideTrebleEnergy_ = 0;
  bool isPolarityInverted_ = false;
};

}  // namespace tunefelt
