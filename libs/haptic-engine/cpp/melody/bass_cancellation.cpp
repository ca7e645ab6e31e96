#include "melody/bass_cancellation.h"

#include <algorithm>
#include <array>

#include "melody/harmonic_salience.h"

namespace tunefelt {
namespace {

struct CancellationParameters {
  // A low candidate with a smaller spectrumShare is often just the common root of a chord.
  float minBassShare = 0.5f;
  // Under 1, so that the noise beside a lone bass does not become the whole spectrum.
  float cancelledShare = 0.9f;
  // A candidate that is not this far above the bass is its remainder or a subharmonic.
  float minIntervalOctaves = 0.1f;
};
constexpr CancellationParameters kParameters;

CandidateFrame findResidualPitches(std::span<const SpectralPeak> peaks,
                                   const PeakStrengths& bassStrengths) {
  std::array<SpectralPeak, SpectralPeakPicker::kMaxPeakCount> residualPeaks;
  for (std::size_t index = 0; index < peaks.size(); ++index) {
    residualPeaks[index] = peaks[index];
    residualPeaks[index].strength -=
        kParameters.cancelledShare * std::min(bassStrengths[index], peaks[index].strength);
  }
  return findSalientPitches(std::span(residualPeaks).first(peaks.size())).frame;
}

}  // namespace

// The overtones of a loud bass can fill every candidate slot. Estimation and cancellation
// (Klapuri, 2003) prevents that:
// 1. Find the salient pitches. Unless the first is low and dominant, they are the result.
// 2. Subtract its partials from the peaks, and search again.
// 3. Return the low pitch, which may still be a voice, and the pitches found above it.
CandidateFrame findPitchCandidates(std::span<const SpectralPeak> peaks) {
  const SalientPitches pitches = findSalientPitches(peaks);
  const PitchCandidate& bass = pitches.frame.candidates[0];
  if (bass.logPitch >= kMaxBassLogPitch || bass.spectrumShare < kParameters.minBassShare) {
    return pitches.frame;
  }
  const CandidateFrame residual = findResidualPitches(peaks, pitches.firstCandidateStrengths);
  CandidateFrame frame{
      .candidates = {bass}, .candidateCount = 1, .totalStrength = residual.totalStrength};
  for (const PitchCandidate& candidate :
       std::span(residual.candidates).first(residual.candidateCount)) {
    if (candidate.logPitch > bass.logPitch + kParameters.minIntervalOctaves &&
        frame.candidateCount < kMaxCandidateCount) {
      frame.candidates[frame.candidateCount++] = candidate;
    }
  }
  return frame;
}

}  // namespace tunefelt
