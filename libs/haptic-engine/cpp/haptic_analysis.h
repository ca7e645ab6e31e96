#pragma once

#include <array>
#include <cstddef>
#include <cstdint>
#include <vector>

#include "analysis_rates.h"

namespace tunefelt {

inline constexpr int kMinTransientIntervalMs = 30;
inline constexpr std::size_t kOverviewPointCount = 256;

// The analysis file stores these values.
enum class TransientType : std::uint8_t { beat = 0, drum = 1, onset = 2, syllable = 3 };

struct Transient {
  std::int32_t timeMs = 0;
  float strength = 0;
  TransientType type = TransientType::onset;
};

struct MainCurvePoint {
  float intensity = 0;
  float sharpness = 0;
};

using LoudnessOverview = std::array<std::uint8_t, kOverviewPointCount>;

// Intensities, sharpnesses and strengths are in [0, 1]. Both curves have one point per frame.
struct HapticAnalysis {
  std::int32_t durationMs = 0;
  std::vector<MainCurvePoint> mainCurve;
  std::vector<float> bassCurve;
  // In time order, at least kMinTransientIntervalMs apart.
  std::vector<Transient> transients;
  // Equal time spans; the loudest is 255.
  LoudnessOverview loudnessOverview{};
};

}  // namespace tunefelt
