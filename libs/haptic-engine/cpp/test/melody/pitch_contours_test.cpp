#include "melody/pitch_contours.h"

#include <gtest/gtest.h>

#include "test/melody/melody_fixtures.h"

namespace tunefelt::test {
namespace {

constexpr int kFrameCount = 200;
constexpr int kMiddleIndex = kFrameCount / 2;

// `createCandidates` returns the candidates of the frame with the given index.
std::vector<ContourFrame> measureGeneratedContours(auto createCandidates) {
  std::vector<CandidateFrame> frames;
  for (int index = 0; index < kFrameCount; ++index) {
    frames.push_back(createCandidateFrame({createCandidates(index)}));
  }
  return measureContours(frames);
}

TEST(PitchContours, LinksAFixedPitchIntoALongContour) {
  const auto contours = measureGeneratedContours([](int) { return createCandidate(440); });
  EXPECT_GT(contours[kMiddleIndex][0].frameCount, 25);
}

TEST(PitchContours, DoesNotLinkAcrossAPitchJump) {
  const auto contours = measureGeneratedContours(
      [](int index) { return createCandidate(index == kMiddleIndex ? 494 : 440); });
  EXPECT_FLOAT_EQ(contours[kMiddleIndex][0].frameCount, 1);
}

TEST(PitchContours, DoesNotLinkAcrossASalienceJump) {
  const auto contours = measureGeneratedContours(
      [](int index) { return createCandidate(440, index < kMiddleIndex ? 5 : 1); });
  EXPECT_FLOAT_EQ(contours[kMiddleIndex][0].meanSalience, 1);
}

TEST(PitchContours, AveragesTheSalienceOfAContourWhoseRankChanges) {
  const auto contours = measureGeneratedContours([](int index) {
    return index % 2 == 0 ? std::vector{createCandidate(440, 3), createCandidate(300, 2.2f)}
                          : std::vector{createCandidate(300, 2.2f), createCandidate(440, 2)};
  });
  EXPECT_NEAR(contours[kMiddleIndex][0].meanSalience, 2.5, 0.01);
}

TEST(PitchContours, GivesVibratoAHighFluctuation) {
  const auto contours = measureGeneratedContours(
      [](int index) { return createCandidate(440 + 12 * std::sin(0.35f * index)); });
  EXPECT_GT(contours[kMiddleIndex][0].fluctuation, 0.5);
}

TEST(PitchContours, GivesJitterNoFluctuation) {
  const auto contours = measureGeneratedContours(
      [](int index) { return createCandidate(index % 4 < 2 ? 436 : 444); });
  EXPECT_NEAR(contours[kMiddleIndex][0].fluctuation, 0, 0.001);
}

TEST(PitchContours, AcceptsNoFrames) { EXPECT_TRUE(measureContours({}).empty()); }

}  // namespace
}  // namespace tunefelt::test
