#include "rhythm/beat_tracker.h"

#include <gtest/gtest.h>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

// The beats of `signal` from the first to the last of expectedTimes match those times.
testing::AssertionResult hasBeatsAt(const Signal& signal,
                                    const std::vector<double>& expectedTimes) {
  std::vector<double> times = getFrameTimes(trackBeats(measureSignal(signal)).beatFrames);
  std::erase_if(times, [&](double time) {
    return time < expectedTimes.front() - 0.1 || time > expectedTimes.back() + 0.1;
  });
  return areTimesNear(times, expectedTimes, 0.03);
}

TEST(BeatTrackerTest, PutsBeatsOnKicksRatherThanOnHiHatsBetweenThem) {
  const std::vector<double> kickTimes = createRegularTimes(0.35, 0.5, 12);
  const Signal hiHats = addSounds({}, createHiHat(), createRegularTimes(0.1, 0.5, 12));

  EXPECT_TRUE(hasBeatsAt(addSounds(hiHats, createKick(), kickTimes), kickTimes));
}

TEST(BeatTrackerTest, PutsBeatsOnTheLongNotesOfASwungRhythm) {
  const std::vector<double> beatTimes = createRegularTimes(0.4, 0.54, 12);
  const Signal louderUpbeats =
      addSounds({}, scaleSignal(createSnare(), 1.2), createRegularTimes(0.22, 0.54, 12));

  EXPECT_TRUE(hasBeatsAt(addSounds(louderUpbeats, createSnare(), beatTimes), beatTimes));
}

TEST(BeatTrackerTest, PutsBeatsOnChordChangesRatherThanOnLouderOffbeats) {
  std::vector<Signal> eighthNotes{createSilence(0.3)};
  for (const double rootHz : {262, 349, 294, 392, 330, 262}) {
    for (const double amplitude : {0.15, 0.2, 0.15, 0.2}) {
      eighthNotes.push_back(addSounds(createTone({rootHz, 0.2, amplitude, 2}),
                                      createTone({1.5 * rootHz, 0.2, amplitude, 2})));
      eighthNotes.push_back(createSilence(0.05));
    }
  }
  const Signal recording = addSounds(concatenateSignals(eighthNotes), createNoise(6.3, 0.002));

  EXPECT_TRUE(hasBeatsAt(recording, createRegularTimes(0.3, 0.5, 12)));
}

TEST(BeatTrackerTest, FollowsAnAccelerando) {
  std::vector<double> times{0.3};
  for (int index = 0; index < 30; ++index) {
    times.push_back(times.back() + 0.6 - 0.004 * index);
  }

  EXPECT_TRUE(hasBeatsAt(addSounds({}, createSnare(), times), times));
}

}  // namespace
}  // namespace tunefelt::test
