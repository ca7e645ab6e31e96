#include "rhythm/tempo_estimator.h"

#include <gtest/gtest.h>

#include <random>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

FrameSeries createAccents(std::size_t frameCount, std::size_t interval) {
  FrameSeries accents(frameCount);
  for (std::size_t frame = 0; frame < frameCount; frame += interval) {
    accents[frame] = 1;
  }
  return accents;
}

TEST(TempoEstimatorTest, FindsThePeriodOfAMetronome) {
  for (const std::size_t period : {34, 50, 75, 100}) {
    EXPECT_NEAR(estimateTempo(createAccents(1500, period)).beatPeriod[700], period, 1);
  }
}

TEST(TempoEstimatorTest, GroupsEvenEighthNotesIntoBeats) {
  EXPECT_NEAR(estimateTempo(createAccents(1500, 28)).beatPeriod[700], 56, 1);
}

TEST(TempoEstimatorTest, FollowsASuddenChange) {
  const TempoCurve tempo =
      estimateTempo(concatenateSignals({createAccents(1500, 60), createAccents(1500, 43)}));

  EXPECT_NEAR(tempo.beatPeriod[1200], 60, 1);
  EXPECT_NEAR(tempo.beatPeriod[1800], 43, 1);
}

TEST(TempoEstimatorTest, GivesAMetronomeHighClarity) {
  EXPECT_GT(estimateTempo(createAccents(1500, 50)).pulseClarity[700], 0.6);
}

TEST(TempoEstimatorTest, GivesRandomAccentsLowClarity) {
  FrameSeries accents(3000);
  std::mt19937 engine(1);
  for (float& accent : accents) {
    accent = engine() % 25 == 0 ? 1 : 0;
  }

  EXPECT_LT(getMeanBetween(estimateTempo(accents).pulseClarity, 0, 30), 0.12);
}

}  // namespace
}  // namespace tunefelt::test
