#include "transients/held_note.h"

#include <gtest/gtest.h>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

Signal createNote(double frequencyHz, double duration) {
  return createTone({.frequencyHz = frequencyHz,
                     .duration = duration,
                     .amplitude = 0.1,
                     .harmonicCount = 8,
                     .vibratoCents = 40,
                     .tremoloDepth = 0.15});
}

TEST(HeldNoteTest, VibratoIsAModulation) {
  EXPECT_TRUE(isMelodyModulation(measureSignal(createNote(523, 1)), 50));
}

TEST(HeldNoteTest, ASnareOverANoteIsNoModulation) {
  EXPECT_FALSE(
      isMelodyModulation(measureSignal(addSounds(createNote(523, 1), createSnare(), {0.5})), 50));
}

TEST(HeldNoteTest, ANoteWithVibratoAndTremoloIsHeld) {
  EXPECT_TRUE(isWithinHeldNote(measureSignal(createNote(523, 1)), 50));
}

TEST(HeldNoteTest, ALegatoStepOfAThirdIsNotHeld) {
  const Signal notes = addSounds(createNote(523, 0.51), createNote(659, 0.5), {0.5});

  EXPECT_FALSE(isWithinHeldNote(measureSignal(notes), 50));
}

TEST(HeldNoteTest, ARepeatedNoteIsNotHeld) {
  const Signal notes = addSounds({}, createNote(523, 0.48), {0, 0.5});

  EXPECT_FALSE(isWithinHeldNote(measureSignal(notes), 50));
}

}  // namespace
}  // namespace tunefelt::test
