#include "input/pcm_sequencer.h"

#include <gtest/gtest.h>

#include <algorithm>

#include "analysis_rates.h"

namespace tunefelt::test {
namespace {

class PcmSequencerTest : public testing::Test {
 protected:
  // Appends 100 ms with an impulse of the given amplitude after 50 ms.
  void appendImpulse(std::int64_t timestampMs, float amplitude, PcmFormat format = {48000, 1}) {
    std::vector<float> samples(format.sampleRateHz / 10 * format.channelCount);
    samples[samples.size() / 2] = amplitude;
    sequencer_.appendChunk({samples, format.sampleRateHz, format.channelCount, timestampMs * 1000});
  }

  std::int64_t findImpulseTimeMs() {
    sequencer_.flushSignals();
    return (std::ranges::max_element(mono_) - mono_.begin()) * 1000 / kAnalysisSampleRateHz;
  }

 private:
  std::vector<float> mono_;
  PcmSequencer sequencer_{[this](const AnalysisSignals& signals) {
    mono_.insert(mono_.end(), signals.mono.begin(), signals.mono.end());
  }};
};

TEST_F(PcmSequencerTest, TrimsAudioBeforeTimeZero) {
  appendImpulse(-106, 1);
  appendImpulse(-6, 0.5f);

  EXPECT_EQ(findImpulseTimeMs(), 44);
}

TEST_F(PcmSequencerTest, StartsWithSilenceWhenTheAudioIsDelayed) {
  appendImpulse(1500, 1);

  EXPECT_EQ(findImpulseTimeMs(), 1550);
}

TEST_F(PcmSequencerTest, FillsAGapWithSilence) {
  appendImpulse(0, 0);
  appendImpulse(121, 1);

  EXPECT_EQ(findImpulseTimeMs(), 171);
}

TEST_F(PcmSequencerTest, TrimsAnOverlap) {
  appendImpulse(0, 0);
  appendImpulse(70, 1);

  EXPECT_EQ(findImpulseTimeMs(), 120);
}

TEST_F(PcmSequencerTest, IgnoresTimestampRounding) {
  appendImpulse(0, 0);
  appendImpulse(102, 1);

  EXPECT_EQ(findImpulseTimeMs(), 150);
}

TEST_F(PcmSequencerTest, ContinuesAfterAChangeOfFormat) {
  appendImpulse(0, 0, {22050, 1});
  appendImpulse(100, 1, {44100, 2});

  EXPECT_EQ(findImpulseTimeMs(), 150);
}

}  // namespace
}  // namespace tunefelt::test
