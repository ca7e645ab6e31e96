#include "transients/steady_sound.h"

#include <algorithm>
#include <array>
#include <cmath>

#include "dsp/moving_statistics.h"

namespace tunefelt {
namespace {

struct SteadySoundParameters {
  // Either range suffices, since the other may include the start or the end of the sound.
  std::array<OffsetRange, 2> ranges{{{-16, 2}, {-4, 14}}};
  // Levels are triangular sums over 60 ms: longer than a pitch period, shorter than a drum stroke.
  int smoothingRadius = 2;
  int hopSize = 2;
  // 1.1 dB.
  float maxLevelRatio = 1.3f;
};
constexpr SteadySoundParameters kParameters;

float measureLevel(const FrameSeries& series, std::size_t frame, int centreOffset) {
  const int radius = kParameters.smoothingRadius;
  float sum = 0;
  for (int distance = -radius; distance <= radius; ++distance) {
    const auto weight = static_cast<float>(radius + 1 - std::abs(distance));
    sum += weight * getValueAtOffset(series, frame, centreOffset + distance);
  }
  return sum;
}

bool hasSteadyLevel(const FrameSeries& series, std::size_t frame, OffsetRange range) {
  float minLevel = INFINITY;
  float maxLevel = 0;
  for (int offset = range.first; offset <= range.last; offset += kParameters.hopSize) {
    const float level = measureLevel(series, frame, offset);
    minLevel = std::min(minLevel, level);
    maxLevel = std::max(maxLevel, level);
  }
  return maxLevel < kParameters.maxLevelRatio * minLevel;
}

}  // namespace

bool isWithinSteadySound(const FrameFeatures& features, std::size_t frame) {
  return std::ranges::any_of(kParameters.ranges, [&](OffsetRange range) {
    return static_cast<int>(frame) + range.first >= 0 &&
           hasSteadyLevel(features.wideband.power, frame, range) &&
           hasSteadyLevel(features.wideband.brightness, frame, range);
  });
}

}  // namespace tunefelt
