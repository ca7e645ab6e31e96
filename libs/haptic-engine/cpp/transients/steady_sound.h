#pragma once

#include <cstddef>

#include "features/frame_features.h"

namespace tunefelt {

// True if neither the power nor the brightness changes around `frame`. Wide vibrato, the pulses of
// a low sawtooth and noise under a tone all cause spectral flux within such a sound.
bool isWithinSteadySound(const FrameFeatures& features, std::size_t frame);

}  // namespace tunefelt
