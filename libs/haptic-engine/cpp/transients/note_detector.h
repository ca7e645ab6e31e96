#pragma once

#include <cstddef>
#include <vector>

#include "features/measurements.h"

namespace tunefelt {

// Returns the frames in which a note starts with an attack.
std::vector<std::size_t> detectNoteOnsets(const Measurements& measurements);

}  // namespace tunefelt
