#pragma once

#include <cstddef>
#include <span>
#include <vector>

#include "dsp/real_fft.h"
#include "dsp/simd.h"

namespace tunefelt {

// Hann-windowed power spectrum, scaled so that all bins sum to the mean square of the samples.
class PowerSpectrum {
 public:
  PowerSpectrum(std::size_t windowSize, std::size_t binCount);

  // Returns the first binCount bins of windowSize samples. They are valid until the next call.
  std::span<const float> computeBins(std::span<const float> samples);

 private:
  RealFft fft_;
  std::vector<float> window_;
  std::vector<float> bins_;
};

// The power below which a band is inaudible beside the recent peak power. Adding it before a
// logarithm makes spectral flux independent of gain, and blind to changes in faint bands.
class MaskingFloor {
 public:
  // Takes the power of the next frame and returns that frame's floor.
  float updateFloor(float framePower);

 private:
  float floor_ = 0;
};

// The increase in log2 power from `reference` to `power`, or 0 for a decrease.
inline Float4 computeLogRise(Float4 power, Float4 reference, float maskingFloor) {
  return approximateLog2((getLaneMaxima(power, reference) + maskingFloor) /
                         (reference + maskingFloor));
}

}  // namespace tunefelt
