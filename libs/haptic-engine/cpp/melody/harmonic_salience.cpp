#include "melody/harmonic_salience.h"

#include <algorithm>
#include <array>
#include <cmath>

#include "analysis_rates.h"
#include "dsp/simd.h"
#include "melody/local_maxima.h"

namespace tunefelt {
namespace {

struct SalienceParameters {
  // Weight of a harmonic relative to the one below. Under 1, a pitch beats its subharmonics.
  float harmonicDecay = 0.9f;
  // A pure tone is still a pitch, so the fundamental has this extra weight, which needs no
  // adjacent harmonic.
  float fundamentalBonus = 0.35f;
  // How far a peak may lie from a harmonic. The limit widens below the knee at 1 kHz, where a Hz
  // of error is a larger interval.
  float minToleranceCents = 50;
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
// From kMinLogPitch to 4096 Hz.
constexpr std::size_t kPitchBinCount = 6 * kBinsPerOctave;
static_assert(SpectralPeakPicker::kBinCount * kAnalysisSampleRateHz /
                      SpectralPeakPicker::kWindowSize <=
                  4096,
              "kPitchBinCount must cover every peak");
// Three vectors hold twice maxToleranceCents at any alignment.
constexpr std::size_t kPeakWidthBins = 3 * kLaneCount;
// The first harmonic past kPitchBinCount is read too, and lies at most an octave higher.
constexpr std::size_t kSpectrumBinCount = kPitchBinCount + kBinsPerOctave;

struct Harmonic {
  float number = 0;
  float logNumber = 0;
  float weight = 0;
  std::size_t binOffset = 0;
  std::size_t nextBinOffset = 0;
};
using Harmonics = std::array<Harmonic, kHarmonicCount>;

// The peaks on a logarithmic frequency axis, where a harmonic is a fixed offset from any pitch.
struct LogSpectrum {
  std::array<float, kSpectrumBinCount> strengths{};
  // Which peak gave each strength. They are floats, to share the vector operations.
  std::array<float, kSpectrumBinCount> peakIndices{};

  int getPeakIndex(std::size_t bin) const { return static_cast<int>(peakIndices[bin]); }
};

using Saliences = std::array<float, kPitchBinCount>;
using PeakStrengths = std::array<float, SpectralPeakPicker::kMaxPeakCount>;

Harmonics createHarmonics() {
  const auto computeBinOffset = [](float number) {
    return static_cast<std::size_t>(std::lround(kBinsPerOctave * std::log2(number)));
  };
  Harmonics harmonics;
  float weight = 1;
  for (std::size_t index = 0; index < kHarmonicCount; ++index) {
    const auto number = static_cast<float>(index + 1);
    harmonics[index] = {.number = number,
                        .logNumber = std::log2(number),
                        .weight = weight,
                        .binOffset = computeBinOffset(number),
                        .nextBinOffset = computeBinOffset(number + 1)};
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
    peakIndices += 1.0f;
  }
  return spectrum;
}

// The weighted sum over the harmonics of four adjacent pitches. Half of a partial's strength counts
// only as far as an adjacent harmonic matches it: real sources have smooth spectra, and chance
// alignments do not.
struct HarmonicSums {
  Float4 previousStrengths{};
  Float4 strengths{};
  Float4 sums{};

  void addHarmonic(float weight, Float4 nextStrengths) {
    const Float4 adjacentStrengths = getLaneMaxima(previousStrengths, nextStrengths);
    sums += weight / 2 * (strengths + getLaneMinima(strengths, adjacentStrengths));
    previousStrengths = strengths;
    strengths = nextStrengths;
  }
};

Saliences sumHarmonics(const LogSpectrum& spectrum, const Harmonics& harmonics) {
  const auto startSums = [&](std::size_t pitchBin) {
    const Float4 fundamentals = loadFloat4(&spectrum.strengths[pitchBin]);
    return HarmonicSums{.strengths = fundamentals,
                        .sums = kParameters.fundamentalBonus * fundamentals};
  };
  Saliences saliences;
  // Three vectors at a time, so that their additions overlap.
  for (std::size_t pitchBin = 0; pitchBin < kPitchBinCount; pitchBin += 3 * kLaneCount) {
    HarmonicSums low = startSums(pitchBin);
    HarmonicSums middle = startSums(pitchBin + kLaneCount);
    HarmonicSums high = startSums(pitchBin + 2 * kLaneCount);
    for (const Harmonic& harmonic : harmonics) {
      const std::size_t nextBin = pitchBin + harmonic.nextBinOffset;
      low.addHarmonic(harmonic.weight, loadFloat4(&spectrum.strengths[nextBin]));
      middle.addHarmonic(harmonic.weight, loadFloat4(&spectrum.strengths[nextBin + kLaneCount]));
      high.addHarmonic(harmonic.weight, loadFloat4(&spectrum.strengths[nextBin + 2 * kLaneCount]));
      if (nextBin >= kPitchBinCount) {
        break;
      }
    }
    storeFloat4(&saliences[pitchBin], low.sums);
    storeFloat4(&saliences[pitchBin + kLaneCount], middle.sums);
    storeFloat4(&saliences[pitchBin + 2 * kLaneCount], high.sums);
  }
  return saliences;
}

// Fills all fields but the salience, and adds what the candidate explains to `explainedStrengths`.
PitchCandidate measureCandidate(std::size_t pitchBin, std::span<const SpectralPeak> peaks,
                                const LogSpectrum& spectrum, const Harmonics& harmonics,
                                float totalStrength, PeakStrengths& explainedStrengths) {
  // A peak counts in proportion to how closely it matches the harmonic.
  const auto computeSquaredAmplitude = [&](std::size_t bin) {
    const SpectralPeak& peak = peaks[spectrum.getPeakIndex(bin)];
    return peak.amplitude * peak.amplitude * (spectrum.strengths[bin] / peak.strength);
  };
  float weightSum = 0;
  float pitchWeightSum = 0;
  float logPitchSum = 0;
  float squaredAmplitudeSum = 0;
  float tonalitySum = 0;
  float strengthSum = 0;
  float explainedSum = 0;
  // A series without its fundamental may be a chord's root, which must not explain its notes.
  const float maxOvertoneRatio =
      spectrum.strengths[pitchBin] > 0 ? kParameters.maxOvertoneRatio : 0;
  // This start makes the candidate explain all of its fundamental.
  float previousStrength = spectrum.strengths[pitchBin];
  for (const Harmonic& harmonic : harmonics) {
    const std::size_t bin = pitchBin + harmonic.binOffset;
    if (bin >= kPitchBinCount) {
      break;
    }
    // A harmonic without a peak has strength 0 and adds nothing.
    const float strength = spectrum.strengths[bin];
    const int peakIndex = spectrum.getPeakIndex(bin);
    const SpectralPeak& peak = peaks[peakIndex];
    const float weight = strength * harmonic.weight;
    // A higher harmonic gives the pitch more precisely.
    const float pitchWeight = weight * harmonic.number;
    weightSum += weight;
    pitchWeightSum += pitchWeight;
    logPitchSum += pitchWeight * (peak.logFrequency - harmonic.logNumber);
    squaredAmplitudeSum += computeSquaredAmplitude(bin);
    tonalitySum += weight * peak.tonality;
    strengthSum += strength;
    explainedSum += harmonic.weight * std::min(explainedStrengths[peakIndex], strength);
    const float adjacentStrength =
        std::max(previousStrength, spectrum.strengths[pitchBin + harmonic.nextBinOffset]);
    explainedStrengths[peakIndex] += std::min(strength, maxOvertoneRatio * adjacentStrength);
    previousStrength = strength;
  }
  return {.logPitch = logPitchSum / pitchWeightSum,
          .amplitude = std::sqrt(squaredAmplitudeSum / 2),
          .tonality = tonalitySum / weightSum,
          .spectrumShare = strengthSum / totalStrength,
          .exclusiveShare = 1 - explainedSum / weightSum,
          .fundamentalShare = computeSquaredAmplitude(pitchBin) / squaredAmplitudeSum};
}

}  // namespace

// Harmonic summation (Salamon and Gómez, 2012) with spectral smoothness (Klapuri, 2003):
// 1. Spread each peak over the nearby bins of a logarithmic frequency axis.
// 2. For each pitch, sum the strengths at its harmonics, discounting isolated ones.
// 3. Keep the highest local maxima of that sum.
// 4. Measure each one from the peaks at its harmonics, the most salient first.
CandidateFrame findSalientPitches(std::span<const SpectralPeak> peaks) {
  static const Harmonics harmonics = createHarmonics();
  const LogSpectrum spectrum = buildLogSpectrum(peaks);
  const Saliences saliences = sumHarmonics(spectrum, harmonics);

  std::array<std::size_t, kPitchBinCount / 2> pitchBins;
  const std::size_t maximumCount =
      findLocalMaxima(saliences, kParameters.minRelativeSalience, pitchBins);
  const std::size_t candidateCount = std::min(maximumCount, kMaxCandidateCount);
  std::partial_sort(
      pitchBins.begin(), pitchBins.begin() + candidateCount, pitchBins.begin() + maximumCount,
      [&](std::size_t left, std::size_t right) { return saliences[left] > saliences[right]; });

  CandidateFrame frame{.candidateCount = candidateCount};
  for (const SpectralPeak& peak : peaks) {
    frame.totalStrength += peak.strength;
    frame.totalPower += peak.amplitude * peak.amplitude / 2;
  }
  PeakStrengths explainedStrengths{};
  for (std::size_t index = 0; index < candidateCount; ++index) {
    frame.candidates[index] = measureCandidate(pitchBins[index], peaks, spectrum, harmonics,
                                               frame.totalStrength, explainedStrengths);
    frame.candidates[index].salience = saliences[pitchBins[index]];
  }
  return frame;
}

}  // namespace tunefelt
