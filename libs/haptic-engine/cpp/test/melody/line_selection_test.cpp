#include "melody/line_selection.h"

#include <gtest/gtest.h>

#include "test/melody/melody_fixtures.h"

namespace tunefelt::test {
namespace {

constexpr int kFrameCount = 200;
constexpr int kMiddleIndex = kFrameCount / 2;

// `createCandidates` returns the candidates of the frame with the given index.
LinePoint selectMiddlePoint(auto createCandidates) {
  std::vector<CandidateFrame> frames;
  for (int index = 0; index < kFrameCount; ++index) {
    frames.push_back(createCandidateFrame(createCandidates(index)));
  }
  return selectLine(frames, measureContours(frames))[kMiddleIndex];
}

float applyVibrato(float pitchHz, int index) {
  return pitchHz * (1 + 0.03f * std::sin(0.35f * (index - kMiddleIndex)));
}

TEST(LineSelection, PrefersTheMoreSalientContour) {
  const LinePoint point = selectMiddlePoint(
      [](int) { return std::vector{createCandidate(300, 1.2f), createCandidate(440, 1)}; });
  EXPECT_NEAR(getPitchHz(point.candidate), 300, 0.1);
}

TEST(LineSelection, PrefersVibratoToAMoreSalientFixedPitch) {
  const LinePoint point = selectMiddlePoint([](int index) {
    return std::vector{createCandidate(300, 1.5f), createCandidate(applyVibrato(440, index), 1)};
  });
  EXPECT_NEAR(getPitchHz(point.candidate), 440, 0.1);
}

TEST(LineSelection, PrefersAHigherLineToAMoreSalientBass) {
  const LinePoint point = selectMiddlePoint(
      [](int) { return std::vector{createCandidate(100, 3), createCandidate(440, 1)}; });
  EXPECT_NEAR(getPitchHz(point.candidate), 440, 0.1);
}

TEST(LineSelection, DoesNotTreatALowVoiceAsBass) {
  const LinePoint point = selectMiddlePoint([](int index) {
    return std::vector{createCandidate(applyVibrato(100, index), 1), createCandidate(440, 1)};
  });
  EXPECT_NEAR(getPitchHz(point.candidate), 100, 0.1);
}

TEST(LineSelection, PrefersANoteOfAChordToItsRoot) {
  PitchCandidate root = createCandidate(110, 2);
  root.fundamentalShare = 0;
  const LinePoint point =
      selectMiddlePoint([&](int) { return std::vector{root, createCandidate(440, 1)}; });
  EXPECT_NEAR(getPitchHz(point.candidate), 440, 0.1);
}

TEST(LineSelection, DoesNotJumpToAnOutlierOfOneFrame) {
  const LinePoint point = selectMiddlePoint([](int index) {
    return index == kMiddleIndex ? std::vector{createCandidate(700, 3), createCandidate(440, 1)}
                                 : std::vector{createCandidate(440, 1)};
  });
  EXPECT_NEAR(getPitchHz(point.candidate), 440, 0.1);
}

TEST(LineSelection, MeasuresTheDistanceFromTheRegisterInOctaves) {
  const LinePoint point = selectMiddlePoint(
      [](int index) { return std::vector{createCandidate(index == kMiddleIndex ? 880 : 440)}; });
  EXPECT_NEAR(point.registerDistance, 1, 0.05);
}

TEST(LineSelection, GivesAFrameWithoutCandidatesNoScore) {
  const LinePoint point = selectMiddlePoint([](int index) {
    return index == kMiddleIndex ? std::vector<PitchCandidate>{}
                                 : std::vector{createCandidate(440)};
  });
  EXPECT_EQ(point.score, 0);
}

}  // namespace
}  // namespace tunefelt::test
