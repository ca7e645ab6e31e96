#pragma once

#include <array>
#include <cstddef>
#include <span>

#include "analysis_rates.h"
#include "features/frame_features.h"

namespace tunefelt {

// Locates attacks in the waveform, more precisely than a spectrum's window can.
class AttackExtractor {
 public:
  static constexpr std::size_t kWindowSize = 2 * kSamplesPerFrame;

  // Appends the features of the next frame, whose window is `samples`.
  void extractFrame(std::span<const float> samples, AttackFeatures& features);

 private:
  // Longer than the pitch period of a low voice, whose pulses are not attacks.
  static constexpr std::size_t kBeforeMs = 15;
  static constexpr std::size_t kAfterMs = 5;

  // The energy of each millisecond, up to the end of the last window.
  std::array<float, kBeforeMs + kFrameDurationMs + kAfterMs> energies_{};
};

}  // namespace tunefelt
