#pragma once

#include <span>

#include "dsp/simd.h"

namespace tunefelt {

// Energy of the first difference of `samples`, which weights the spectrum by 6 dB per octave.
// Differences after the last complete group of four are ignored.
inline float computeDifferenceEnergy(std::span<const float> samples) {
  Float4 energy{};
  for (std::size_t index = 1; index + kLaneCount <= samples.size(); index += kLaneCount) {
    const Float4 difference = loadFloat4(&samples[index]) - loadFloat4(&samples[index - 1]);
    energy += difference * difference;
  }
  return sumLanes(energy);
}

}  // namespace tunefelt
