#pragma once

#include <span>

#include "melody/pitch_candidate.h"
#include "melody/spectral_peak_picker.h"

namespace tunefelt {

// Returns the salient pitches of one frame, including those that a dominant bass would hide.
CandidateFrame findPitchCandidates(std::span<const SpectralPeak> peaks);

}  // namespace tunefelt
