#include "dsp/moving_statistics.h"

#include <gtest/gtest.h>

namespace tunefelt::test {
namespace {

using Values = std::vector<float>;
using Indices = std::vector<std::size_t>;

TEST(MovingStatisticsTest, ShrinksTheWindowOfTheMeanAtBothEnds) {
  EXPECT_EQ(computeMovingMean(Values{6, 0, 3, 9}, 1), (Values{3, 3, 4, 6}));
}

TEST(MovingStatisticsTest, ComputesTheMovingMaximum) {
  EXPECT_EQ(computeMovingMaximum(Values{5, 1, 0, 2, 7, 3, 1, 0}, 1),
            (Values{5, 5, 2, 7, 7, 7, 3, 1}));
}

TEST(MovingStatisticsTest, ComputesTheMinimumOfAWindowLongerThanTheValues) {
  EXPECT_EQ(computeMovingMinimum(Values{5, 1, 3}, 10), (Values{1, 1, 1}));
}

TEST(MovingStatisticsTest, FindsOnlyTheGreaterOfTwoNearbyPeaks) {
  EXPECT_EQ(findPeaks(Values{0, 2, 0, 3, 0, 0, 1}, 2), (Indices{3, 6}));
}

TEST(MovingStatisticsTest, FindsOnePeakInAPlateau) {
  EXPECT_EQ(findPeaks(Values{0, 2, 2, 0}, 1), (Indices{1}));
}

TEST(MovingStatisticsTest, RepeatsTheEndsForOffsetsOutOfRange) {
  EXPECT_EQ(getMeanAround(Values{1, 4}, 0, {-1, 2}), 2.5);
}

}  // namespace
}  // namespace tunefelt::test
