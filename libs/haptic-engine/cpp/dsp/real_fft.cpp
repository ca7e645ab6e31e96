#include "dsp/real_fft.h"

#include <pffft.h>

#include <algorithm>

#include "dsp/simd.h"

namespace tunefelt {
namespace {

float* allocateAlignedFloats(std::size_t count) {
  auto* buffer = static_cast<float*>(pffft_aligned_malloc(count * sizeof(float)));
  std::fill_n(buffer, count, 0.0f);
  return buffer;
}

}  // namespace

void RealFft::Deleter::operator()(PFFFT_Setup* setup) const { pffft_destroy_setup(setup); }

void RealFft::Deleter::operator()(float* buffer) const { pffft_aligned_free(buffer); }

RealFft::RealFft(std::size_t size)
    : size_(size),
      setup_(pffft_new_setup(static_cast<int>(size), PFFFT_REAL)),
      samples_(allocateAlignedFloats(size)),
      spectrum_(allocateAlignedFloats(size)),
      scratch_(allocateAlignedFloats(size)) {}

void RealFft::transformForward() {
  pffft_transform_ordered(setup_.get(), samples_.get(), spectrum_.get(), scratch_.get(),
                          PFFFT_FORWARD);
}

void RealFft::transformBackward() {
  pffft_transform_ordered(setup_.get(), spectrum_.get(), samples_.get(), scratch_.get(),
                          PFFFT_BACKWARD);
}

void RealFft::computePowerSpectrum(std::span<float> power) const {
  const float* spectrum = spectrum_.get();
  for (std::size_t bin = 0; bin < power.size(); bin += kLaneCount) {
    const Float4 first = loadFloat4(spectrum + 2 * bin);
    const Float4 second = loadFloat4(spectrum + 2 * bin + kLaneCount);
    const Float4 real = __builtin_shufflevector(first, second, 0, 2, 4, 6);
    const Float4 imaginary = __builtin_shufflevector(first, second, 1, 3, 5, 7);
    storeFloat4(&power[bin], real * real + imaginary * imaginary);
  }
  power[0] = spectrum[0] * spectrum[0];
}

}  // namespace tunefelt
