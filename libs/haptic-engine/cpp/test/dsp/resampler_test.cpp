#include "dsp/resampler.h"

#include <gtest/gtest.h>

#include <cmath>
#include <numbers>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

Signal createSine(double frequencyHz, int sampleRateHz) {
  return createSignal(
      0.2, [=](double time) { return std::sin(2 * std::numbers::pi * frequencyHz * time); },
      sampleRateHz);
}

Signal resampleTo16Khz(const Signal& input, int inputRateHz) {
  Resampler resampler({.inputRateHz = inputRateHz, .outputRateHz = 16000, .kernelPeriodCount = 8});
  Signal output;
  resampler.appendSamples(input, output);
  resampler.finishStream(std::lround(input.size() * 16000.0 / inputRateHz), output);
  return output;
}

TEST(ResamplerTest, KeepsTheAmplitudeAndPhaseOfASine) {
  const Signal expected = createSine(1000, 16000);
  for (const int rateHz : {8000, 11025, 16000, 44100, 44101, 192000}) {
    const Signal output = resampleTo16Khz(createSine(1000, rateHz), rateHz);

    ASSERT_EQ(output.size(), expected.size());
    for (std::size_t index = 10; index < output.size() - 10; ++index) {
      ASSERT_NEAR(output[index], expected[index], 0.01) << rateHz << " Hz, sample " << index;
    }
  }
}

TEST(ResamplerTest, RejectsASineThatWouldAliasIntoTheMelodyRange) {
  const Signal output = resampleTo16Khz(createSine(13000, 44100), 44100);

  EXPECT_LT(getMaximum(std::span(output).subspan(10, 3000)), 0.01);
}

TEST(ResamplerTest, KeepsAConstantUpToBothEnds) {
  const Signal output = resampleTo16Khz(Signal(441, 0.5f), 44100);

  EXPECT_NEAR(output.front(), 0.5, 1e-5);
  EXPECT_NEAR(output.back(), 0.5, 1e-5);
}

}  // namespace
}  // namespace tunefelt::test
