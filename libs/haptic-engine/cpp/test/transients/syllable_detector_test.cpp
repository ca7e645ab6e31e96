#include "transients/syllable_detector.h"

#include <gtest/gtest.h>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

TEST(SyllableDetectorTest, DetectsTheStartOfEachVowel) {
  const Speech speech = createSpeech(3, 180);

  EXPECT_TRUE(areTimesNear(getFrameTimes(detectSpokenSyllables(measureSignal(speech.signal))),
                           speech.vowelTimes, 0.03));
}

TEST(SyllableDetectorTest, IgnoresAFricative) {
  const Signal fricative = addSounds(createSilence(1), createNoise(0.15, 0.1), {0.4});

  EXPECT_TRUE(detectSpokenSyllables(measureSignal(fricative)).empty());
}

TEST(SyllableDetectorTest, CountsASwellAsASyllableOnlyInSpeech) {
  const Signal vowel = createTone({.frequencyHz = 200, .harmonicCount = 10});
  const Signal swell =
      createTone({.frequencyHz = 200, .duration = 0.5, .amplitude = 0.09, .harmonicCount = 10});
  const Measurements measurements =
      measureSignal(addSounds(addSounds({}, vowel, {0.2}), swell, {0.7}));

  EXPECT_EQ(detectSpokenSyllables(measurements).size(), 2);
  EXPECT_EQ(detectSungSyllables(measurements).size(), 1);
}

}  // namespace
}  // namespace tunefelt::test
