#include "curves/intensity_scale.h"

#include <algorithm>
#include <cmath>
#include <vector>

#include "dsp/moving_statistics.h"

namespace tunefelt {
namespace {

struct LevelParameters {
  // In frames: about the integration time of hearing.
  std::size_t smoothingRadius = 10;
  // Frames 40 dB below the loudest are pauses, and do not count towards the percentile.
  float pausePowerRatio = 1e-4f;
  int percentile = 95;
  // The gain cap, -56 dBFS: a quieter item is not raised to full intensity.
  float minReferenceLevel = 0.0016f;
  // -80 dBFS, which is above 16-bit dither.
  float minAmplitude = 1e-4f;
};
constexpr LevelParameters kParameters;

float computeReferenceLevel(std::span<const float> power) {
  if (power.empty()) {
    return kParameters.minReferenceLevel;
  }
  std::vector<float> smoothed = computeMovingMean(power, kParameters.smoothingRadius);
  const float pausePower = std::ranges::max(smoothed) * kParameters.pausePowerRatio;
  std::erase_if(smoothed, [pausePower](float value) { return value < pausePower; });
  const auto selected =
      smoothed.begin() + (std::ssize(smoothed) - 1) * kParameters.percentile / 100;
  std::ranges::nth_element(smoothed, selected);
  return std::max(std::sqrt(*selected), kParameters.minReferenceLevel);
}

}  // namespace

IntensityScale::IntensityScale(std::span<const float> power)
    : referenceLevel_(computeReferenceLevel(power)) {}

// The square root halves the range in decibels, because touch spans less of it than hearing.
float IntensityScale::computeIntensity(float amplitude, float gateRatio) const {
  if (amplitude < kParameters.minAmplitude) {
    return 0;
  }
  const float gate = std::sqrt(gateRatio);
  return std::clamp((std::sqrt(amplitude / referenceLevel_) - gate) / (1 - gate), 0.0f, 1.0f);
}

}  // namespace tunefelt
