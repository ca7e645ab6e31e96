#pragma once

#include <span>
#include <vector>

#include "haptic_analysis.h"

namespace tunefelt {

// Merges two lists in time order. An addition closer than minIntervalMs to a transient is the same
// event: that transient keeps its time and type, and takes the greater strength if the two
// coincide within kMinTransientIntervalMs.
std::vector<Transient> mergeTransients(std::span<const Transient> transients,
                                       std::span<const Transient> additions, int minIntervalMs);

}  // namespace tunefelt
