#pragma once

#include <cstddef>
#include <span>
#include <vector>

#include "dsp/real_fft.h"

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

}  // namespace tunefelt
