#include "melody/voicing.h"

#include <gtest/gtest.h>

#include <algorithm>

namespace tunefelt::test {
namespace {

// A point of a long, tonal contour of fixed pitch.
LinePoint createPoint(float spectrumShare, float totalStrength = 1) {
  const float salience = spectrumShare * totalStrength;
  return {.candidate = {.logPitch = 9,
                        .salience = salience,
                        .amplitude = salience,
                        .tonality = 0.9f,
                        .spectrumShare = spectrumShare,
                        .exclusiveShare = 1},
          .contour = {.frameCount = 25, .meanSalience = salience},
          .score = salience,
          .totalStrength = totalStrength};
}

// A weak point, a fifth below those of createPoint.
LinePoint createAccompanimentPoint() {
  LinePoint point = createPoint(0.4f, 0.5f);
  point.candidate.logPitch -= 7.0f / 12;
  return point;
}

// Returns the voiced share of `frameCount` frames of `point`, between 10 s of `context` each side.
double getVoicedShare(const LinePoint& point, int frameCount, const LinePoint& context) {
  constexpr int kContextFrameCount = 1000;
  std::vector<LinePoint> line(2 * kContextFrameCount, context);
  line.insert(line.begin() + kContextFrameCount, frameCount, point);
  const std::vector<bool> isVoiced = detectVoicing(line);
  const auto first = isVoiced.begin() + kContextFrameCount;
  return static_cast<double>(std::count(first, first + frameCount, true)) / frameCount;
}

TEST(Voicing, VoicesALineThatPlaysAlone) { EXPECT_EQ(getVoicedShare(createPoint(1), 100, {}), 1); }

TEST(Voicing, DoesNotVoiceAFrameWithoutCandidates) {
  EXPECT_EQ(getVoicedShare({}, 1, createPoint(1)), 0);
}

TEST(Voicing, DoesNotVoiceTheAccompanimentInAPauseOfTheMelody) {
  EXPECT_EQ(getVoicedShare(createAccompanimentPoint(), 100, createPoint(0.7f)), 0);
}

TEST(Voicing, BridgesOneWeakFrame) {
  EXPECT_EQ(getVoicedShare(createAccompanimentPoint(), 1, createPoint(0.7f)), 1);
}

TEST(Voicing, VoicesTheDecayOfANote) {
  EXPECT_EQ(getVoicedShare(createPoint(0.3f), 100, createPoint(0.7f)), 1);
}

TEST(Voicing, DoesNotVoiceANoteThatHasFaded) {
  EXPECT_EQ(getVoicedShare(createPoint(0.15f), 100, createPoint(0.7f)), 0);
}

TEST(Voicing, VoicesASoftWordOfALowVoiceThatHasAllThePower) {
  LinePoint point = createPoint(0.15f);
  point.candidate.logPitch = 6.5f;
  point.contour.fluctuation = 0.4f;
  point.totalPower = 1;
  ASSERT_EQ(getVoicedShare(point, 40, createPoint(0.7f)), 0);
  point.totalPower = point.candidate.amplitude * point.candidate.amplitude;
  EXPECT_EQ(getVoicedShare(point, 40, createPoint(0.7f)), 1);
}

TEST(Voicing, VoicesAFluctuatingLineInADenseMix) {
  LinePoint point = createPoint(0.15f);
  ASSERT_EQ(getVoicedShare(point, 100, point), 0);
  point.contour.fluctuation = 0.4f;
  EXPECT_EQ(getVoicedShare(point, 100, point), 1);
}

TEST(Voicing, DoesNotVoiceAPassageOfShortContours) {
  LinePoint point = createPoint(0.7f);
  point.contour.frameCount = 6;
  EXPECT_EQ(getVoicedShare(point, 100, point), 0);
}

TEST(Voicing, VoicesAQuietPassageBetweenLoudOnes) {
  EXPECT_GT(getVoicedShare(createPoint(0.8f, 0.1f), 1000, createPoint(0.8f)), 0.9);
}

}  // namespace
}  // namespace tunefelt::test
