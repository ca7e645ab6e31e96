#include <gtest/gtest.h>

#include <algorithm>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

TEST(TapBehaviourTest, AHeldNoteGivesOneTapWithOrWithoutVibrato) {
  for (const double pitchHz : {110, 440}) {
    for (const int harmonicCount : {1, 16}) {
      for (const double vibratoCents : {0, 50, 100}) {
        const Signal note = createTone({.frequencyHz = pitchHz,
                                        .duration = 2,
                                        .harmonicCount = harmonicCount,
                                        .vibratoCents = vibratoCents});
        const HapticAnalysis analysis = analyseSignal(addSounds(createSilence(3), note, {0.5}));

        EXPECT_TRUE(areTimesNear(getTransientTimes(analysis), {0.5}, 0.03))
            << pitchHz << " Hz, " << harmonicCount << " harmonics, " << vibratoCents << " cents";
      }
    }
  }
}

TEST(TapBehaviourTest, ABrightNoteWithVibratoAndTremoloGivesOneTap) {
  const Signal note = createTone({.frequencyHz = 523,
                                  .duration = 2,
                                  .harmonicCount = 14,
                                  .vibratoCents = 70,
                                  .tremoloDepth = 0.15});

  EXPECT_TRUE(areTimesNear(
      getTransientTimes(analyseSignal(addSounds(createSilence(3), note, {0.5}))), {0.5}, 0.03));
}

TEST(TapBehaviourTest, ALowToneThatFillsTheItemGivesOneTap) {
  for (const double frequencyHz : {30, 45, 60}) {
    Signal tone = createTone({.frequencyHz = frequencyHz, .duration = 3});
    tone.resize(tone.size() * 9 / 10);

    EXPECT_TRUE(areTimesNear(getTransientTimes(analyseSignal(tone)), {0}, 0.03))
        << frequencyHz << " Hz";
  }
}

TEST(TapBehaviourTest, ASawtoothBassGivesOneTap) {
  const Signal note = createTone({.frequencyHz = 55, .harmonicCount = 140});

  EXPECT_TRUE(areTimesNear(getTransientTimes(analyseSignal(note)), {0}, 0.03));
}

TEST(TapBehaviourTest, NoiseUnderAHeldToneAddsNoTaps) {
  const Signal signal =
      addSounds(createNoise(3, 0.04), createTone({.frequencyHz = 60, .duration = 3}));

  EXPECT_TRUE(areTimesNear(getTransientTimes(analyseSignal(signal)), {0}, 0.03));
}

TEST(TapBehaviourTest, EachNoteOfAScaleGivesOneTap) {
  std::vector<Signal> notes{createSilence(0.3)};
  for (const double pitchHz : {262, 294, 330, 349, 392, 440}) {
    notes.push_back(createTone({.frequencyHz = pitchHz, .duration = 0.3, .harmonicCount = 5}));
  }

  EXPECT_TRUE(areTimesNear(getTransientTimes(analyseSignal(concatenateSignals(notes))),
                           createRegularTimes(0.3, 0.3, 6), 0.03));
}

TEST(TapBehaviourTest, TapsAreWithinFourMillisecondsOfTheirHits) {
  const std::vector<double> times = createRegularTimes(0.3, 0.373, 10);
  for (const Signal& drum : {createKick(), createSnare(), createClick()}) {
    EXPECT_TRUE(
        areTimesNear(getTransientTimes(analyseSignal(addSounds(createSilence(4.2), drum, times))),
                     times, 0.004));
  }
}

TEST(TapBehaviourTest, AKickOrASnareIsClearlyStrongerThanAHiHat) {
  Signal drums = addSounds({}, createKick(), createRegularTimes(0.25, 1, 3));
  drums = addSounds(drums, createSnare(), createRegularTimes(0.75, 1, 3));
  const HapticAnalysis analysis =
      analyseSignal(addSounds(drums, createHiHat(), createRegularTimes(0.5, 0.5, 5)));
  const float hiHatStrength = getStrengthAt(analysis, 2);

  EXPECT_GT(hiHatStrength, 0.1);
  EXPECT_GT(getStrengthAt(analysis, 1.25), 2 * hiHatStrength);
  EXPECT_GT(getStrengthAt(analysis, 1.75), 2 * hiHatStrength);
}

TEST(TapBehaviourTest, EveryClickOfAMetronomeIsABeatAndAPauseHasNone) {
  std::vector<double> times = createRegularTimes(0.5, 0.5, 20);
  times.erase(times.begin() + 8, times.begin() + 12);
  const HapticAnalysis analysis = analyseSignal(addSounds(createSilence(12), createClick(), times));

  EXPECT_TRUE(areTimesNear(getTransientTimes(analysis, TransientType::beat), times, 0.005));
}

TEST(TapBehaviourTest, TenClicksASecondOverABassToneAllGiveTaps) {
  const std::vector<double> times = createRegularTimes(0, 0.1, 50);
  const Signal signal =
      addSounds(createTone({.frequencyHz = 60, .duration = 5}), createClick(), times);

  EXPECT_TRUE(areTimesNear(getTransientTimes(analyseSignal(signal)), times, 0.005));
}

TEST(TapBehaviourTest, TapsOfAnAcceleratingRollStayThirtyMillisecondsApart) {
  std::vector<double> hitTimes{0.2};
  for (int intervalMs = 80; intervalMs > 10; --intervalMs) {
    hitTimes.push_back(hitTimes.back() + intervalMs / 1000.0);
  }
  const std::vector<Transient> taps =
      analyseSignal(addSounds({}, createClick(), hitTimes)).transients;

  ASSERT_GT(taps.size(), 25);
  for (std::size_t index = 1; index < taps.size(); ++index) {
    EXPECT_GE(taps[index].timeMs - taps[index - 1].timeMs, 30);
  }
}

TEST(TapBehaviourTest, SpeechGivesOneSyllableTapPerVowelAndNoBeats) {
  for (const double pitchHz : {95, 210}) {
    const Speech speech = createSpeech(5, pitchHz);
    const HapticAnalysis analysis = analyseSignal(speech.signal);

    EXPECT_TRUE(areTimesNear(getTransientTimes(analysis, TransientType::syllable),
                             speech.vowelTimes, 0.04));
    EXPECT_EQ(analysis.transients.size(), speech.vowelTimes.size());
  }
}

TEST(TapBehaviourTest, AnImpactBetweenSentencesGivesATap) {
  const Signal sentence = createSpeech(3, 120).signal;
  const Signal signal =
      addSounds(concatenateSignals({sentence, sentence}), scaleSignal(createHiHat(), 6), {3.05});

  EXPECT_GT(getStrengthAt(analyseSignal(signal), 3.05), 0.8);
}

}  // namespace
}  // namespace tunefelt::test
