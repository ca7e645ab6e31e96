#pragma once

#include <cstddef>
#include <vector>

#include "features/measurements.h"

namespace tunefelt {

// Returns the frames in which the melody moves from one held pitch to another. These include the
// legato notes, which have no attack.
std::vector<std::size_t> detectPitchSteps(const Measurements& measurements);

}  // namespace tunefelt
