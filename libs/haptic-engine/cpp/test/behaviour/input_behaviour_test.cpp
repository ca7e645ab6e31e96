#include <gtest/gtest.h>

#include <algorithm>
#include <cmath>

#include "analyser.h"
#include "analysis_file.h"
#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

// Silence, then from 0.3 s a 440 Hz note over a 50 Hz bass.
Signal createNoteOverBass(int sampleRateHz = kSampleRateHz) {
  const Signal note =
      createTone({.duration = 0.7, .harmonicCount = 4, .sampleRateHz = sampleRateHz});
  const Signal bass =
      createTone({.frequencyHz = 50, .duration = 0.7, .sampleRateHz = sampleRateHz});
  return concatenateSignals({Signal(sampleRateHz * 3 / 10), addSounds(note, bass)});
}

void expectNoteOverBass(const HapticAnalysis& analysis) {
  ASSERT_EQ(analysis.durationMs, 1000);
  EXPECT_GT(analysis.mainCurve[60].intensity, 0.7);
  EXPECT_NEAR(analysis.mainCurve[60].sharpness, getExpectedSharpness(440), 0.005);
  EXPECT_GT(analysis.bassCurve[60], 0.6);
  EXPECT_TRUE(areTimesNear(getTransientTimes(analysis), {0.3}, 0.01));
}

void expectValidAnalysis(const HapticAnalysis& analysis) {
  const auto isUnitValue = [](float value) { return value >= 0 && value <= 1; };
  EXPECT_EQ(std::ssize(analysis.mainCurve), (analysis.durationMs + 9) / 10);
  EXPECT_EQ(analysis.bassCurve.size(), analysis.mainCurve.size());
  EXPECT_TRUE(std::ranges::all_of(analysis.mainCurve, isUnitValue, &MainCurvePoint::intensity));
  EXPECT_TRUE(std::ranges::all_of(analysis.mainCurve, isUnitValue, &MainCurvePoint::sharpness));
  EXPECT_TRUE(std::ranges::all_of(analysis.bassCurve, isUnitValue));
  EXPECT_TRUE(std::ranges::all_of(analysis.transients, isUnitValue, &Transient::strength));
}

TEST(InputBehaviourTest, WorksAtRatesFrom8To192Khz) {
  for (const int rateHz : {8000, 11025, 22050, 44100, 48000, 96000, 192000}) {
    SCOPED_TRACE(rateHz);
    expectNoteOverBass(analyseSignal(createNoteOverBass(rateHz), rateHz));
  }
}

TEST(InputBehaviourTest, WorksWithSoundInOnlyTheLastOfOneToEightChannels) {
  for (int channelCount = 1; channelCount <= 8; ++channelCount) {
    SCOPED_TRACE(channelCount);
    std::vector<Signal> channels(channelCount, createSilence(1));
    channels.back() = createNoteOverBass();

    expectNoteOverBass(analyseSignal(interleaveChannels(channels), kSampleRateHz, channelCount));
  }
}

TEST(InputBehaviourTest, KeepsBassInOppositePhaseAndACentredVoice) {
  const Signal voice = addSounds({}, createTone({.duration = 0.7, .harmonicCount = 4}), {0.3});
  const Signal bass = createTone({.frequencyHz = 50, .duration = 0.7});
  const auto samples = interleaveChannels(
      {addSounds(voice, bass, {0.3}), addSounds(voice, scaleSignal(bass, -1), {0.3})});

  expectNoteOverBass(analyseSignal(samples, kSampleRateHz, 2));
}

TEST(InputBehaviourTest, KeepsAMixWhoseChannelsAreInOppositePhase) {
  const Signal left = createNoteOverBass();

  expectNoteOverBass(
      analyseSignal(interleaveChannels({left, scaleSignal(left, -1)}), kSampleRateHz, 2));
}

TEST(InputBehaviourTest, KeepsTheCentreAndLfeChannelsOfSurroundSound) {
  std::vector<Signal> channels(6, createSilence(1));
  channels[2] = addSounds({}, createTone({.duration = 0.7, .harmonicCount = 4}), {0.3});
  channels[3] = addSounds({}, createTone({.frequencyHz = 50, .duration = 0.7}), {0.3});

  expectNoteOverBass(analyseSignal(interleaveChannels(channels), kSampleRateHz, 6));
}

TEST(InputBehaviourTest, IgnoresADcOffset) {
  expectNoteOverBass(
      analyseSignal(addSounds(createNoteOverBass(44100), Signal(44100, 0.3f)), 44100));
}

TEST(InputBehaviourTest, DoesNotDependOnTheChunkSize) {
  constexpr int kRateHz = 22050;
  const auto samples = interleaveChannels({createNoteOverBass(kRateHz), createNoise(2, 0.02)});
  const auto expectedFile = encodeAnalysisFile(analyseSignal(samples, kRateHz, 2));
  for (const std::int64_t chunkFrameCount : {1, 441, 4096}) {
    Analyser analyser;
    for (std::int64_t first = 0; first < kRateHz; first += chunkFrameCount) {
      const auto chunk =
          std::span(samples).subspan(2 * first, 2 * std::min(chunkFrameCount, kRateHz - first));
      ASSERT_EQ(analyser.appendPcm({chunk, kRateHz, 2, first * kMicrosecondsPerSecond / kRateHz}),
                AnalysisStatus::ok);
    }
    HapticAnalysis analysis;
    ASSERT_EQ(analyser.finishAnalysis(analysis), AnalysisStatus::ok);

    EXPECT_EQ(encodeAnalysisFile(analysis), expectedFile) << chunkFrameCount << " sample frames";
  }
}

TEST(InputBehaviourTest, HasNotDriftedAtMinute60) {
  constexpr int kRateHz = 11025;
  Analyser analyser;
  Signal samples(kRateHz);
  for (std::int64_t second = 0; second < 3600; ++second) {
    samples[kRateHz / 5] = second == 3599 ? 1 : 0;
    ASSERT_EQ(analyser.appendPcm({samples, kRateHz, 1, second * kMicrosecondsPerSecond}),
              AnalysisStatus::ok);
  }
  HapticAnalysis analysis;
  ASSERT_EQ(analyser.finishAnalysis(analysis), AnalysisStatus::ok);

  EXPECT_TRUE(areTimesNear(getTransientTimes(analysis), {3599.2}, 0.005));
}

TEST(InputBehaviourTest, GivesAValidResultForEmptyOrVeryShortInput) {
  for (const double duration : {0.0, 0.0001, 0.009, 0.011, 0.05, 0.3}) {
    SCOPED_TRACE(duration);
    expectValidAnalysis(analyseSignal(createNoise(duration, 0.3)));
  }
}

TEST(InputBehaviourTest, KeepsThePitchOfAClippedNote) {
  Signal note = createTone({.amplitude = 20});
  for (float& sample : note) {
    sample = std::clamp(sample, -1.0f, 1.0f);
  }
  const HapticAnalysis analysis = analyseSignal(note);

  expectValidAnalysis(analysis);
  EXPECT_NEAR(analysis.mainCurve[50].sharpness, getExpectedSharpness(440), 0.005);
}

TEST(InputBehaviourTest, RecoversFromSamplesThatAreNotFinite) {
  Signal signal = createNoteOverBass();
  signal[0] = NAN;
  signal[1000] = INFINITY;
  signal[2000] = -INFINITY;
  const HapticAnalysis analysis = analyseSignal(signal);

  expectValidAnalysis(analysis);
  expectNoteOverBass(analysis);
}

}  // namespace
}  // namespace tunefelt::test
