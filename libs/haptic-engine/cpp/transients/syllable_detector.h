#pragma once

#include <cstddef>
#include <vector>

#include "features/measurements.h"

namespace tunefelt {

// Each returns the frames in which a vowel starts.
std::vector<std::size_t> detectSpokenSyllables(const Measurements& measurements);
std::vector<std::size_t> detectSungSyllables(const Measurements& measurements);

}  // namespace tunefelt
