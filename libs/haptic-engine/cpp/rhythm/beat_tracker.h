#pragma once

#include <cstddef>
#include <vector>

#include "features/frame_features.h"

namespace tunefelt {

struct Rhythm {
  // The most probable beat grid. It spans the whole item, whether or not music plays there.
  std::vector<std::size_t> beatFrames;
  // See TempoCurve::pulseClarity.
  FrameSeries pulseClarity;
};

Rhythm trackBeats(const FrameFeatures& features);

}  // namespace tunefelt
