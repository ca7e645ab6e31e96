#pragma once

#include <span>

#include "melody/pitch_candidate.h"
#include "melody/spectral_peak_picker.h"

namespace tunefelt {

// Returns the most salient pitches between 65 Hz and 3.9 kHz, by descending salience. `peaks` is
// one frame's result of SpectralPeakPicker.
CandidateFrame findSalientPitches(std::span<const SpectralPeak> peaks);

}  // namespace tunefelt
