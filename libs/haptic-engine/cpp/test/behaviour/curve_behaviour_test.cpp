#include <gtest/gtest.h>

#include <algorithm>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

void expectNoVibration(const HapticAnalysis& analysis) {
  EXPECT_EQ(getMaximum(getMainIntensities(analysis)), 0);
  EXPECT_EQ(getMaximum(analysis.bassCurve), 0);
  EXPECT_EQ(getTransientTimes(analysis), std::vector<double>{});
}

// Three seconds of kicks, bass and melody.
Signal createSong() {
  const Signal bass = createTone({.frequencyHz = 55, .duration = 3, .amplitude = 0.15});
  const Signal melody =
      createTone({.duration = 3, .amplitude = 0.15, .harmonicCount = 6, .vibratoCents = 30});
  return addSounds(addSounds(bass, melody), scaleSignal(createKick(), 0.5),
                   createRegularTimes(0, 0.5, 6));
}

TEST(CurveBehaviourTest, SharpnessFollowsThePitchAndHoldsThroughANote) {
  for (const double pitchHz : {80, 130, 260, 540, 1000}) {
    for (const int harmonicCount : {1, 6}) {
      SCOPED_TRACE(testing::Message() << pitchHz << " Hz, " << harmonicCount << " harmonics");
      const HapticAnalysis analysis =
          analyseSignal(createTone({.frequencyHz = pitchHz, .harmonicCount = harmonicCount}));

      for (const MainCurvePoint& point : std::span(analysis.mainCurve).subspan(5, 90)) {
        ASSERT_GT(point.intensity, 0.8);
        ASSERT_NEAR(point.sharpness, getExpectedSharpness(pitchHz), 0.005);
      }
    }
  }
}

TEST(CurveBehaviourTest, SilenceGivesNoVibration) {
  expectNoVibration(analyseSignal(createSilence(2)));
}

TEST(CurveBehaviourTest, SteadyNoiseGivesNoVibration) {
  for (const NoiseColor color : {NoiseColor::white, NoiseColor::brown}) {
    for (const double amplitude : {0.001, 0.1}) {
      expectNoVibration(analyseSignal(createNoise(6, amplitude, color)));
    }
  }
}

TEST(CurveBehaviourTest, NoiseInAPauseGivesNoRumble) {
  const HapticAnalysis analysis =
      analyseSignal(addSounds(createNoise(8, 0.02, NoiseColor::brown), createSong(), {0, 5}));

  EXPECT_EQ(getMeanBetween(analysis.bassCurve, 3.3, 4.7), 0);
}

TEST(CurveBehaviourTest, AQuietVerseIsPerceptibleAndAChorusIsStronger) {
  const std::vector<float> intensities = getMainIntensities(
      analyseSignal(concatenateSignals({scaleSignal(createSong(), 0.18), createSong()})));
  const float verse = getMeanBetween(intensities, 0.5, 2.5);

  EXPECT_GT(verse, 0.25);
  EXPECT_GT(getMeanBetween(intensities, 3.5, 5.5), 2 * verse);
}

TEST(CurveBehaviourTest, ASongFeelsTheSameAtMinus30Decibels) {
  const HapticAnalysis loud = analyseSignal(createSong());
  const HapticAnalysis quiet = analyseSignal(scaleSignal(createSong(), 0.0316));

  EXPECT_NEAR(getMeanBetween(getMainIntensities(quiet), 0, 3),
              getMeanBetween(getMainIntensities(loud), 0, 3), 0.01);
  EXPECT_NEAR(getMeanBetween(quiet.bassCurve, 0, 3), getMeanBetween(loud.bassCurve, 0, 3), 0.01);
  EXPECT_NEAR(getStrengthAt(quiet, 1), getStrengthAt(loud, 1), 0.01);
}

TEST(CurveBehaviourTest, A30HzToneGivesASmoothRumbleAndNoMainCurve) {
  const HapticAnalysis analysis = analyseSignal(createTone({.frequencyHz = 30, .duration = 2}));
  const auto rumble = std::ranges::minmax(std::span(analysis.bassCurve).subspan(20, 160));

  EXPECT_GT(rumble.min, 0.9);
  EXPECT_LT(rumble.max - rumble.min, 0.03);
  EXPECT_EQ(getMaximum(getMainIntensities(analysis)), 0);
}

TEST(CurveBehaviourTest, AHighToneGivesNoRumble) {
  EXPECT_EQ(getMaximum(analyseSignal(createTone({})).bassCurve), 0);
}

TEST(CurveBehaviourTest, ALouderBassLineDoesNotCaptureTheMainCurve) {
  const Signal bass =
      createTone({.frequencyHz = 98, .duration = 2, .amplitude = 0.4, .harmonicCount = 3});
  const Signal melody =
      createTone({.frequencyHz = 523, .duration = 2, .amplitude = 0.15, .harmonicCount = 5});

  EXPECT_NEAR(analyseSignal(addSounds(bass, melody)).mainCurve[100].sharpness,
              getExpectedSharpness(523), 0.005);
}

TEST(CurveBehaviourTest, SpeechOverMusicFollowsTheSpeech) {
  const Speech speech = createSpeech(3, 150);
  const HapticAnalysis analysis =
      analyseSignal(addSounds(speech.signal, scaleSignal(createSong(), 0.2)));

  for (const double time : speech.vowelTimes) {
    const MainCurvePoint& point =
        analysis.mainCurve[static_cast<std::size_t>((time + 0.05) * kFrameRateHz)];
    EXPECT_GT(point.intensity, 0.5) << time << " s";
    EXPECT_NEAR(point.sharpness, getExpectedSharpness(155), 0.03) << time << " s";
  }
}

TEST(CurveBehaviourTest, ALowVoiceGivesFarLessRumbleThanMainCurve) {
  const HapticAnalysis analysis = analyseSignal(createSpeech(4, 95).signal);

  EXPECT_LT(getMeanBetween(analysis.bassCurve, 0, 4),
            0.4 * getMeanBetween(getMainIntensities(analysis), 0, 4));
}

TEST(CurveBehaviourTest, LoudBassUnderSpeechKeepsItsRumble) {
  const Signal bass = createTone({.frequencyHz = 45, .duration = 0.6, .amplitude = 0.5});

  EXPECT_GT(analyseSignal(addSounds(createSpeech(5, 120).signal, bass, {2})).bassCurve[230], 0.8);
}

}  // namespace
}  // namespace tunefelt::test
