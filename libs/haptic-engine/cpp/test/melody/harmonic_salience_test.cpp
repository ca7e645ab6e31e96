#include "melody/harmonic_salience.h"

#include <gtest/gtest.h>

#include "test/melody/melody_fixtures.h"

namespace tunefelt::test {
namespace {

PitchCandidate findFirstCandidate(const std::vector<SpectralPeak>& peaks) {
  return findSalientPitches(peaks).candidates[0];
}

TEST(HarmonicSalience, FindsTheFundamentalOfAHarmonicSeries) {
  EXPECT_NEAR(getPitchHz(findFirstCandidate(createHarmonicPeaks(221.5f, 8))), 221.5, 0.1);
}

TEST(HarmonicSalience, PrefersAPureToneToItsSubharmonics) {
  EXPECT_NEAR(getPitchHz(findFirstCandidate({createPeak(880)})), 880, 0.1);
}

TEST(HarmonicSalience, FindsAMissingFundamental) {
  const std::vector peaks = {createPeak(400), createPeak(600), createPeak(800), createPeak(1000)};
  EXPECT_NEAR(getPitchHz(findFirstCandidate(peaks)), 200, 0.1);
}

TEST(HarmonicSalience, HasNoCandidateWithoutPeaks) {
  EXPECT_EQ(findSalientPitches({}).candidateCount, 0u);
}

TEST(HarmonicSalience, HasNoCandidateForAToneBelowThePitchRange) {
  EXPECT_EQ(findSalientPitches(std::vector{createPeak(60)}).candidateCount, 0u);
}

TEST(HarmonicSalience, MeasuresTheRmsOfACandidatesOwnPartials) {
  const std::vector peaks = {createPeak(256, 4), createPeak(370, 2), createPeak(512, 3)};
  EXPECT_NEAR(findFirstCandidate(peaks).amplitude, 5 / std::sqrt(2), 0.01);
}

TEST(HarmonicSalience, MeasuresACandidatesShareOfTheSpectrum) {
  const auto peaks = mergePeaks(createHarmonicPeaks(256, 3), {createPeak(370)});
  EXPECT_NEAR(findFirstCandidate(peaks).spectrumShare, 0.75, 0.01);
}

TEST(HarmonicSalience, GivesTheOctaveOfAPitchNoExclusiveShare) {
  const PitchCandidate octave = findSalientPitches(createHarmonicPeaks(100, 12)).candidates[1];
  ASSERT_NEAR(getPitchHz(octave), 200, 0.1);
  EXPECT_NEAR(octave.exclusiveShare, 0, 0.01);
}

}  // namespace
}  // namespace tunefelt::test
