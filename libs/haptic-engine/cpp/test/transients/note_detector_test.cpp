#include "transients/note_detector.h"

#include <gtest/gtest.h>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

std::vector<double> detectOnsetTimes(const Signal& signal) {
  return getFrameTimes(detectNoteOnsets(measureSignal(signal)));
}

TEST(NoteDetectorTest, DetectsRepeatedNotesOfOnePitch) {
  const Signal note = createTone({.duration = 0.25, .harmonicCount = 6});

  EXPECT_TRUE(
      areTimesNear(detectOnsetTimes(addSounds({}, note, {0.2, 0.5, 0.8})), {0.2, 0.5, 0.8}, 0.02));
}

TEST(NoteDetectorTest, DetectsANoteThatJoinsALouderOne) {
  const Signal heldNote = createTone({.frequencyHz = 220, .duration = 2, .harmonicCount = 6});
  const Signal newNote = createTone({.frequencyHz = 370, .amplitude = 0.1, .harmonicCount = 6});

  EXPECT_TRUE(areTimesNear(detectOnsetTimes(addSounds(heldNote, newNote, {0.6})), {0, 0.6}, 0.02));
}

TEST(NoteDetectorTest, IgnoresABreathBeforeANote) {
  const Signal signal =
      addSounds(addSounds({}, createNoise(0.3, 0.005), {0.2}), createTone({}), {0.7});

  EXPECT_TRUE(areTimesNear(detectOnsetTimes(signal), {0.7}, 0.02));
}

}  // namespace
}  // namespace tunefelt::test
