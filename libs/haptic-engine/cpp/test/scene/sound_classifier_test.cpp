#include "scene/sound_classifier.h"

#include <gtest/gtest.h>

#include <cmath>
#include <numbers>

#include "rhythm/beat_tracker.h"
#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

std::vector<SoundClass> classifySignal(const Signal& signal) {
  const Measurements measurements = measureSignal(signal);
  return classifyFrames(measurements, trackBeats(measurements).pulseClarity, 0.2f);
}

std::vector<SoundClass> classifyWithClarity(const Signal& signal, float pulseClarity) {
  const Measurements measurements = measureSignal(signal);
  return classifyFrames(measurements, FrameSeries(measurements.getFrameCount(), pulseClarity),
                        0.2f);
}

Signal createSpeechOverKicks() {
  return addSounds(createSpeech(4, 95).signal, createKick(), createRegularTimes(0, 1.3, 4));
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

TEST(SoundClassifierTest, TakesSpeechWithKicksAndAClearPulseForMusic) {
  EXPECT_EQ(classifyWithClarity(createSpeechOverKicks(), 0.3f)[200], SoundClass::music);
}

TEST(SoundClassifierTest, RecognisesSpeechWithKicksButNoPulse) {
  EXPECT_EQ(classifyWithClarity(createSpeechOverKicks(), 0.1f)[200], SoundClass::speech);
}

TEST(SoundClassifierTest, RecognisesSpeechWithAClearPulseButNoKicks) {
  EXPECT_EQ(classifyWithClarity(createSpeech(4, 95).signal, 0.3f)[200], SoundClass::speech);
}

TEST(SoundClassifierTest, TakesFastSweepsForMusic) {
  // From 200 Hz upwards, at 4 octaves per second.
  const Signal sweep = createSignal(0.3, [](double time) {
    return 0.3 * std::sin(2 * std::numbers::pi * 200 * (std::exp2(4 * time) - 1) /
                          (4 * std::numbers::ln2));
  });

  EXPECT_EQ(classifySignal(repeatSound(sweep))[200], SoundClass::music);
}

TEST(SoundClassifierTest, TakesABassNoteWithVibratoForMusic) {
  const Signal note = createTone({.frequencyHz = 75, .duration = 3, .vibratoCents = 60});

  EXPECT_EQ(classifySignal(note)[150], SoundClass::music);
}

TEST(SoundClassifierTest, FollowsAChangeFromSpeechToMusic) {
  const auto classes =
      classifySignal(concatenateSignals({createSpeech(4, 120).signal, repeatSound(createSnare())}));

  EXPECT_EQ(classes[340], SoundClass::speech);
  EXPECT_EQ(classes[460], SoundClass::music);
}

}  // namespace
}  // namespace tunefelt::test
