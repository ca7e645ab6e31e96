#pragma once

#include <span>
#include <vector>

#include "curves/intensity_scale.h"
#include "features/measurements.h"
#include "scene/sound_class.h"

namespace tunefelt {

std::vector<float> buildBassCurve(const Measurements& measurements,
                                  std::span<const SoundClass> classes, const IntensityScale& scale);

}  // namespace tunefelt
