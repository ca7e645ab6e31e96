#include "melody/local_means.h"

#include <gtest/gtest.h>

#include <cmath>

namespace tunefelt::test {
namespace {

TEST(LocalMeans, KeepsAConstantUpToBothEnds) {
  const std::vector<WeightedValue> frames(50, {.value = 3, .weight = 0.5});
  for (const float mean : computeLocalMeans(frames, 10)) {
    EXPECT_FLOAT_EQ(mean, 3);
  }
}

TEST(LocalMeans, IgnoresFramesWithoutWeight) {
  const std::vector<WeightedValue> frames = {{2, 1}, {100, 0}, {4, 1}};
  EXPECT_FLOAT_EQ(computeLocalMeans(frames, 10)[1], 3);
}

TEST(LocalMeans, DecaysOverTheTimeConstantInBothDirections) {
  std::vector<WeightedValue> frames(2001, {.value = 0, .weight = 1});
  frames[1000].value = 1;
  const std::vector<float> means = computeLocalMeans(frames, 100);
  EXPECT_NEAR(means[900] / means[1000], std::exp(-1), 0.01);
  EXPECT_NEAR(means[1100] / means[1000], std::exp(-1), 0.01);
}

TEST(LocalMeans, IsZeroWithoutAnyWeight) {
  const std::vector<WeightedValue> frames(2, {.value = 5, .weight = 0});
  EXPECT_EQ(computeLocalMeans(frames, 10), (std::vector<float>{0, 0}));
}

}  // namespace
}  // namespace tunefelt::test
