#include "curves/loudness_overview.h"

#include <gtest/gtest.h>

#include <algorithm>
#include <vector>

namespace tunefelt::test {
namespace {

LoudnessOverview buildOverviewWithLoudEnding(float quietPower) {
  std::vector<float> power(2000, quietPower);
  power.resize(2560, 1);
  return buildLoudnessOverview(power);
}

TEST(LoudnessOverviewTest, ScalesTheLoudestSpanTo255) {
  EXPECT_EQ(buildOverviewWithLoudEnding(0.2f).back(), 255);
}

TEST(LoudnessOverviewTest, ExpandsSmallDifferences) {
  EXPECT_LT(buildOverviewWithLoudEnding(0.7f).front(), 160);
}

TEST(LoudnessOverviewTest, KeepsQuietSpansVisible) {
  EXPECT_GT(buildOverviewWithLoudEnding(0.003f).front(), 40);
}

TEST(LoudnessOverviewTest, FillsEveryPointFromFewerFrames) {
  EXPECT_EQ(std::ranges::min(buildLoudnessOverview(std::vector(3, 0.1f))), 255);
}

TEST(LoudnessOverviewTest, IsZeroForSilence) {
  EXPECT_EQ(buildLoudnessOverview(std::vector(300, 0.0f)), LoudnessOverview{});
}

}  // namespace
}  // namespace tunefelt::test
