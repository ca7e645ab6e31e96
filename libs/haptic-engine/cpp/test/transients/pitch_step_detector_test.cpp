#include "transients/pitch_step_detector.h"

#include <gtest/gtest.h>

#include <cmath>
#include <numbers>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

// Two seconds of a line with constant power, whose pitch in cents is a function of time.
std::vector<double> detectStepTimes(const std::function<double(double)>& computeCents) {
  std::vector<MelodyFrame> melody;
  for (const float cents : createSignal(2, computeCents, kFrameRateHz)) {
    melody.push_back({.pitchHz = 220 * std::exp2(cents / 1200), .amplitude = 1});
  }
  FrameFeatures features;
  features.wideband.power.assign(melody.size(), 1);
  return getFrameTimes(detectPitchSteps({features, melody, {}}));
}

double computeVibratoCents(double time) { return 60 * std::sin(2 * std::numbers::pi * 5.5 * time); }

TEST(PitchStepDetectorTest, DetectsASemitoneStep) {
  EXPECT_TRUE(
      areTimesNear(detectStepTimes([](double time) { return time < 1 ? 0 : 100; }), {1}, 0.02));
}

TEST(PitchStepDetectorTest, DetectsAStepUnderVibrato) {
  const auto computeCents = [](double time) {
    return computeVibratoCents(time) + (time < 1 ? 0 : 200);
  };

  EXPECT_TRUE(areTimesNear(detectStepTimes(computeCents), {1}, 0.05));
}

TEST(PitchStepDetectorTest, IgnoresVibrato) {
  EXPECT_TRUE(detectStepTimes(computeVibratoCents).empty());
}

TEST(PitchStepDetectorTest, IgnoresASteadyGlide) {
  EXPECT_TRUE(detectStepTimes([](double time) { return 1200 * time; }).empty());
}

TEST(PitchStepDetectorTest, IgnoresAnOctaveError) {
  EXPECT_TRUE(detectStepTimes([](double time) { return time < 1 ? 0 : 1200; }).empty());
}

}  // namespace
}  // namespace tunefelt::test
