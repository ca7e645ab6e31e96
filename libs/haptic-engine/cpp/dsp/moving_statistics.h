#pragma once

#include <cstddef>
#include <span>
#include <vector>

namespace tunefelt {

// Mean of the non-negative values within `radius` of each index. Windows shrink at both ends.
std::vector<float> computeMovingMean(std::span<const float> values, std::size_t radius);

}  // namespace tunefelt
