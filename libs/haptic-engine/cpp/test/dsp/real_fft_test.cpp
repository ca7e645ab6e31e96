#include "dsp/real_fft.h"

#include <gtest/gtest.h>

#include <cmath>
#include <numbers>
#include <vector>

namespace tunefelt {
namespace {

TEST(RealFftTest, PutsTheEnergyOfASineInItsBin) {
  RealFft fft(64);
  for (std::size_t index = 0; index < 64; ++index) {
    fft.getSamples()[index] = std::sin(2 * std::numbers::pi_v<float> * 5 * index / 64);
  }
  std::vector<float> power(32);

  fft.transformForward();
  fft.computePowerSpectrum(power);

  for (std::size_t bin = 0; bin < power.size(); ++bin) {
    EXPECT_NEAR(power[bin], bin == 5 ? 32 * 32 : 0, 0.01) << "bin " << bin;
  }
}

}  // namespace
}  // namespace tunefelt
