#pragma once

#include <cstdint>
#include <vector>

#include "haptic_analysis.h"

namespace tunefelt {

inline constexpr std::uint16_t kAnalysisFileVersion = 1;

// Returns the bytes of the analysis file. docs/analyser.md gives the layout.
std::vector<std::uint8_t> encodeAnalysisFile(const HapticAnalysis& analysis);

}  // namespace tunefelt
