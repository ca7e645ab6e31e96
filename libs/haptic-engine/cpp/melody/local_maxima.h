#pragma once

#include <cstddef>
#include <span>

namespace tunefelt {

// Writes the indices of the local maxima that exceed `minRelativeValue` times the largest value to
// `indices`, in ascending order, and returns their count. The first value and the last three are
// never maxima. values.size() is a multiple of 4, and `indices` has room for half as many entries.
std::size_t findLocalMaxima(std::span<const float> values, float minRelativeValue,
                            std::span<std::size_t> indices);

}  // namespace tunefelt
