#pragma once

#include <algorithm>
#include <cmath>
#include <vector>

#include "melody/pitch_candidate.h"
#include "melody/spectral_peak_picker.h"

namespace tunefelt::test {

inline SpectralPeak createPeak(float frequencyHz, float strength = 1) {
  return {.logFrequency = std::log2(frequencyHz),
          .amplitude = strength,
          .strength = strength,
          .tonality = 1};
}

// Equal strengths and amplitudes of 1 / n, as the bass weighting gives for a low sawtooth.
inline std::vector<SpectralPeak> createHarmonicPeaks(float pitchHz, int harmonicCount,
                                                     float strength = 1) {
  std::vector<SpectralPeak> peaks;
  for (int number = 1; number <= harmonicCount; ++number) {
    peaks.push_back(createPeak(pitchHz * number, strength));
    peaks.back().amplitude /= number;
  }
  return peaks;
}

inline std::vector<SpectralPeak> mergePeaks(std::vector<SpectralPeak> peaks,
                                            const std::vector<SpectralPeak>& otherPeaks) {
  peaks.insert(peaks.end(), otherPeaks.begin(), otherPeaks.end());
  std::ranges::sort(peaks, {}, &SpectralPeak::logFrequency);
  return peaks;
}

inline PitchCandidate createCandidate(float pitchHz, float salience = 1) {
  return {.logPitch = std::log2(pitchHz), .salience = salience, .fundamentalShare = 0.5f};
}

inline CandidateFrame createCandidateFrame(const std::vector<PitchCandidate>& candidates) {
  CandidateFrame frame{.candidateCount = candidates.size()};
  std::ranges::copy(candidates, frame.candidates.begin());
  return frame;
}

inline float getPitchHz(const PitchCandidate& candidate) { return std::exp2(candidate.logPitch); }

}  // namespace tunefelt::test
