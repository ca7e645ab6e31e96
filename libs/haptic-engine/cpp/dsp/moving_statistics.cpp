#include "dsp/moving_statistics.h"

#include <algorithm>

namespace tunefelt {

std::vector<float> computeMovingMean(std::span<const float> values, std::size_t radius) {
  std::vector<float> means(values.size());
  double sum = 0;
  std::size_t begin = 0;
  std::size_t end = 0;
  for (std::size_t index = 0; index < values.size(); ++index) {
    for (; end < std::min(index + radius + 1, values.size()); ++end) {
      sum += values[end];
    }
    for (; begin + radius < index; ++begin) {
      sum -= values[begin];
    }
    means[index] = static_cast<float>(std::max(sum, 0.0) / static_cast<double>(end - begin));
  }
  return means;
}

}  // namespace tunefelt
