#include "melody/bass_cancellation.h"

#include <gtest/gtest.h>

#include "test/melody/melody_fixtures.h"

namespace tunefelt::test {
namespace {

TEST(BassCancellation, RevealsAWeakToneAboveABass) {
  const auto peaks = mergePeaks(createHarmonicPeaks(100, 16), {createPeak(450)});
  EXPECT_NEAR(getPitchHz(findPitchCandidates(peaks).candidates[1]), 450, 2);
}

TEST(BassCancellation, RevealsAToneOnAHarmonicOfTheBass) {
  std::vector<SpectralPeak> peaks = createHarmonicPeaks(110, 10);
  peaks[3].strength = 3;
  EXPECT_NEAR(getPitchHz(findPitchCandidates(peaks).candidates[1]), 440, 2);
}

TEST(BassCancellation, KeepsTheBassAsTheFirstCandidate) {
  const auto peaks = mergePeaks(createHarmonicPeaks(100, 16), {createPeak(450)});
  EXPECT_NEAR(getPitchHz(findPitchCandidates(peaks).candidates[0]), 100, 0.5);
}

TEST(BassCancellation, CancelsEveryHarmonicOfALoneBass) {
  EXPECT_NEAR(findPitchCandidates(createHarmonicPeaks(66, 60)).totalStrength, 6, 0.1);
}

TEST(BassCancellation, CancelsABassWithOddHarmonicsOnly) {
  const std::vector peaks = {createPeak(110), createPeak(330), createPeak(550), createPeak(770)};
  EXPECT_NEAR(findPitchCandidates(peaks).totalStrength, 0.4, 0.01);
}

TEST(BassCancellation, ReportsASubBassAtItsFundamentalRatherThanAnOvertone) {
  EXPECT_NEAR(getPitchHz(findPitchCandidates(createHarmonicPeaks(55, 12)).candidates[0]), 55, 0.5);
}

TEST(BassCancellation, DoesNotCancelAPitchAboveTheBassRange) {
  EXPECT_FLOAT_EQ(findPitchCandidates(createHarmonicPeaks(220, 10)).totalStrength, 10);
}

TEST(BassCancellation, DoesNotCancelALowPitchWithAWeakFundamental) {
  std::vector<SpectralPeak> peaks = createHarmonicPeaks(110, 10);
  peaks[0].amplitude = 0.1f;
  EXPECT_FLOAT_EQ(findPitchCandidates(peaks).totalStrength, 10);
}

}  // namespace
}  // namespace tunefelt::test
