#pragma once

#include <span>

#include "haptic_analysis.h"

namespace tunefelt {

// `power` is the mean square of each frame. Silence gives all zeros.
LoudnessOverview buildLoudnessOverview(std::span<const float> power);

}  // namespace tunefelt
