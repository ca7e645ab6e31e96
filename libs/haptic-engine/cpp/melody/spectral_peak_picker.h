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
  // Up to 4.5 kHz. Higher harmonics of a moving pitch smear into noise.
  static constexpr std::size_t kBinCount = 288;
  static constexpr std::size_t kMaxPeakCount = kBinCount / 2;

  SpectralPeakPicker();

  // Returns the peaks by ascending frequency. They stay valid until the next call.
  std::span<const SpectralPeak> findPeaks(std::span<const float, kWindowSize> samples);

 private:
  // The noise floor is a mean over 250 Hz.
  static constexpr std::size_t kFloorBinCount = 16;

  void computeSpectrum(std::span<const float, kWindowSize> samples);
  float computeFloorRoot(std::size_t bin) const;
  void measureFourPeaks(std::size_t firstPeakIndex);

  RealFft fft_{kWindowSize};
  std::array<float, kWindowSize> window_{};
  std::array<float, kBinCount> magnitudeRoots_{};  // Fourth roots.
  std::array<float, kBinCount> sustainedMagnitudes_{};
  std::array<std::size_t, kMaxPeakCount> peakBins_{};
  std::array<SpectralPeak, kMaxPeakCount> peaks_{};
};

}  // namespace tunefelt
