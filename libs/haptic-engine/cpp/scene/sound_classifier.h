#pragma once

#include <span>
#include <vector>

#include "features/measurements.h"
#include "scene/sound_class.h"

namespace tunefelt {

// Returns the class of each frame. pulseClarity is Rhythm's, and referenceLevel is
// IntensityScale's.
std::vector<SoundClass> classifyFrames(const Measurements& measurements,
                                       std::span<const float> pulseClarity, float referenceLevel);

}  // namespace tunefelt
