#pragma once

#include <span>
#include <vector>

#include "melody/line_selection.h"

namespace tunefelt {

// Returns for each frame whether `line` is a voice or melody rather than accompaniment,
// reverberation or noise.
std::vector<bool> detectVoicing(std::span<const LinePoint> line);

}  // namespace tunefelt
