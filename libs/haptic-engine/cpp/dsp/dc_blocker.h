#pragma once

#include <cmath>
#include <optional>
#include <span>

namespace tunefelt {

// First-order high-pass filter. It starts settled on the first sample, so a DC offset causes no
// step.
class DcBlocker {
 public:
  void filterInPlace(std::span<float> samples) {
    if (samples.empty()) {
      return;
    }
    float previousInput = previousInput_.value_or(samples.front());
    float output = std::abs(output_) < kMinOutput ? 0 : output_;
    for (float& sample : samples) {
      output = (sample - previousInput) + kPole * output;
      previousInput = sample;
      sample = output;
    }
    previousInput_ = previousInput;
    output_ = output;
  }

 private:
  // A cutoff of 5 Hz at 16 kHz.
  static constexpr float kPole = 0.998f;
  // Ends the decay in silence before it reaches subnormal numbers, which are slow.
  static constexpr float kMinOutput = 1e-9f;

  std::optional<float> previousInput_;
  float output_ = 0;
};

}  // namespace tunefelt
