#include "melody/harmonic_salience.h"

#include <algorithm>
#include <array>
#include <cmath>

#include "dsp/simd.h"
#include "melody/local_maxima.h"

namespace tunefelt {
namespace {

struct SalienceParameters {
  // Weight of a harmonic relative to the one below. Under 1, a pitch beats its subharmonics.
  float harmonicDecay = 0.9f;
  // Share of a partial's strength that counts only as far as an adjacent harmonic matches it.
  // Real sources have smooth spectra; chance alignments do not. A pure tone is still a pitch, so
  // the fundamental loses less.
  float overtoneSmoothing = 0.5f;
  float fundamentalSmoothing = 0.25f;
  // How far a peak may lie from a harmonic. The limit widens below the knee, where a Hz of error
  // is a larger interval.
  float minToleranceCents = 55;
  float maxToleranceCents = 110;
  float toleranceKneeLogFrequency = 10;
  float toleranceCentsPerOctave = 20;
  // A candidate explains an overtone up to this multiple of the adjacent harmonics.
  float maxOvertoneRatio = 1.5f;
  float minRelativeSalience = 0.25f;
};
constexpr SalienceParameters kParameters;

constexpr std::size_t kHarmonicCount = 20;
constexpr std::size_t kBinsPerOctave = 48;
constexpr float kBinsPerCent = kBinsPerOctave / 1200.0f;
constexpr float kMinLogPitch = 6;
constexpr std::size_t kPitchBinCount = 6 * kBinsPerOctave;
// Three vectors hold twice maxToleranceCents at any alignment.
constexpr std::size_t kPeakWidthBins = 3 * kLaneCount;
// Harmonic 21 lies less than 4.5 octaves above the pitch.
constexpr std::size_t kSpectrumBinCount = kPitchBinCount + 9 * kBinsPerOctave / 2;

struct Harmonic {
  float logNumber = 0;
  float weight = 0;
  float smoothing = 0;
  // Weight in the pitch estimate. A higher harmonic gives the pitch more precisely.
  float pitchWeight = 0;
  std::size_t binOffset = 0;
  // The adjacent harmonics. For the fundamental, both are harmonic 2.
  std::size_t lowerBinOffset = 0;
  std::size_t upperBinOffset = 0;
};
using Harmonics = std::array<Harmonic, kHarmonicCount>;

// The peaks on a logarithmic frequency axis, where a harmonic is a fixed offset from any pitch.
struct LogSpectrum {
  std::array<float, kSpectrumBinCount> strengths{};
  // Which peak gave each strength. They are floats, to share the vector operations.
  std::array<float, kSpectrumBinCount> peakIndices{};
  // The strengths from this bin on are 0.
  std::size_t endBin = 0;
};

using Saliences = std::array<float, kPitchBinCount>;
using ExplainedShares = std::array<float, SpectralPeakPicker::kMaxPeakCount>;

Harmonics createHarmonics() {
  const auto computeBinOffset = [](float number) {
    return static_cast<std::size_t>(std::lround(kBinsPerOctave * std::log2(number)));
  };
  Harmonics harmonics;
  float weight = 1;
  for (std::size_t index = 0; index < kHarmonicCount; ++index) {
    const auto number = static_cast<float>(index + 1);
    harmonics[index] = {
        .logNumber = std::log2(number),
        .weight = weight,
        .smoothing = index == 0 ? kParameters.fundamentalSmoothing : kParameters.overtoneSmoothing,
        .pitchWeight = weight * number,
        .binOffset = computeBinOffset(number),
        .lowerBinOffset = computeBinOffset(index == 0 ? 2 : number - 1),
        .upperBinOffset = computeBinOffset(number + 1)};
    weight *= kParameters.harmonicDecay;
  }
  return harmonics;
}

float computeToleranceBins(float logFrequency) {
  const float octavesBelowKnee = kParameters.toleranceKneeLogFrequency - logFrequency;
  const float cents =
      kParameters.minToleranceCents + kParameters.toleranceCentsPerOctave * octavesBelowKnee;
  return kBinsPerCent *
         std::clamp(cents, kParameters.minToleranceCents, kParameters.maxToleranceCents);
}

LogSpectrum buildLogSpectrum(std::span<const SpectralPeak> peaks) {
  LogSpectrum spectrum;
  Float4 peakIndices{};
  for (const SpectralPeak& peak : peaks) {
    const float centreBin = (peak.logFrequency - kMinLogPitch) * kBinsPerOctave;
    const float toleranceBins = computeToleranceBins(peak.logFrequency);
    const float curvature = peak.strength / (toleranceBins * toleranceBins);
    const std::size_t firstBin = std::max(0, static_cast<int>(centreBin - toleranceBins + 1));
    const std::size_t alignedBin = firstBin / kLaneCount * kLaneCount;
    Float4 distances = Float4{0, 1, 2, 3} + (static_cast<float>(alignedBin) - centreBin);
    for (std::size_t offset = 0; offset < kPeakWidthBins; offset += kLaneCount) {
      const std::size_t bin = alignedBin + offset;
      const Float4 strengths = peak.strength - curvature * distances * distances;
      const Float4 previous = loadFloat4(&spectrum.strengths[bin]);
      storeFloat4(&spectrum.strengths[bin], getLaneMaxima(previous, strengths));
      storeFloat4(&spectrum.peakIndices[bin],
                  strengths > previous ? peakIndices : loadFloat4(&spectrum.peakIndices[bin]));
      distances += float{kLaneCount};
    }
    spectrum.endBin = alignedBin + kPeakWidthBins;
    peakIndices += 1.0f;
  }
  return spectrum;
}

Saliences sumHarmonics(const LogSpectrum& spectrum, const Harmonics& harmonics) {
  Saliences saliences{};
  for (const Harmonic& harmonic : harmonics) {
    const float plainWeight = harmonic.weight * (1 - harmonic.smoothing);
    const float smoothedWeight = harmonic.weight * harmonic.smoothing;
    const std::size_t endBin =
        std::min(kPitchBinCount, spectrum.endBin - std::min(spectrum.endBin, harmonic.binOffset));
    for (std::size_t bin = 0; bin < endBin; bin += kLaneCount) {
      const Float4 strengths = loadFloat4(&spectrum.strengths[bin + harmonic.binOffset]);
      const Float4 adjacent =
          getLaneMaxima(loadFloat4(&spectrum.strengths[bin + harmonic.lowerBinOffset]),
                        loadFloat4(&spectrum.strengths[bin + harmonic.upperBinOffset]));
      storeFloat4(&saliences[bin], loadFloat4(&saliences[bin]) + plainWeight * strengths +
                                       smoothedWeight * getLaneMinima(strengths, adjacent));
    }
  }
  return saliences;
}

// Fills all fields but the salience, and adds what the candidate explains to `explainedShares`.
PitchCandidate measureCandidate(std::size_t pitchBin, std::span<const SpectralPeak> peaks,
                                const LogSpectrum& spectrum, const Harmonics& harmonics,
                                float totalStrength, ExplainedShares& explainedShares) {
  float weightSum = 0;
  float pitchWeightSum = 0;
  float logPitchSum = 0;
  float squaredAmplitudeSum = 0;
  float tonalitySum = 0;
  float strengthSum = 0;
  float explainedSum = 0;
  for (const Harmonic& harmonic : harmonics) {
    const std::size_t bin = pitchBin + harmonic.binOffset;
    if (bin >= spectrum.endBin) {
      break;
    }
    const float strength = spectrum.strengths[bin];
    if (strength == 0) {
      continue;
    }
    const auto peakIndex = static_cast<int>(spectrum.peakIndices[bin]);
    const SpectralPeak& peak = peaks[peakIndex];
    const float weight = strength * harmonic.weight;
    const float pitchWeight = strength * harmonic.pitchWeight;
    weightSum += weight;
    pitchWeightSum += pitchWeight;
    logPitchSum += pitchWeight * (peak.logFrequency - harmonic.logNumber);
    squaredAmplitudeSum += peak.amplitude * peak.amplitude;
    tonalitySum += weight * peak.tonality;
    strengthSum += peak.strength;
    explainedSum += weight * std::min(explainedShares[peakIndex], 1.0f);
    const float adjacent = std::max(spectrum.strengths[pitchBin + harmonic.lowerBinOffset],
                                    spectrum.strengths[pitchBin + harmonic.upperBinOffset]);
    explainedShares[peakIndex] +=
        bin == pitchBin ? 1 : kParameters.maxOvertoneRatio * adjacent / strength;
  }
  return {.logPitch = logPitchSum / pitchWeightSum,
          .amplitude = std::sqrt(squaredAmplitudeSum / 2),
          .tonality = tonalitySum / weightSum,
          .spectrumShare = strengthSum / totalStrength,
          .exclusiveShare = 1 - explainedSum / weightSum};
}

}  // namespace

// Harmonic summation (Salamon and Gómez, 2012) with spectral smoothness (Klapuri, 2003):
// 1. Spread each peak over the nearby bins of a logarithmic frequency axis.
// 2. For each pitch, sum the strengths at its harmonics, discounting isolated ones.
// 3. Keep the highest local maxima of that sum.
// 4. Measure each one from the peaks at its harmonics, the most salient first.
CandidateFrame findPitchCandidates(std::span<const SpectralPeak> peaks) {
  static const Harmonics harmonics = createHarmonics();
  const LogSpectrum spectrum = buildLogSpectrum(peaks);
  const Saliences saliences = sumHarmonics(spectrum, harmonics);

  std::array<std::size_t, kPitchBinCount / 2> pitchBins;
  const std::size_t maximumCount =
      findLocalMaxima(saliences, kParameters.minRelativeSalience, pitchBins);
  CandidateFrame frame{.candidateCount = std::min(maximumCount, kMaxCandidateCount)};
  std::partial_sort(
      pitchBins.begin(), pitchBins.begin() + frame.candidateCount, pitchBins.begin() + maximumCount,
      [&](std::size_t left, std::size_t right) { return saliences[left] > saliences[right]; });

  for (const SpectralPeak& peak : peaks) {
    frame.totalStrength += peak.strength;
  }
  ExplainedShares explainedShares{};
  for (std::size_t index = 0; index < frame.candidateCount; ++index) {
    frame.candidates[index] = measureCandidate(pitchBins[index], peaks, spectrum, harmonics,
                                               frame.totalStrength, explainedShares);
    frame.candidates[index].salience = saliences[pitchBins[index]];
  }
  return frame;
}

}  // namespace tunefelt
