#include "scene/sound_classifier.h"

#include <gtest/gtest.h>

#include "rhythm/beat_tracker.h"
#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

std::vector<SoundClass> classifySignal(const Signal& signal) {
  const Measurements measurements = measureSignal(signal);
  return classifyFrames(measurements, trackBeats(measurements).pulseClarity, 0.2f);
}

Signal repeatSound(const Signal& sound) {
  return addSounds(createSilence(4), sound, {0.2, 0.6, 1.3, 1.65, 2.5, 2.95, 3.5});
}

TEST(SoundClassifierTest, RecognisesSpeechAtAnyPitch) {
  for (const double pitchHz : {95, 210}) {
    EXPECT_EQ(classifySignal(createSpeech(3, pitchHz).signal)[150], SoundClass::speech)
        << pitchHz << " Hz";
  }
}

TEST(SoundClassifierTest, TakesStaccatoNotesForMusic) {
  const Signal note = createTone({.frequencyHz = 110, .duration = 0.2, .harmonicCount = 16});

  EXPECT_EQ(classifySignal(repeatSound(note))[200], SoundClass::music);
}

TEST(SoundClassifierTest, TakesIrregularClicksForMusic) {
  EXPECT_EQ(classifySignal(repeatSound(createClick()))[200], SoundClass::music);
}

TEST(SoundClassifierTest, FollowsAChangeFromSpeechToMusic) {
  const auto classes =
      classifySignal(concatenateSignals({createSpeech(4, 120).signal, repeatSound(createSnare())}));

  EXPECT_EQ(classes[340], SoundClass::speech);
  EXPECT_EQ(classes[460], SoundClass::music);
}

}  // namespace
}  // namespace tunefelt::test
