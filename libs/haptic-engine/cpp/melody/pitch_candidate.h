#pragma once

#include <array>
#include <cstddef>

namespace tunefelt {

inline constexpr std::size_t kMaxCandidateCount = 6;
// 64 Hz, the lowest pitch that is searched. A lower note is sub-bass.
inline constexpr float kMinLogPitch = 6;

// One value for each candidate of a frame.
template <typename Value>
using PerCandidate = std::array<Value, kMaxCandidateCount>;

// A harmonic series in one frame.
struct PitchCandidate {
  float logPitch = 0;          // log2 of the fundamental in Hz, so differences are in octaves.
  float salience = 0;          // Weighted sum of the strengths of its partials.
  float amplitude = 0;         // RMS of its partials.
  float tonality = 0;          // Mean SpectralPeak::tonality of its partials.
  float spectrumShare = 0;     // Share of the searched peaks' strength in its partials.
  float exclusiveShare = 0;    // Share of its salience that no more salient candidate explains.
  float fundamentalShare = 0;  // Share of its power in the fundamental.
};

struct CandidateFrame {
  PerCandidate<PitchCandidate> candidates{};  // The first is the most salient.
  std::size_t candidateCount = 0;
  float totalStrength = 0;  // Sum over the spectral peaks, without a cancelled bass.
  float totalPower = 0;     // Sum over all the spectral peaks.
};

}  // namespace tunefelt
