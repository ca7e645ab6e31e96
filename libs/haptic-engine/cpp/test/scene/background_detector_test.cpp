#include "scene/background_detector.h"

#include <gtest/gtest.h>

#include <algorithm>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

std::vector<bool> detectBackground(const Signal& signal) {
  return detectBackgroundNoise(measureSignal(signal), 0.2f);
}

TEST(BackgroundDetectorTest, MarksAnItemThatIsOnlyNoise) {
  EXPECT_EQ(detectBackground(createNoise(2, 0.2)), std::vector<bool>(200, true));
}

TEST(BackgroundDetectorTest, MarksLongNoiseHoweverLoud) {
  EXPECT_TRUE(detectBackground(addSounds(createSilence(7), createNoise(5, 0.2), {1}))[350]);
}

TEST(BackgroundDetectorTest, MarksShortNoiseThatIsQuiet) {
  EXPECT_TRUE(detectBackground(addSounds(createSilence(3), createNoise(1, 0.01), {1}))[150]);
}

TEST(BackgroundDetectorTest, TakesShortLoudNoiseForASoundEffect) {
  EXPECT_FALSE(detectBackground(addSounds(createSilence(3), createNoise(1, 0.2), {1}))[150]);
}

TEST(BackgroundDetectorTest, PassesASteadyToneInNoise) {
  for (const double frequencyHz : {40, 440}) {
    const Signal signal =
        addSounds(createNoise(2, 0.05), createTone({.frequencyHz = frequencyHz, .duration = 2}));

    EXPECT_EQ(std::ranges::count(detectBackground(signal), true), 0) << frequencyHz << " Hz";
  }
}

}  // namespace
}  // namespace tunefelt::test
