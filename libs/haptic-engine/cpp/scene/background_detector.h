#pragma once

#include <vector>

#include "features/measurements.h"

namespace tunefelt {

// Marks the frames that hold only steady background noise. referenceLevel is IntensityScale's.
std::vector<bool> detectBackgroundNoise(const Measurements& measurements, float referenceLevel);

}  // namespace tunefelt
