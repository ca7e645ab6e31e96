#pragma once

#include <cstdio>

#include "haptic_analysis.h"

namespace tunefelt {

// Writes `analysis` as one line of JSON. The caller checks `stream` for errors.
void writeAnalysisJson(const HapticAnalysis& analysis, std::FILE* stream);

}  // namespace tunefelt
