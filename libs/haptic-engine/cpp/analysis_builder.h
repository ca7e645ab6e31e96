#pragma once

#include <cstdint>

#include "features/measurements.h"
#include "haptic_analysis.h"

namespace tunefelt {

// The second pass, which needs the whole item: normalisation, classification, transients and beats.
HapticAnalysis buildAnalysis(const Measurements& measurements, std::int32_t durationMs);

}  // namespace tunefelt
