#pragma once

#include <cmath>
#include <numbers>

namespace tunefelt {

// Second-order IIR filter in transposed direct form II. `cutoff` is a fraction of the sample rate.
class Biquad {
 public:
  static Biquad createLowPass(double cutoff, double quality) {
    const double cosine = std::cos(2 * std::numbers::pi * cutoff);
    return {(1 - cosine) / 2, 1 - cosine, cutoff, quality};
  }

  static Biquad createHighPass(double cutoff, double quality) {
    const double cosine = std::cos(2 * std::numbers::pi * cutoff);
    return {(1 + cosine) / 2, -(1 + cosine), cutoff, quality};
  }

  double filterSample(double sample) {
    // The offset keeps the state from decaying to subnormal numbers, which are slow.
    const double input = sample + 1e-20;
    const double output = b0_ * input + firstState_;
    firstState_ = b1_ * input - a1_ * output + secondState_;
    secondState_ = b0_ * input - a2_ * output;
    return output;
  }

 private:
  // Both filter types have b2 equal to b0.
  Biquad(double b0, double b1, double cutoff, double quality) {
    const double angle = 2 * std::numbers::pi * cutoff;
    const double a0 = 1 + std::sin(angle) / (2 * quality);
    b0_ = b0 / a0;
    b1_ = b1 / a0;
    a1_ = -2 * std::cos(angle) / a0;
    a2_ = (2 - a0) / a0;
  }

  double b0_;
  double b1_;
  double a1_;
  double a2_;
  double firstState_ = 0;
  double secondState_ = 0;
};

}  // namespace tunefelt
