#include "dsp/moving_statistics.h"

#include <algorithm>

namespace tunefelt {
namespace {

// Van Herk's algorithm, in constant time per value:
// 1. Repeat the first and the last value `radius` times, and split into blocks of one window.
// 2. Take the running extremum of each block backwards.
// 3. A window is the end of one block and the start of the next, so combine that with the running
//    extremum forwards.
template <typename Selector>
std::vector<float> computeMovingExtremum(std::span<const float> values, std::size_t radius,
                                         Selector selectExtremum) {
  const auto getPaddedValue = [&](std::size_t index) {
    return getValueAtOffset(values, index, -static_cast<int>(radius));
  };
  const std::size_t windowSize = 2 * radius + 1;
  std::vector<float> extrema(values.size() + windowSize);
  for (std::size_t blockBegin = 0; blockBegin < values.size(); blockBegin += windowSize) {
    const std::size_t blockLast = blockBegin + windowSize - 1;
    float backward = getPaddedValue(blockLast);
    float forward = backward;
    for (std::size_t offset = 0; offset < windowSize; ++offset) {
      backward = selectExtremum(backward, getPaddedValue(blockLast - offset));
      extrema[blockLast - offset] = backward;
    }
    for (std::size_t offset = 1; offset < windowSize; ++offset) {
      forward = selectExtremum(forward, getPaddedValue(blockLast + offset));
      extrema[blockBegin + offset] = selectExtremum(extrema[blockBegin + offset], forward);
    }
  }
  extrema.resize(values.size());
  return extrema;
}

template <typename Selector>
float getExtremumAround(std::span<const float> values, std::size_t index, OffsetRange range,
                        Selector selectExtremum) {
  float extremum = getValueAtOffset(values, index, range.last);
  for (int offset = range.first; offset < range.last; ++offset) {
    extremum = selectExtremum(extremum, getValueAtOffset(values, index, offset));
  }
  return extremum;
}

}  // namespace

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

std::vector<float> computeMovingMaximum(std::span<const float> values, std::size_t radius) {
  return computeMovingExtremum(values, radius, std::ranges::max);
}

std::vector<float> computeMovingMinimum(std::span<const float> values, std::size_t radius) {
  return computeMovingExtremum(values, radius, std::ranges::min);
}

std::vector<std::size_t> findPeaks(std::span<const float> values, std::size_t radius) {
  const std::vector<float> maxima = computeMovingMaximum(values, radius);
  std::vector<std::size_t> peaks;
  for (std::size_t index = 0; index < values.size(); ++index) {
    if (values[index] == maxima[index] && values[index] > 0) {
      peaks.push_back(index);
      index += radius;
    }
  }
  return peaks;
}

float getMeanAround(std::span<const float> values, std::size_t index, OffsetRange range) {
  float sum = 0;
  for (int offset = range.first; offset <= range.last; ++offset) {
    sum += getValueAtOffset(values, index, offset);
  }
  return sum / static_cast<float>(range.last - range.first + 1);
}

float getMinimumAround(std::span<const float> values, std::size_t index, OffsetRange range) {
  return getExtremumAround(values, index, range, std::ranges::min);
}

float getMaximumAround(std::span<const float> values, std::size_t index, OffsetRange range) {
  return getExtremumAround(values, index, range, std::ranges::max);
}

}  // namespace tunefelt
