#include "dsp/segmentation.h"

#include <gtest/gtest.h>

namespace tunefelt::test {
namespace {

TEST(SegmentationTest, SwitchesWhereTheEvidenceChangesSign) {
  EXPECT_EQ(segmentByEvidence({-2, -2, 2, 2}, 3), (std::vector{false, false, true, true}));
}

TEST(SegmentationTest, IgnoresEvidenceWorthLessThanTwoSwitches) {
  EXPECT_EQ(segmentByEvidence({9, -5, 9}, 3), (std::vector{true, true, true}));
}

}  // namespace
}  // namespace tunefelt::test
