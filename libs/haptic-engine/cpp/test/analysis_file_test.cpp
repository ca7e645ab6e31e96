#include "analysis_file.h"

#include <gtest/gtest.h>

namespace tunefelt::test {
namespace {

using Bytes = std::vector<std::uint8_t>;

HapticAnalysis createTwoFrameAnalysis() {
  return {.durationMs = 18,
          .mainCurve = {{.intensity = 1, .sharpness = 0.25f}, {.intensity = 0, .sharpness = 1}},
          .bassCurve = {0.2f, 0},
          .transients = {{.timeMs = 17, .strength = 0.4f, .type = TransientType::syllable}},
          .loudnessOverview = {255, 7}};
}

TEST(AnalysisFileTest, StartsWithTheHeaderAndTheOverview) {
  const Bytes bytes = encodeAnalysisFile(createTwoFrameAnalysis());

  EXPECT_EQ(Bytes(bytes.begin(), bytes.begin() + 18),
            (Bytes{'T', 'F', 'H', 'A', 1, 0, 100, 0, 2, 0, 0, 0, 18, 0, 0, 0, 255, 7}));
}

TEST(AnalysisFileTest, EndsWithSixBytesPerFrame) {
  const Bytes bytes = encodeAnalysisFile(createTwoFrameAnalysis());

  EXPECT_EQ(Bytes(bytes.begin() + 272, bytes.end()),
            (Bytes{255, 51, 0x00, 0x40, 0, 0, 0, 0, 0xff, 0xff, 102, 0x37}));
}

TEST(AnalysisFileTest, KeepsAWeakTransientAboveStrengthZero) {
  HapticAnalysis analysis = createTwoFrameAnalysis();
  analysis.transients[0].strength = 0.0001f;

  EXPECT_EQ(encodeAnalysisFile(analysis)[282], 1);
}

}  // namespace
}  // namespace tunefelt::test
