#pragma once

#include <cstddef>
#include <vector>

#include "features/measurements.h"

namespace tunefelt {

// Returns the frames in which a drum or a similar noisy, decaying sound is struck.
std::vector<std::size_t> detectDrumHits(const Measurements& measurements);

// Returns only the hits that are too loud to be consonants, such as a door or a shot amid dialogue.
std::vector<std::size_t> detectImpacts(const Measurements& measurements);

}  // namespace tunefelt
