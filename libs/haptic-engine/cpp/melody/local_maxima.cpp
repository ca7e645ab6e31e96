#include "melody/local_maxima.h"

#include <algorithm>

#include "dsp/simd.h"

namespace tunefelt {

std::size_t findLocalMaxima(std::span<const float> values, float minRelativeValue,
                            std::span<std::size_t> indices) {
  Float4 maxima{};
  for (std::size_t index = 0; index < values.size(); index += kLaneCount) {
    maxima = getLaneMaxima(maxima, loadFloat4(&values[index]));
  }
  const float threshold = minRelativeValue * std::max({maxima[0], maxima[1], maxima[2], maxima[3]});

  std::size_t count = 0;
  for (std::size_t index = 1; index + kLaneCount < values.size(); index += kLaneCount) {
    const Float4 centres = loadFloat4(&values[index]);
    const Int4 isMaximum = (centres > threshold) & (centres > loadFloat4(&values[index - 1])) &
                           (centres >= loadFloat4(&values[index + 1])) & 1;
    // Each pair of lanes holds at most one maximum. Writing always and counting conditionally
    // avoids a branch that the processor cannot predict.
    indices[count] = index + isMaximum[1];
    count += isMaximum[0] + isMaximum[1];
    indices[count] = index + 2 + isMaximum[3];
    count += isMaximum[2] + isMaximum[3];
  }
  return count;
}

}  // namespace tunefelt
