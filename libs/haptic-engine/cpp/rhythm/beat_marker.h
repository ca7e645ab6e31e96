#pragma once

#include <span>
#include <vector>

#include "curves/intensity_scale.h"
#include "features/measurements.h"
#include "haptic_analysis.h"
#include "rhythm/beat_tracker.h"
#include "scene/sound_class.h"

namespace tunefelt {

// Returns `transients` with the type `beat` on those that fall on one of `beats`, and with a weak
// transient added for each beat that the music implies but does not play.
std::vector<Transient> markBeats(std::vector<Transient> transients, std::span<const Beat> beats,
                                 const Measurements& measurements,
                                 std::span<const SoundClass> classes, const IntensityScale& scale);

}  // namespace tunefelt
