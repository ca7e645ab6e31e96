#include "transients/transient_merger.h"

#include <gtest/gtest.h>

namespace tunefelt::test {
namespace {

std::vector<Transient> mergeOnsetWithDrumAt100Ms(int onsetTimeMs) {
  const Transient drum{.timeMs = 100, .strength = 0.25f, .type = TransientType::drum};
  const Transient onset{.timeMs = onsetTimeMs, .strength = 0.75f, .type = TransientType::onset};
  return mergeTransients({&drum, 1}, {&onset, 1}, 60);
}

TEST(TransientMergerTest, KeepsDistantTransientsInTimeOrder) {
  const auto merged = mergeOnsetWithDrumAt100Ms(40);

  ASSERT_EQ(merged.size(), 2);
  EXPECT_EQ(merged[0].timeMs, 40);
  EXPECT_EQ(merged[1].timeMs, 100);
}

TEST(TransientMergerTest, GivesCoincidingTransientsTheFirstTypeAndTheGreaterStrength) {
  const auto merged = mergeOnsetWithDrumAt100Ms(90);

  ASSERT_EQ(merged.size(), 1);
  EXPECT_EQ(merged[0].type, TransientType::drum);
  EXPECT_EQ(merged[0].strength, 0.75f);
}

TEST(TransientMergerTest, DropsAnAdditionWithinTheMinimumInterval) {
  const auto merged = mergeOnsetWithDrumAt100Ms(159);

  ASSERT_EQ(merged.size(), 1);
  EXPECT_EQ(merged[0].strength, 0.25f);
}

}  // namespace
}  // namespace tunefelt::test
