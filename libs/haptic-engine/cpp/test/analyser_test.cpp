#include "analyser.h"

#include <gtest/gtest.h>

#include <limits>
#include <thread>
#include <vector>

namespace tunefelt::test {
namespace {

AnalysisStatus appendOneSecond(Analyser& analyser, std::int64_t timestampUs) {
  return analyser.appendPcm({.samples = std::vector<float>(8000),
                             .sampleRateHz = 8000,
                             .channelCount = 1,
                             .timestampUs = timestampUs});
}

AnalysisStatus finishAndDiscard(Analyser& analyser) {
  HapticAnalysis analysis;
  return analyser.finishAnalysis(analysis);
}

TEST(AnalyserTest, ReportsProgressAgainstTheExpectedDuration) {
  Analyser analyser({.expectedDurationMs = 4000});

  ASSERT_EQ(appendOneSecond(analyser, 0), AnalysisStatus::ok);

  EXPECT_EQ(analyser.getProgressPercent(), 25);
}

TEST(AnalyserTest, Reaches100PercentOnlyWhenFinished) {
  Analyser analyser({.expectedDurationMs = 500});

  ASSERT_EQ(appendOneSecond(analyser, 0), AnalysisStatus::ok);
  EXPECT_EQ(analyser.getProgressPercent(), 99);
  ASSERT_EQ(finishAndDiscard(analyser), AnalysisStatus::ok);
  EXPECT_EQ(analyser.getProgressPercent(), 100);
}

TEST(AnalyserTest, StopsWhenAnotherThreadCancels) {
  Analyser analyser;

  std::thread([&] { analyser.requestCancellation(); }).join();

  EXPECT_EQ(appendOneSecond(analyser, 0), AnalysisStatus::cancelled);
  EXPECT_EQ(finishAndDiscard(analyser), AnalysisStatus::cancelled);
}

TEST(AnalyserTest, RejectsMoreThan60MinutesWhateverTheHeaderSays) {
  Analyser analyser({.expectedDurationMs = 10'000});

  EXPECT_EQ(appendOneSecond(analyser, 3600 * kMicrosecondsPerSecond), AnalysisStatus::tooLong);
  EXPECT_EQ(finishAndDiscard(analyser), AnalysisStatus::tooLong);
}

TEST(AnalyserTest, AcceptsEncoderPaddingAfterTheMaximumDuration) {
  Analyser analyser({.maxDurationMs = 950});

  EXPECT_EQ(appendOneSecond(analyser, 0), AnalysisStatus::ok);
}

TEST(AnalyserTest, RejectsAnInvalidChunk) {
  const std::vector<float> samples(3);
  for (const PcmChunk& chunk : std::vector<PcmChunk>{
           {.samples = samples, .sampleRateHz = 0, .channelCount = 1},
           {.samples = samples, .sampleRateHz = 1'000'000, .channelCount = 1},
           {.samples = samples, .sampleRateHz = 8000, .channelCount = 0},
           {.samples = samples, .sampleRateHz = 8000, .channelCount = 2},
           {.samples = samples,
            .sampleRateHz = 8000,
            .channelCount = 1,
            .timestampUs = std::numeric_limits<std::int64_t>::min()},
       }) {
    EXPECT_EQ(Analyser().appendPcm(chunk), AnalysisStatus::invalidArgument);
  }
}

TEST(AnalyserTest, RejectsCallsAfterFinishing) {
  Analyser analyser;
  ASSERT_EQ(finishAndDiscard(analyser), AnalysisStatus::ok);

  EXPECT_EQ(appendOneSecond(analyser, 0), AnalysisStatus::invalidArgument);
  EXPECT_EQ(finishAndDiscard(analyser), AnalysisStatus::invalidArgument);
}

}  // namespace
}  // namespace tunefelt::test
