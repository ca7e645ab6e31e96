#include "melody/melody_tracker.h"

#include <gtest/gtest.h>

#include <algorithm>
#include <cmath>
#include <numbers>

#include "analysis_rates.h"
#include "features/feature_extractor.h"
#include "test/support/signals.h"

namespace tunefelt::test {
namespace {

using Frames = std::vector<MelodyFrame>;

Frames trackMelody(const Signal& signal, std::size_t chunkSize = 4096) {
  MelodyTracker tracker;
  FeatureExtractor extractor(
      [&](std::span<const float> powers) { tracker.appendSpectrum(powers); });
  for (std::size_t offset = 0; offset < signal.size(); offset += chunkSize) {
    extractor.appendSamples(
        std::span(signal).subspan(offset, std::min(chunkSize, signal.size() - offset)));
  }
  extractor.finishExtraction();
  return tracker.finishTracking();
}

Frames sliceFrames(const Frames& frames, double startTime, double endTime) {
  return {frames.begin() + std::lround(startTime * kFrameRateHz),
          frames.begin() + std::lround(endTime * kFrameRateHz)};
}

// Returns the share of the frames within `toleranceCents` of `pitchHz`.
double getShareAtPitch(const Frames& frames, double pitchHz, double toleranceCents = 50) {
  const auto count = std::ranges::count_if(frames, [&](const MelodyFrame& frame) {
    return std::abs(1200 * std::log2(frame.pitchHz / pitchHz)) < toleranceCents;
  });
  return static_cast<double>(count) / frames.size();
}

// Returns the share of the voiced frames of `expected` that `frames` matches within 3%.
double getMatchingShare(const Frames& frames, const Frames& expected) {
  double voicedCount = 0;
  double matchCount = 0;
  for (std::size_t index = 0; index < expected.size(); ++index) {
    const float expectedHz = expected[index].pitchHz;
    voicedCount += expectedHz > 0;
    matchCount += std::abs(frames[index].pitchHz - expectedHz) < 0.03f * expectedHz;
  }
  return matchCount / voicedCount;
}

std::ptrdiff_t countVoicedFrames(const Frames& frames) {
  return std::ssize(frames) - std::ranges::count(frames, MelodyFrame{});
}

// A bass note and a triad.
Signal createAccompaniment(double duration, double amplitude) {
  Signal signal;
  for (const double frequencyHz : {65.4, 261.6, 329.6, 392.0}) {
    signal = addSounds(signal, createTone({frequencyHz, duration, amplitude, 5}));
  }
  return signal;
}

TEST(MelodyTracker, ReturnsOneFramePerStartedTenMilliseconds) {
  EXPECT_EQ(trackMelody({}).size(), 0u);
  EXPECT_EQ(trackMelody(Signal(1)).size(), 1u);
  EXPECT_EQ(trackMelody(Signal(1600)).size(), 10u);
  EXPECT_EQ(trackMelody(Signal(1601)).size(), 11u);
}

TEST(MelodyTracker, HoldsThePitchOfPureAndHarmonicTones) {
  for (const int harmonicCount : {1, 7}) {
    for (const double frequencyHz : {80.0, 110.0, 147.0, 233.0, 440.0, 698.0, 1000.0}) {
      const Frames frames =
          trackMelody(createTone({.frequencyHz = frequencyHz, .harmonicCount = harmonicCount}));
      EXPECT_EQ(getShareAtPitch(sliceFrames(frames, 0.05, 0.95), frequencyHz, 3), 1)
          << frequencyHz << " Hz, " << harmonicCount << " harmonics";
    }
  }
}

TEST(MelodyTracker, HoldsThePitchOfALowSawtooth) {
  const Frames frames = trackMelody(createTone({.frequencyHz = 80, .harmonicCount = 60}));
  EXPECT_EQ(getShareAtPitch(sliceFrames(frames, 0.05, 0.95), 80, 3), 1);
}

TEST(MelodyTracker, VoicesAWhistle) {
  for (const double frequencyHz : {1319.0, 2200.0, 3500.0}) {
    EXPECT_GT(getShareAtPitch(trackMelody(createTone({.frequencyHz = frequencyHz})), frequencyHz),
              0.95)
        << frequencyHz << " Hz";
  }
}

TEST(MelodyTracker, FollowsASweepWithoutDelay) {
  // From 100 to 1000 Hz in 3 s.
  const Frames frames = trackMelody(createSignal(3, [](double time) {
    return 0.3 * std::sin(2 * std::numbers::pi * (100 * time + 150 * time * time));
  }));
  for (int index = 5; index < 295; ++index) {
    EXPECT_NEAR(frames[index].pitchHz, 100 + 3 * index, 1);
  }
}

TEST(MelodyTracker, StartsAndEndsWithinTwoFramesOfANote) {
  const Frames frames =
      trackMelody(addSounds(createSilence(2), createTone({.duration = 0.2}), {1}));
  EXPECT_EQ(countVoicedFrames(sliceFrames(frames, 0, 0.98)), 0);
  EXPECT_EQ(countVoicedFrames(sliceFrames(frames, 1.02, 1.18)), 16);
  EXPECT_EQ(countVoicedFrames(sliceFrames(frames, 1.22, 2)), 0);
}

TEST(MelodyTracker, ReportsTheRmsOfTheLineWithoutTheBass) {
  const Signal bass = createTone({.frequencyHz = 70, .amplitude = 0.5});
  const Frames frames = trackMelody(addSounds(bass, createTone({.amplitude = 0.2})));
  EXPECT_NEAR(frames[50].amplitude, 0.2 / std::numbers::sqrt2, 0.005);
}

TEST(MelodyTracker, DoesNotVoiceSilence) {
  EXPECT_EQ(countVoicedFrames(trackMelody(createSilence(2))), 0);
}

TEST(MelodyTracker, DoesNotVoiceSteadyNoise) {
  EXPECT_EQ(countVoicedFrames(trackMelody(createNoise(10, 0.1, NoiseColor::white))), 0);
  EXPECT_EQ(countVoicedFrames(trackMelody(createNoise(10, 0.1, NoiseColor::brown))), 0);
}

TEST(MelodyTracker, DoesNotVoiceA30HzTone) {
  EXPECT_EQ(countVoicedFrames(trackMelody(createTone({.frequencyHz = 30, .duration = 3}))), 0);
}

TEST(MelodyTracker, DoesNotVoiceTheOvertonesOfASubBass) {
  const Frames frames = trackMelody(createTone({.frequencyHz = 49, .harmonicCount = 4}));
  EXPECT_EQ(countVoicedFrames(sliceFrames(frames, 0.05, 0.95)), 0);
}

TEST(MelodyTracker, FollowsAMelodyOverALouderBassLine) {
  Signal signal =
      createTone({.frequencyHz = 523, .duration = 2, .amplitude = 0.15, .harmonicCount = 4});
  double startTime = 0;
  for (const double frequencyHz : {82.4, 110.0, 98.0, 55.0}) {
    signal = addSounds(
        signal,
        createTone(
            {.frequencyHz = frequencyHz, .duration = 0.5, .amplitude = 0.45, .harmonicCount = 8}),
        {startTime});
    startTime += 0.5;
  }
  EXPECT_GT(getShareAtPitch(trackMelody(signal), 523), 0.97);
}

TEST(MelodyTracker, FollowsAPureToneOverALouderSawtoothBass) {
  const Signal bassLine = concatenateSignals(
      {createTone({.frequencyHz = 92.5, .amplitude = 0.3, .harmonicCount = 40}),
       createTone({.frequencyHz = 58.3, .amplitude = 0.3, .harmonicCount = 40})});
  const Signal melody = createTone({.frequencyHz = 440, .duration = 2, .amplitude = 0.2});
  EXPECT_GT(getShareAtPitch(trackMelody(addSounds(bassLine, melody)), 440), 0.9);
}

TEST(MelodyTracker, VoicesANoteOfAHeldChord) {
  Signal chord;
  for (const double frequencyHz : {261.6, 329.6, 392.0}) {
    chord = addSounds(chord,
                      createTone({.frequencyHz = frequencyHz, .duration = 2, .harmonicCount = 4}));
  }
  EXPECT_GT(getShareAtPitch(trackMelody(chord), 329.6, 450), 0.95);
}

TEST(MelodyTracker, TracksALowMaleVoice) {
  const Speech speech = createSpeech(6, 90);
  const Frames frames = trackMelody(speech.signal);
  Frames vowelFrames;
  for (const double vowelTime : speech.vowelTimes) {
    vowelFrames.push_back(frames.at(std::lround((vowelTime + 0.05) * kFrameRateHz)));
  }
  EXPECT_GT(getShareAtPitch(vowelFrames, 90, 600), 0.95);
}

TEST(MelodyTracker, FollowsSpeechOverMusic) {
  for (const double meanPitchHz : {110.0, 210.0}) {
    const Signal speech = createSpeech(6, meanPitchHz).signal;
    const Frames frames = trackMelody(addSounds(speech, createAccompaniment(6, 0.02)));
    EXPECT_GT(getMatchingShare(frames, trackMelody(speech)), 0.8) << meanPitchHz << " Hz";
  }
}

TEST(MelodyTracker, VoicesAVerse20DbBelowTheChorus) {
  const Signal voice =
      createTone({.frequencyHz = 440, .duration = 5, .harmonicCount = 6, .vibratoCents = 30});
  const Signal chorus = addSounds(voice, createAccompaniment(5, 0.1));
  const Frames frames = trackMelody(concatenateSignals({chorus, scaleSignal(chorus, 0.1), chorus}));
  EXPECT_GT(getShareAtPitch(sliceFrames(frames, 5, 10), 440), 0.9);
}

TEST(MelodyTracker, DoesNotDependOnTheChunkSize) {
  const Signal signal = createSpeech(2, 150).signal;
  const Frames expected = trackMelody(signal, signal.size());
  ASSERT_GT(countVoicedFrames(expected), 50);
  for (const std::size_t chunkSize : {1, 159, 1024}) {
    EXPECT_EQ(trackMelody(signal, chunkSize), expected) << "chunkSize " << chunkSize;
  }
}

TEST(MelodyTracker, DoesNotDependOnTheGain) {
  const Signal signal = addSounds(createSpeech(4, 150).signal, createAccompaniment(4, 0.02));
  const Frames expected = trackMelody(signal);
  const Frames frames = trackMelody(scaleSignal(signal, 0.01));
  for (std::size_t index = 0; index < expected.size(); ++index) {
    EXPECT_NEAR(frames[index].pitchHz, expected[index].pitchHz, 0.1) << "frame " << index;
  }
}

TEST(MelodyTracker, GivesTheSameResultAcrossABlockBoundary) {
  const Signal speech = concatenateSignals({createSilence(0.1), createSpeech(2, 150).signal});
  const std::size_t startFrame =
      MelodyTracker::kBlockFrameCount + MelodyTracker::kContextFrameCount - 100;
  const Signal context(MelodyTracker::kContextFrameCount * kSamplesPerFrame);
  const Frames frames =
      trackMelody(concatenateSignals({Signal(startFrame * kSamplesPerFrame), speech, context}));
  EXPECT_EQ(Frames(frames.begin() + startFrame, frames.end()),
            trackMelody(concatenateSignals({speech, context})));
}

}  // namespace
}  // namespace tunefelt::test
