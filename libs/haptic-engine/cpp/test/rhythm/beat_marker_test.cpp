#include "rhythm/beat_marker.h"

#include <gtest/gtest.h>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

// A grid of nine beats, 500 ms apart, over a dense sound with a clear pulse.
struct Passage {
  std::vector<int> drumTimesMs = {0, 500, 1020, 2000, 2500};
  SoundClass soundClass = SoundClass::music;
  float power = 0.04f;
  float contrast = 0.5f;
  float kickShare = 0.3f;
  float pulseClarity = 0.3f;
};

HapticAnalysis markPassage(const Passage& passage) {
  constexpr std::size_t kFrameCount = 450;
  FrameFeatures features;
  features.wideband.power.assign(kFrameCount, passage.power);
  features.wideband.kickPower.assign(kFrameCount, passage.kickShare * passage.power);
  features.narrowband.contrast.assign(kFrameCount, passage.contrast);
  const Rhythm rhythm{.beatFrames = {0, 50, 100, 150, 200, 250, 300, 350, 400},
                      .pulseClarity = FrameSeries(kFrameCount, passage.pulseClarity)};
  HapticAnalysis analysis;
  for (const int timeMs : passage.drumTimesMs) {
    analysis.transients.push_back({.timeMs = timeMs, .strength = 1, .type = TransientType::drum});
  }
  analysis.transients = markBeats(analysis.transients, rhythm, {features, {}, {}},
                                  std::vector(kFrameCount, passage.soundClass),
                                  IntensityScale(features.wideband.power));
  return analysis;
}

std::vector<double> getBeatTimes(const Passage& passage) {
  return getTransientTimes(markPassage(passage), TransientType::beat);
}

TEST(BeatMarkerTest, MarksBeatsAtTheirAttacksUpToTheLastPlayedOne) {
  EXPECT_TRUE(areTimesNear(getBeatTimes({}), {0, 0.5, 1.02, 1.5, 2, 2.5}, 0));
}

TEST(BeatMarkerTest, MakesABeatWithoutAnAttackWeak) {
  EXPECT_NEAR(getStrengthAt(markPassage({}), 1.5), 0.35, 0.01);
}

TEST(BeatMarkerTest, AddsNoBeatInSilence) {
  EXPECT_EQ(getStrengthAt(markPassage({.power = kMinPower}), 1.5), 0);
}

TEST(BeatMarkerTest, AddsNoBeatWithoutAClearPulse) {
  EXPECT_EQ(getStrengthAt(markPassage({.pulseClarity = 0.05f}), 1.5), 0);
}

TEST(BeatMarkerTest, AddsNoBeatWithinANoteOfASoloLine) {
  EXPECT_EQ(getStrengthAt(markPassage({.contrast = 0.9f}), 1.5), 0);
}

TEST(BeatMarkerTest, AddsNoBeatWithinANoteOfASoloBass) {
  EXPECT_EQ(getStrengthAt(markPassage({.kickShare = 0.95f}), 1.5), 0);
}

TEST(BeatMarkerTest, MarksNoBeatInSpeech) {
  EXPECT_TRUE(getBeatTimes({.soundClass = SoundClass::speech}).empty());
}

TEST(BeatMarkerTest, MarksNoBeatOnIsolatedSounds) {
  EXPECT_TRUE(getBeatTimes({.drumTimesMs = {500, 3500}}).empty());
}

}  // namespace
}  // namespace tunefelt::test
