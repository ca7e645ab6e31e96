#pragma once

#include <cstddef>
#include <vector>

#include "features/frame_features.h"

namespace tunefelt {

struct Beat {
  std::size_t frameIndex = 0;
  // See TempoCurve::pulseClarity.
  float pulseClarity = 0;
};

// Returns the most probable beat grid. It covers every frame, whether or not music plays there.
std::vector<Beat> trackBeats(const FrameFeatures& features);

}  // namespace tunefelt
