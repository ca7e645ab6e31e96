#pragma once

#include <array>
#include <span>

#include "melody/pitch_candidate.h"
#include "melody/spectral_peak_picker.h"

namespace tunefelt {

using PeakStrengths = std::array<float, SpectralPeakPicker::kMaxPeakCount>;

struct SalientPitches {
  CandidateFrame frame;
  // The part of each peak's strength that frame.candidates[0] explains.
  PeakStrengths firstCandidateStrengths{};
};

// Returns the most salient pitches between 65 Hz and 3.9 kHz, by descending salience. `peaks` is
// one frame's result of SpectralPeakPicker.
SalientPitches findSalientPitches(std::span<const SpectralPeak> peaks);

}  // namespace tunefelt
