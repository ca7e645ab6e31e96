#include "curves/intensity_scale.h"

#include <gtest/gtest.h>

#include <vector>

namespace tunefelt::test {
namespace {

// Ten seconds at an RMS amplitude of 0.1.
std::vector<float> createSteadyPower() { return std::vector(1000, 0.01f); }

TEST(IntensityScaleTest, MapsTheReferenceLevelToFullIntensity) {
  EXPECT_NEAR(IntensityScale(createSteadyPower()).computeIntensity(0.1f, 0.01f), 1, 1e-4);
}

TEST(IntensityScaleTest, MapsAmplitudesBelowTheGateToZero) {
  EXPECT_EQ(IntensityScale(createSteadyPower()).computeIntensity(0.0009f, 0.01f), 0);
}

TEST(IntensityScaleTest, IgnoresOneLoudFrame) {
  std::vector<float> power = createSteadyPower();
  power[500] = 1;

  EXPECT_NEAR(IntensityScale(power).getReferenceLevel(), 0.1, 1e-4);
}

TEST(IntensityScaleTest, IgnoresLongSilence) {
  std::vector<float> power = createSteadyPower();
  power.resize(50'000);

  EXPECT_NEAR(IntensityScale(power).getReferenceLevel(), 0.1, 1e-4);
}

TEST(IntensityScaleTest, CapsTheGainOfABarelyAudibleItem) {
  EXPECT_LT(IntensityScale(std::vector(1000, 4e-8f)).computeIntensity(2e-4f, 0.01f), 0.3);
}

}  // namespace
}  // namespace tunefelt::test
