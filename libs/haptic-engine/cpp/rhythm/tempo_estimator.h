#pragma once

#include <span>

#include "features/frame_features.h"

namespace tunefelt {

struct TempoCurve {
  // Frames per beat.
  FrameSeries beatPeriod;
  // How regularly the accents repeat at that period: about 0 for random times, 1 for a metronome.
  FrameSeries pulseClarity;
};

// `accents` has one value per frame, with peaks at the onsets.
TempoCurve estimateTempo(std::span<const float> accents);

}  // namespace tunefelt
