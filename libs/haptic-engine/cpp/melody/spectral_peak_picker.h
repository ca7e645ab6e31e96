#pragma once

#include <array>
#include <cstddef>
#include <span>

#include "features/narrowband_extractor.h"

namespace tunefelt {

struct SpectralPeak {
  float logFrequency = 0;  // log2 of the frequency in Hz.
  float amplitude = 0;     // Peak amplitude of the sinusoid.
  float strength = 0;      // Weighted, compressed amplitude: the peak's evidence for a pitch.
  float tonality = 0;      // Share of the amplitude that lies above the noise floor, 0 to 1.
};

// Finds the sinusoids in the spectra of consecutive frames.
class SpectralPeakPicker {
 public:
  // 64 ms, which separates the harmonics of the lowest voices, and bins up to 4 kHz.
  static constexpr std::size_t kWindowSize = NarrowbandExtractor::kWindowSize;
  static constexpr std::size_t kBinCount = NarrowbandExtractor::kBinCount;
  static constexpr std::size_t kMaxPeakCount = kBinCount / 2;

  // `powers` is the next frame's PowerSpectrum. Returns its peaks by ascending frequency; they stay
  // valid until the next call.
  std::span<const SpectralPeak> findPeaks(std::span<const float> powers);

 private:
  // The local maxima of one frame, as one array per field so that four fit a vector.
  struct RawPeaks {
    using Field = std::array<float, kMaxPeakCount>;
    Field bins, leftRoots, centreRoots, rightRoots, floorRoots, sustainedMagnitudes;
    std::size_t count = 0;
  };

  void updateMagnitudes(std::span<const float> powers);
  float computeFloorRoot(std::size_t bin) const;
  void collectRawPeaks();
  void measureFourPeaks(std::size_t firstIndex);

  std::array<float, kBinCount> magnitudeRoots_{};  // Fourth roots.
  std::array<float, kBinCount> sustainedMagnitudes_{};
  RawPeaks rawPeaks_{};
  std::array<SpectralPeak, kMaxPeakCount> peaks_{};
};

}  // namespace tunefelt
