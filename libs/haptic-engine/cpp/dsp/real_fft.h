#pragma once

#include <cstddef>
#include <memory>
#include <span>

struct PFFFT_Setup;

namespace tunefelt {

// Unscaled FFT of real samples. It owns its buffers because PFFFT needs them aligned.
//
// A spectrum holds `size` floats: the real and imaginary parts of bins 0 to size / 2 - 1,
// interleaved, except that index 1 holds the real Nyquist bin.
class RealFft {
 public:
  // `size` is a multiple of 32 with no prime factor above 5.
  explicit RealFft(std::size_t size);

  std::span<float> getSamples() { return {samples_.get(), size_}; }
  std::span<float> getSpectrum() { return {spectrum_.get(), size_}; }

  // Transforms getSamples(), which stays unchanged, into getSpectrum().
  void transformForward();

  // Transforms getSpectrum() into getSamples(). A round trip multiplies the samples by `size`.
  void transformBackward();

  // Writes the squared magnitudes of the first power.size() bins of getSpectrum(). That count is a
  // multiple of 4, at most size / 2.
  void computePowerSpectrum(std::span<float> power) const;

 private:
  struct Deleter {
    void operator()(PFFFT_Setup* setup) const;
    void operator()(float* buffer) const;
  };

  std::size_t size_;
  std::unique_ptr<PFFFT_Setup, Deleter> setup_;
  std::unique_ptr<float, Deleter> samples_;
  std::unique_ptr<float, Deleter> spectrum_;
  std::unique_ptr<float, Deleter> scratch_;
};

}  // namespace tunefelt
