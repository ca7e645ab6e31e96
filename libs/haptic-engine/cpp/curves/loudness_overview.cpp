#include "curves/loudness_overview.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <cstdint>
#include <numeric>

namespace tunefelt {
namespace {

struct OverviewParameters {
  // The height that the median span should have, relative to the loudest.
  float medianHeight = 0.55f;
  // Range of the exponent on power; 0.5 gives plain RMS amplitude.
  float minExponent = 0.3f;
  float maxExponent = 1.5f;
  // -90 dBFS.
  float silencePower = 1e-9f;
};
constexpr OverviewParameters kParameters;

using SpanPowers = std::array<float, kOverviewPointCount>;

SpanPowers averageSpans(std::span<const float> power) {
  const auto getFirstFrame = [&](std::uint64_t index) {
    return static_cast<std::size_t>(index * power.size() / kOverviewPointCount);
  };
  SpanPowers means;
  for (std::size_t index = 0; index < means.size(); ++index) {
    const std::size_t first = getFirstFrame(index);
    const auto frames =
        power.subspan(first, std::max<std::size_t>(getFirstFrame(index + 1) - first, 1));
    means[index] =
        std::accumulate(frames.begin(), frames.end(), 0.0f) / static_cast<float>(frames.size());
  }
  return means;
}

float chooseExponent(SpanPowers powers, float maxPower) {
  const auto median = powers.begin() + kOverviewPointCount / 2;
  std::ranges::nth_element(powers, median);
  const float medianRatio = std::clamp(*median / maxPower, 0.01f, 0.99f);
  return std::clamp(std::log(kParameters.medianHeight) / std::log(medianRatio),
                    kParameters.minExponent, kParameters.maxExponent);
}

}  // namespace

// 1. Average the power over equal spans.
// 2. Choose an exponent that expands a compressed song and compresses a film, so that both look
//    like a waveform.
// 3. Scale the loudest span to 255.
LoudnessOverview buildLoudnessOverview(std::span<const float> power) {
  const SpanPowers powers = power.empty() ? SpanPowers{} : averageSpans(power);
  const float maxPower = std::ranges::max(powers);
  if (maxPower < kParameters.silencePower) {
    return {};
  }
  const float exponent = chooseExponent(powers, maxPower);
  LoudnessOverview overview;
  std::ranges::transform(powers, overview.begin(), [&](float spanPower) {
    return static_cast<std::uint8_t>(std::lrint(255 * std::pow(spanPower / maxPower, exponent)));
  });
  return overview;
}

}  // namespace tunefelt
