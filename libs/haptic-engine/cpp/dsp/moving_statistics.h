#pragma once

#include <algorithm>
#include <cstddef>
#include <span>
#include <vector>

namespace tunefelt {

// Each moving statistic covers the values within `radius` of an index. Windows shrink at both ends.

// `values` are not negative.
std::vector<float> computeMovingMean(std::span<const float> values, std::size_t radius);

std::vector<float> computeMovingMaximum(std::span<const float> values, std::size_t radius);

std::vector<float> computeMovingMinimum(std::span<const float> values, std::size_t radius);

// Returns the indices of the positive values that are the greatest within `radius`. Of equal
// values, the first counts.
std::vector<std::size_t> findPeaks(std::span<const float> values, std::size_t radius);

// Returns values[index + offset], or the nearest end if that is out of range.
inline float getValueAtOffset(std::span<const float> values, std::size_t index, int offset) {
  const auto target = std::max<std::ptrdiff_t>(static_cast<std::ptrdiff_t>(index) + offset, 0);
  return values[std::min(static_cast<std::size_t>(target), values.size() - 1)];
}

// Offsets from an index, both inclusive.
struct OffsetRange {
  int first = 0;
  int last = 0;
};

// Statistics of getValueAtOffset over `range`.
float getMeanAround(std::span<const float> values, std::size_t index, OffsetRange range);
float getMinimumAround(std::span<const float> values, std::size_t index, OffsetRange range);
float getMaximumAround(std::span<const float> values, std::size_t index, OffsetRange range);

}  // namespace tunefelt
