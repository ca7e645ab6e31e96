#include "input/downmixer.h"

#include <algorithm>

#include "dsp/difference_energy.h"
#include "dsp/simd.h"

namespace tunefelt {
namespace {

struct DownmixParameters {
  // Float PCM may exceed full scale; 12 dB of headroom covers decoder overshoot.
  float maxMagnitude = 4;
  // Smaller samples become 0, because their squares would be slow subnormal numbers.
  float minMagnitude = 1e-9f;
  // Keeps the level of a signal that is the same in two channels.
  float channelGain = 0.5f;
  // Per block; about half a second of memory.
  float energyDecay = 0.98f;
  // Wide stereo has about equal mid and side energy, so only a ratio of 6 dB changes the polarity.
  float polarityChangeRatio = 4;
};
constexpr DownmixParameters kParameters;

// Replaces NaN, infinity and tiny values with 0, and clamps the rest.
inline Float4 sanitiseLanes(Float4 lanes) {
  const Float4 maxSample = broadcastFloat4(kParameters.maxMagnitude);
  const Float4 magnitude = getLaneMaxima(lanes, -lanes);
  const Int4 isUsable = (magnitude >= kParameters.minMagnitude) & (magnitude < INFINITY);
  return isUsable ? getLaneMinima(getLaneMaxima(lanes, -maxSample), maxSample) : Float4{};
}

void sanitiseSamples(std::span<const float> source, float* destination) {
  for (; source.size() >= kLaneCount; source = source.subspan(kLaneCount)) {
    storeFloat4(destination, sanitiseLanes(loadFloat4(source.data())));
    destination += kLaneCount;
  }
  for (const float sample : source) {
    *destination++ = sanitiseLanes(broadcastFloat4(sample))[0];
  }
}

}  // namespace

// 1. Sanitise the samples.
// 2. Split the first two channels into mid and side.
// 3. Swap mid and side if one channel has inverted polarity, so that the voice does not cancel.
// 4. Add the other channels to mid with equal gain, since decoders differ in channel order.
DownmixedBlock Downmixer::downmixBlock(std::span<const float> samples) {
  const std::size_t sampleFrameCount = samples.size() / channelCount_;
  sanitisedSamples_.resize(roundUpToLanes(sampleFrameCount) * channelCount_);
  sanitiseSamples(samples, sanitisedSamples_.data());
  if (channelCount_ == 1) {
    return {.mid = std::span(sanitisedSamples_).first(sampleFrameCount), .side = {}};
  }
  splitFrontPair(sampleFrameCount);
  correctPolarity();
  addRemainingChannels();
  return {.mid = mid_, .side = side_};
}

void Downmixer::splitFrontPair(std::size_t sampleFrameCount) {
  mid_.resize(roundUpToLanes(sampleFrameCount));
  side_.resize(mid_.size());
  const std::size_t stride = channelCount_;
  const auto gatherChannel = [stride](const float* first) {
    return Float4{first[0], first[stride], first[2 * stride], first[3 * stride]};
  };
  for (std::size_t index = 0; index < sampleFrameCount; index += kLaneCount) {
    const Float4 left = gatherChannel(&sanitisedSamples_[index * stride]);
    const Float4 right = gatherChannel(&sanitisedSamples_[index * stride + 1]);
    storeFloat4(&mid_[index], (left + right) * kParameters.channelGain);
    storeFloat4(&side_[index], (left - right) * kParameters.channelGain);
  }
  mid_.resize(sampleFrameCount);
  side_.resize(sampleFrameCount);
}

void Downmixer::correctPolarity() {
  // In the treble, a voice outweighs a louder bass.
  midTrebleEnergy_ = midTrebleEnergy_ * kParameters.energyDecay + computeDifferenceEnergy(mid_);
  sideTrebleEnergy_ = sideTrebleEnergy_ * kParameters.energyDecay + computeDifferenceEnergy(side_);
  const bool wasPolarityInverted = isPolarityInverted_;
  if (sideTrebleEnergy_ > kParameters.polarityChangeRatio * midTrebleEnergy_) {
    isPolarityInverted_ = true;
  } else if (midTrebleEnergy_ > kParameters.polarityChangeRatio * sideTrebleEnergy_) {
    isPolarityInverted_ = false;
  }

  if (isPolarityInverted_) {
    mid_.swap(side_);
  }
  if (isPolarityInverted_ != wasPolarityInverted) {
    // Crossfade, because a step in the waveform would be detected as an onset.
    for (std::size_t index = 0; index < mid_.size(); ++index) {
      const float previousWeight = 1 - static_cast<float>(index) / static_cast<float>(mid_.size());
      const float correction = previousWeight * (side_[index] - mid_[index]);
      mid_[index] += correction;
      side_[index] -= correction;
    }
  }
}

void Downmixer::addRemainingChannels() {
  for (std::size_t channel = 2; channel < channelCount_; ++channel) {
    for (std::size_t index = 0; index < mid_.size(); ++index) {
      mid_[index] += sanitisedSamples_[index * channelCount_ + channel] * kParameters.channelGain;
    }
  }
}

}  // namespace tunefelt
