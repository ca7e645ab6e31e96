#pragma once

#include <array>
#include <cstddef>
#include <span>

#include "features/frame_features.h"

namespace tunefelt {

// Computes NarrowbandFeatures::harmonicChange.
class HarmonyExtractor {
 public:
  // Appends 0 for the next frame, whose narrowband spectrum is `magnitudes`, and fills in the
  // values of one window earlier.
  void extractFrame(std::span<const float> magnitudes, FrameSeries& harmonicChange);

 private:
  // In frames. The spectra between two hops overlap them, and add little.
  static constexpr std::size_t kHopSize = 4;
  // 1 s, which holds the notes of a broken chord.
  static constexpr std::size_t kWindowHopCount = 25;
  // 125 Hz to 2 kHz.
  static constexpr std::size_t kFirstBin = 8;
  static constexpr std::size_t kBinCount = 120;
  using Spectrum = std::array<float, kBinCount>;

  [[nodiscard]] Spectrum sumWindow() const;

  // Ring buffers, indexed by hop index modulo kWindowHopCount.
  std::array<Spectrum, kWindowHopCount> spectrumHistory_{};
  std::array<Spectrum, kWindowHopCount> windowSumHistory_{};
};

}  // namespace tunefelt
