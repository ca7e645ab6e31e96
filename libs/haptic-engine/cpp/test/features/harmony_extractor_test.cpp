#include "features/harmony_extractor.h"

#include <gtest/gtest.h>

#include <algorithm>

#include "features/narrowband_extractor.h"

namespace tunefelt::test {
namespace {

std::vector<float> createSpectrum(const std::vector<std::size_t>& peakBins, float magnitude = 1) {
  std::vector<float> magnitudes(NarrowbandExtractor::kBinCount);
  for (const std::size_t bin : peakBins) {
    magnitudes[bin] = magnitude;
  }
  return magnitudes;
}

// 500 frames, in which secondSpectrum replaces firstSpectrum at frame 250.
FrameSeries extractChange(const std::vector<float>& firstSpectrum,
                          const std::vector<float>& secondSpectrum) {
  HarmonyExtractor extractor;
  FrameSeries change;
  for (int frame = 0; frame < 500; ++frame) {
    extractor.extractFrame(frame < 250 ? firstSpectrum : secondSpectrum, change);
  }
  return change;
}

TEST(HarmonyExtractorTest, PeaksWhereTheChordChanges) {
  const FrameSeries change =
      extractChange(createSpectrum({17, 21, 25}), createSpectrum({17, 22, 28}));

  EXPECT_NEAR(std::ranges::max_element(change) - change.begin(), 250, 3);
}

TEST(HarmonyExtractorTest, IgnoresAChangeOfLevel) {
  const FrameSeries change =
      extractChange(createSpectrum({17, 21, 25}), createSpectrum({17, 21, 25}, 0.1f));

  EXPECT_LT(std::ranges::max(change), 0.001);
}

TEST(HarmonyExtractorTest, GivesZeroForSilence) {
  EXPECT_EQ(extractChange(createSpectrum({}), createSpectrum({})), FrameSeries(500));
}

}  // namespace
}  // namespace tunefelt::test
