#pragma once

#include <array>
#include <cstddef>
#include <span>

#include "features/frame_features.h"

namespace tunefelt {

class WidebandExtractor {
 public:
  static constexpr std::size_t kWindowSize = 512;
  // 0 to 8 kHz.
  static constexpr std::size_t kBinCount = kWindowSize / 2;
  // Each band is 4 bins, or 125 Hz, wide.
  static constexpr std::size_t kBandCount = 64;
  using Bands = std::array<float, kBandCount>;

  WidebandExtractor();

  // Appends the features of the next frame, whose PowerSpectrum is `bins`.
  void extractFrame(std::span<const float> bins, float maskingFloor, WidebandFeatures& features);

 private:
  Bands fluxWeights_{};
  Bands vowelWeights_{};
  // The band powers of the last three frames, newest first.
  std::array<Bands, 3> history_{};
};

}  // namespace tunefelt
