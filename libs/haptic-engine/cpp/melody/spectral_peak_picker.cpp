#include "melody/spectral_peak_picker.h"

#include <algorithm>

#include "analysis_rates.h"
#include "dsp/simd.h"
#include "features/frame_features.h"
#include "melody/local_maxima.h"

namespace tunefelt {
namespace {

struct PeakParameters {
  // Fourth root of -80 dB. A peak further below the strongest bin is rounding noise.
  float minRelativeRoot = 0.1f;
  // Fourth root of 3 dB. A peak closer to the noise floor is not worth measuring.
  float minRootAboveFloor = 1.09f;
  // Two first-order high-passes, much like A-weighting: bass has much of a mix's energy but little
  // of its loudness.
  float lowerCornerHz = 120;
  float upperCornerHz = 600;
  // Strength that a perfectly steady partial loses. Chords are steadier than voices.
  float sustainAttenuation = 0.5f;
  float sustainTimeFrames = 10;
};
constexpr PeakParameters kParameters;

constexpr float kBinWidthHz = float{kAnalysisSampleRateHz} / SpectralPeakPicker::kWindowSize;
// A sinusoid's power is half its squared amplitude, and a Hann window spreads it over 1.5 bins.
constexpr float kSquaredAmplitudePerPower = 3;
// The noise floor is a mean over 250 Hz.
constexpr std::size_t kFloorBinCount = 16;

Float4 computeFourthPowers(Float4 values) { return (values * values) * (values * values); }

Float4 computeHighPassGains(Float4 frequenciesHz, float cornerHz) {
  return frequenciesHz / computeSquareRoots(frequenciesHz * frequenciesHz + cornerHz * cornerHz);
}

// The power 3/4, which keeps one loud partial from outweighing a harmonic series.
Float4 compressAmplitudes(Float4 amplitudes) {
  return computeSquareRoots(amplitudes * computeSquareRoots(amplitudes));
}

}  // namespace

// 1. Take the fourth root of each bin's magnitude. On that scale the top of a Hann lobe is almost
//    a parabola, and a mean over bins is hardly raised by peaks.
// 2. Interpolate the frequency and amplitude of each local maximum above that mean.
// 3. Subtract the mean as the noise floor, attenuate bass and sustained partials, and compress.
std::span<const SpectralPeak> SpectralPeakPicker::findPeaks(std::span<const float> powers) {
  updateMagnitudes(powers);
  collectRawPeaks();
  for (std::size_t index = 0; index < rawPeaks_.count; index += kLaneCount) {
    measureFourPeaks(index);
  }
  return std::span(peaks_).first(rawPeaks_.count);
}

void SpectralPeakPicker::updateMagnitudes(std::span<const float> powers) {
  for (std::size_t bin = 0; bin < kBinCount; bin += kLaneCount) {
    const Float4 magnitudes =
        computeSquareRoots(kSquaredAmplitudePerPower * loadFloat4(&powers[bin]) + kMinPower);
    const Float4 roots = computeSquareRoots(computeSquareRoots(magnitudes));
    const Float4 sustained = loadFloat4(&sustainedMagnitudes_[bin]);
    storeFloat4(&sustainedMagnitudes_[bin],
                sustained + (magnitudes - sustained) * (1 / kParameters.sustainTimeFrames));
    storeFloat4(&magnitudeRoots_[bin], roots);
  }
}

inline float SpectralPeakPicker::computeFloorRoot(std::size_t bin) const {
  constexpr std::size_t kRadius = kFloorBinCount / 2;
  const std::size_t firstBin = std::clamp(bin, kRadius, kBinCount - kRadius) - kRadius;
  Float4 sums{};
  for (std::size_t offset = 0; offset < kFloorBinCount; offset += kLaneCount) {
    sums += loadFloat4(&magnitudeRoots_[firstBin + offset]);
  }
  return sumLanes(sums) / kFloorBinCount;
}

void SpectralPeakPicker::collectRawPeaks() {
  std::array<std::size_t, kMaxPeakCount> bins;
  const std::size_t maximumCount =
      findLocalMaxima(magnitudeRoots_, kParameters.minRelativeRoot, bins);
  std::size_t count = 0;
  for (const std::size_t bin : std::span(bins).first(maximumCount)) {
    const float floorRoot = computeFloorRoot(bin);
    rawPeaks_.bins[count] = static_cast<float>(bin);
    rawPeaks_.leftRoots[count] = magnitudeRoots_[bin - 1];
    rawPeaks_.centreRoots[count] = magnitudeRoots_[bin];
    rawPeaks_.rightRoots[count] = magnitudeRoots_[bin + 1];
    rawPeaks_.floorRoots[count] = floorRoot;
    rawPeaks_.sustainedMagnitudes[count] = sustainedMagnitudes_[bin];
    count +=
        static_cast<std::size_t>(magnitudeRoots_[bin] > kParameters.minRootAboveFloor * floorRoot);
  }
  rawPeaks_.count = count;
}

// Lanes past rawPeaks_.count give meaningless peaks, which findPeaks does not return.
void SpectralPeakPicker::measureFourPeaks(std::size_t firstIndex) {
  const Float4 bins = loadFloat4(&rawPeaks_.bins[firstIndex]);
  const Float4 left = loadFloat4(&rawPeaks_.leftRoots[firstIndex]);
  const Float4 centre = loadFloat4(&rawPeaks_.centreRoots[firstIndex]);
  const Float4 right = loadFloat4(&rawPeaks_.rightRoots[firstIndex]);
  const Float4 floorRoots = loadFloat4(&rawPeaks_.floorRoots[firstIndex]);
  const Float4 sustained = loadFloat4(&rawPeaks_.sustainedMagnitudes[firstIndex]);

  const Float4 offsets = 0.5f * (right - left) / ((centre - left) + (centre - right));
  const Float4 frequenciesHz = (bins + offsets) * kBinWidthHz;
  const Float4 amplitudes = computeFourthPowers(centre + 0.25f * (right - left) * offsets);
  const Float4 excesses = amplitudes - computeFourthPowers(floorRoots);
  const Float4 bassGains = computeHighPassGains(frequenciesHz, kParameters.lowerCornerHz) *
                           computeHighPassGains(frequenciesHz, kParameters.upperCornerHz);
  const Float4 sustainGains =
      1.0f - kParameters.sustainAttenuation * getLaneMinima(sustained, amplitudes) / amplitudes;
  const Float4 strengths = compressAmplitudes(excesses * bassGains) * sustainGains;
  const Float4 logFrequencies = approximateLog2(frequenciesHz);
  const Float4 tonalities = excesses / amplitudes;
  for (std::size_t lane = 0; lane < kLaneCount; ++lane) {
    peaks_[firstIndex + lane] = {logFrequencies[lane], amplitudes[lane], strengths[lane],
                                 tonalities[lane]};
  }
}

}  // namespace tunefelt
