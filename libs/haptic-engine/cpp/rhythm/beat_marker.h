#pragma once

#include <span>
#include <vector>

#include "curves/intensity_scale.h"
#include "features/measurements.h"
#include "haptic_analysis.h"
#include "rhythm/beat_tracker.h"
#include "scene/sound_class.h"

namespace tunefelt {

// Returns `transients` with the type `beat` on those that fall on the beat grid, and with a weak
// transient added for each beat that the music implies but does not play.
std::vector<Transient> markBeats(std::vector<Transient> transients, const Rhythm& rhythm,
                                 const Measurements& measurements,
                                 std::span<const SoundClass> classes, const IntensityScale& scale);

}  // namespace tunefelt
