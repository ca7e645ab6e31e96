#pragma once

#include <array>
#include <cstddef>
#include <span>
#include <vector>

#include "features/frame_features.h"
#include "features/harmony_extractor.h"

namespace tunefelt {

class NarrowbandExtractor {
 public:
  static constexpr std::size_t kWindowSize = 1024;
  // 0 to 4 kHz.
  static constexpr std::size_t kBinCount = kWindowSize / 4;

  NarrowbandExtractor();

  // Appends the features of the next frame, whose PowerSpectrum is `bins`.
  void extractFrame(std::span<const float> bins, float maskingFloor, NarrowbandFeatures& features);

 private:
  static constexpr std::size_t kHistorySize = 4;

  float computeNoteFlux(std::span<const float> bins, float maskingFloor);

  HarmonyExtractor harmonyExtractor_;
  // Band n covers the bins from bandEdges_[n] up to bandEdges_[n + 1].
  std::vector<std::size_t> bandEdges_;
  // Ring buffers, indexed by frame index modulo kHistorySize.
  std::array<std::array<float, kBinCount>, kHistorySize> magnitudeHistory_{};
  std::array<std::vector<float>, kHistorySize> bandHistory_;
  std::size_t frameIndex_ = 0;
};

}  // namespace tunefelt
