#include "input/downmixer.h"

#include <gtest/gtest.h>

#include <cmath>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

Signal downmixToMid(const std::vector<Signal>& channels) {
  Downmixer downmixer(channels.size());
  const auto mid = downmixer.downmixBlock(interleaveChannels(channels)).mid;
  return {mid.begin(), mid.end()};
}

TEST(DownmixerTest, KeepsASignalThatIsTheSameInBothChannels) {
  const Signal tone = createTone({.duration = 0.01});

  EXPECT_EQ(downmixToMid({tone, tone}), downmixToMid({tone}));
}

TEST(DownmixerTest, CorrectsAChannelWithInvertedPolarity) {
  const Signal tone = createTone({.duration = 0.01});
  const std::vector<float> block = interleaveChannels({tone, scaleSignal(tone, -1)});
  Downmixer downmixer(2);

  downmixer.downmixBlock(block);

  EXPECT_EQ(getMaximum(downmixer.downmixBlock(block).mid), getMaximum(tone));
}

TEST(DownmixerTest, AddsTheChannelsAfterTheFrontPair) {
  EXPECT_EQ(downmixToMid({{0}, {0}, {0.5f}, {0.25f}}), Signal{0.375f});
}

TEST(DownmixerTest, ReplacesSamplesThatAreNotFiniteWithSilence) {
  EXPECT_EQ(downmixToMid({{NAN, INFINITY, 0.5f, -INFINITY, NAN}}), (Signal{0, 0, 0.5f, 0, 0}));
}

TEST(DownmixerTest, ClampsHugeSamples) {
  EXPECT_EQ(downmixToMid({{1e30f, -1e30f}}), (Signal{4, -4}));
}

}  // namespace
}  // namespace tunefelt::test
