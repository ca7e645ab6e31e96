#include "melody/bass_cancellation.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>

#include "melody/harmonic_salience.h"

namespace tunefelt {
namespace {

struct CancellationParameters {
  // Bass lies below 150 Hz and has much of its power in the fundamental. A horn or an open vowel
  // of that pitch has its power in the formants.
  float maxBassLogPitch = 7.23f;
  float minFundamentalShare = 0.15f;
  // Sub-bass is outside the searched range, and is found at one of its first harmonics.
  std::size_t maxSubBassHarmonicNumber = 3;
  // How far a partial may lie from a harmonic, as a share of the fundamental.
  float maxInharmonicity = 0.15f;
  // What a partial has beyond this multiple of the nearby harmonics belongs to another source.
  float maxPartialRatio = 1.25f;
  // Under 1, so that the noise beside a lone bass does not become the whole spectrum.
  float cancelledShare = 0.9f;
  // A candidate that is not this far above the bass is its remainder or a subharmonic.
  float minIntervalOctaves = 0.1f;
};
constexpr CancellationParameters kParameters;

// 4 kHz is harmonic 63 of 64 Hz; the rest is room for the harmonics above a partial.
constexpr std::size_t kMaxHarmonicNumber = 63;
using HarmonicStrengths = std::array<float, kMaxHarmonicNumber + 3>;

// Returns 0 if `logFrequency` is no harmonic of `logPitch`.
std::size_t findHarmonicNumber(float logFrequency, float logPitch) {
  const float ratio = std::exp2(logFrequency - logPitch);
  const float number = std::round(ratio);
  const bool isHarmonic =
      std::abs(ratio - number) < kParameters.maxInharmonicity && number <= kMaxHarmonicNumber;
  return isHarmonic ? static_cast<std::size_t>(number) : 0;
}

// If `candidate` is an overtone of a sub-bass peak with more power, returns it at that pitch.
PitchCandidate resolveSubBass(PitchCandidate candidate, std::span<const SpectralPeak> peaks) {
  for (const SpectralPeak& peak : peaks) {
    if (peak.logFrequency >= kMinLogPitch) {
      break;
    }
    const std::size_t number = findHarmonicNumber(candidate.logPitch, peak.logFrequency);
    if (number > 1 && number <= kParameters.maxSubBassHarmonicNumber &&
        peak.amplitude / std::numbers::sqrt2_v<float> > candidate.amplitude) {
      candidate.logPitch -= std::log2(static_cast<float>(number));
      candidate.fundamentalShare = 1;
      break;
    }
  }
  return candidate;
}

// It reads two harmonics on either side, because some timbres have odd harmonics only.
float estimateBassStrength(const HarmonicStrengths& strengths, std::size_t number) {
  if (number < 2) {
    return strengths[number];
  }
  const float nearbyStrength = std::max(
      {strengths[number - 2], strengths[number - 1], strengths[number + 1], strengths[number + 2]});
  return kParameters.maxPartialRatio * nearbyStrength;
}

CandidateFrame findResidualPitches(std::span<const SpectralPeak> peaks, float bassLogPitch) {
  std::array<std::size_t, SpectralPeakPicker::kMaxPeakCount> harmonicNumbers;
  HarmonicStrengths strengths{};
  for (std::size_t index = 0; index < peaks.size(); ++index) {
    harmonicNumbers[index] = findHarmonicNumber(peaks[index].logFrequency, bassLogPitch);
    strengths[harmonicNumbers[index]] = peaks[index].strength;
  }
  strengths[0] = 0;

  std::array<SpectralPeak, SpectralPeakPicker::kMaxPeakCount> residualPeaks;
  for (std::size_t index = 0; index < peaks.size(); ++index) {
    const float bassStrength =
        std::min(estimateBassStrength(strengths, harmonicNumbers[index]), peaks[index].strength);
    residualPeaks[index] = peaks[index];
    residualPeaks[index].strength -= kParameters.cancelledShare * bassStrength;
  }
  return findSalientPitches(std::span(residualPeaks).first(peaks.size()));
}

}  // namespace

bool isBass(const PitchCandidate& candidate) {
  return candidate.logPitch < kParameters.maxBassLogPitch &&
         candidate.fundamentalShare > kParameters.minFundamentalShare;
}

bool isChordRoot(const PitchCandidate& candidate) {
  return candidate.logPitch < kParameters.maxBassLogPitch && candidate.fundamentalShare == 0;
}

// The overtones of a loud bass can fill every candidate slot. Estimation and cancellation
// (Klapuri, 2003) prevents that:
// 1. Find the salient pitches. Unless the first is bass or its overtone, they are the result.
// 2. Subtract its partials from the peaks, and search again.
// 3. Return the bass, which may still be a voice, and the pitches found above it.
CandidateFrame findPitchCandidates(std::span<const SpectralPeak> peaks) {
  const CandidateFrame pitches = findSalientPitches(peaks);
  const PitchCandidate bass = resolveSubBass(pitches.candidates[0], peaks);
  if (!isBass(bass)) {
    return pitches;
  }
  const CandidateFrame residual = findResidualPitches(peaks, bass.logPitch);
  CandidateFrame frame{.candidates = {bass},
                       .candidateCount = 1,
                       .totalStrength = residual.totalStrength,
                       .totalPower = pitches.totalPower};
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
