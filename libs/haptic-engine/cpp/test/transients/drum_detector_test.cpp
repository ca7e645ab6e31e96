#include "transients/drum_detector.h"

#include <gtest/gtest.h>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

std::vector<double> detectHitTimes(const Signal& signal) {
  return getFrameTimes(detectDrumHits(measureSignal(signal)));
}

TEST(DrumDetectorTest, DetectsEachDrumUnderAHeldNote) {
  const Signal note =
      createTone({.frequencyHz = 220, .duration = 2, .amplitude = 0.2, .harmonicCount = 8});
  for (const Signal& drum : {createKick(), createSnare(), createHiHat()}) {
    EXPECT_TRUE(
        areTimesNear(detectHitTimes(addSounds(note, drum, {0, 0.6, 1.3})), {0, 0.6, 1.3}, 0.02));
  }
}

TEST(DrumDetectorTest, SeparatesTheHitsOfAFastFill) {
  const std::vector<double> times = createRegularTimes(0.2, 0.07, 8);

  EXPECT_TRUE(areTimesNear(detectHitTimes(addSounds({}, createSnare(), times)), times, 0.02));
}

TEST(DrumDetectorTest, IgnoresTheAbruptEndOfANote) {
  Signal note = createTone({.duration = 2});
  note.resize(kSampleRateHz + 9);

  EXPECT_TRUE(
      areTimesNear(detectHitTimes(addSounds(note, createSnare(), {0, 1.5})), {0, 1.5}, 0.02));
}

TEST(DrumDetectorTest, CountsOnlyTheLoudestHitsAsImpacts) {
  const Signal signal = addSounds(addSounds({}, createHiHat(), {0.2}), createSnare(), {0.6});

  EXPECT_TRUE(areTimesNear(getFrameTimes(detectImpacts(measureSignal(signal))), {0.6}, 0.02));
}

}  // namespace
}  // namespace tunefelt::test
