#pragma once

#include <vector>

#include "features/measurements.h"
#include "scene/sound_class.h"

namespace tunefelt {

// Returns the class of each frame. referenceLevel is IntensityScale's.
std::vector<SoundClass> classifyFrames(const Measurements& measurements, float referenceLevel);

}  // namespace tunefelt
