#pragma once

#include <algorithm>
#include <cstddef>
#include <vector>

namespace tunefelt {

// Marks the intervals with the greatest total of `evidence`, less switchCost for each start and
// end. This is the Viterbi algorithm; with two states it needs only the lead of one over the other.
inline std::vector<bool> segmentByEvidence(std::vector<float> evidence, float switchCost) {
  for (std::size_t index = 1; index < evidence.size(); ++index) {
    evidence[index] += std::clamp(evidence[index - 1], -switchCost, switchCost);
  }
  std::vector<bool> isMarked(evidence.size());
  float threshold = 0;
  for (std::size_t index = evidence.size(); index-- > 0;) {
    isMarked[index] = evidence[index] > threshold;
    threshold = isMarked[index] ? -switchCost : switchCost;
  }
  return isMarked;
}

}  // namespace tunefelt
