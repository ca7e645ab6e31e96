#pragma once

#include <array>
#include <cstddef>
#include <span>

#include "dsp/real_fft.h"
#include "dsp/simd.h"

namespace tunefelt {

struct SpectralPeak {
  float logFrequency = 0;  // log2 of the frequency in Hz.
  float amplitude = 0;     // Peak amplitude of the sinusoid.
  float strength = 0;      // Weighted, compressed amplitude: the peak's evidence for a pitch.
  float tonality = 0;      // Share of the amplitude that lies above the noise floor, 0 to 1.
};

// Finds the sinusoids in consecutive frames of 16 kHz audio.
class SpectralPeakPicker {
 public:
  // 64 ms, which separates the harmonics of the lowest voices.
  static constexpr std::size_t kWindowSize = 1024;
  // Up to 4 kHz. Higher harmonics of a moving pitch smear into noise.
  static constexpr std::size_t kBinCount = 256;
  static constexpr std::size_t kMaxPeakCount = kBinCount / 2;

  SpectralPeakPicker();

  // Returns the peaks by ascending frequency. They stay valid until the next call.
  std::span<const SpectralPeak> findPeaks(std::span<const float, kWindowSize> samples);

 private:
  // The local maxima of one frame, as one array per field so that four fit a vector.
  struct RawPeaks {
    using Field = std::array<float, kMaxPeakCount>;
    Field bins, leftRoots, centreRoots, rightRoots, floorRoots, sustainedMagnitudes;
    std::size_t count = 0;
  };

  void computeSpectrum(std::span<const float, kWindowSize> samples);
  float computeFloorRoot(std::size_t bin) const;
  void collectRawPeaks();
  void measureFourPeaks(std::size_t firstIndex);

  RealFft fft_{kWindowSize};
  std::array<float, kWindowSize> window_{};
  std::array<float, kBinCount> magnitudeRoots_{};  // Fourth roots.
  std::array<float, kBinCount> sustainedMagnitudes_{};
  RawPeaks rawPeaks_{};
  std::array<SpectralPeak, kMaxPeakCount> peaks_{};
};

}  // namespace tunefelt
