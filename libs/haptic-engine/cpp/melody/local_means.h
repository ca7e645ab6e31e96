#pragma once

#include <span>
#include <vector>

namespace tunefelt {

struct WeightedValue {
  double value = 0;
  double weight = 0;
};

// Returns the weighted mean around each frame, or 0 where there is no weight. Each weight decays
// by a factor of e over `timeConstantFrames`, in both directions.
std::vector<float> computeLocalMeans(std::span<const WeightedValue> frames,
                                     float timeConstantFrames);

}  // namespace tunefelt
