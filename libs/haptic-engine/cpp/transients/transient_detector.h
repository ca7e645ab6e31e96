#pragma once

#include <span>
#include <vector>

#include "curves/intensity_scale.h"
#include "features/measurements.h"
#include "haptic_analysis.h"
#include "scene/sound_class.h"

namespace tunefelt {

// Returns one transient for each drum hit, note and syllable, in time order and at least
// kMinTransientIntervalMs apart.
std::vector<Transient> detectTransients(const Measurements& measurements,
                                        std::span<const SoundClass> classes,
                                        const IntensityScale& scale);

}  // namespace tunefelt
