#include "features/power_spectrum.h"

#include <cmath>
#include <numbers>

#include "dsp/simd.h"

namespace tunefelt {

PowerSpectrum::PowerSpectrum(std::size_t windowSize, std::size_t binCount)
    : fft_(windowSize), window_(windowSize), bins_(binCount) {
  const auto size = static_cast<double>(windowSize);
  // A Hann window has a mean square of 3/8, and the bins are one of two halves of the spectrum.
  const double scale = std::sqrt(2 * 8.0 / 3) / size;
  for (std::size_t index = 0; index < windowSize; ++index) {
    const double sine = std::sin(std::numbers::pi * static_cast<double>(index) / size);
    window_[index] = static_cast<float>(scale * sine * sine);
  }
}

std::span<const float> PowerSpectrum::computeBins(std::span<const float> samples) {
  const std::span<const float> window = window_;
  const std::span<float> windowed = fft_.getSamples();
  for (std::size_t index = 0; index < window.size(); index += kLaneCount) {
    storeFloat4(&windowed[index], loadFloat4(&samples[index]) * loadFloat4(&window[index]));
  }
  fft_.transformForward();
  fft_.computePowerSpectrum(bins_);
  return bins_;
}

}  // namespace tunefelt
