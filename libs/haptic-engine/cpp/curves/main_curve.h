#pragma once

#include <span>
#include <vector>

#include "curves/intensity_scale.h"
#include "haptic_analysis.h"
#include "melody/melody_frame.h"
#include "scene/sound_class.h"

namespace tunefelt {

std::vector<MainCurvePoint> buildMainCurve(std::span<const MelodyFrame> melody,
                                           std::span<const SoundClass> classes,
                                           const IntensityScale& scale);

}  // namespace tunefelt
