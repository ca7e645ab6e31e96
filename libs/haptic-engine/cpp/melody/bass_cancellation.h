#pragma once

#include <span>

#include "melody/pitch_candidate.h"
#include "melody/spectral_peak_picker.h"

namespace tunefelt {

// Whether `candidate` has the pitch and timbre of a bass note. A low voice can have them too.
bool isBass(const PitchCandidate& candidate);

// Whether `candidate` is low and has no fundamental, like the common root of a chord's notes.
bool isChordRoot(const PitchCandidate& candidate);

// Returns the salient pitches of one frame, including those that a dominant bass would hide.
CandidateFrame findPitchCandidates(std::span<const SpectralPeak> peaks);

}  // namespace tunefelt
