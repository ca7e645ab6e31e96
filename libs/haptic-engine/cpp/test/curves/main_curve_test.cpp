#include "curves/main_curve.h"

#include <gtest/gtest.h>

namespace tunefelt::test {
namespace {

std::vector<MainCurvePoint> buildCurve(const std::vector<MelodyFrame>& melody,
                                       SoundClass soundClass = SoundClass::music) {
  return buildMainCurve(melody, std::vector(melody.size(), soundClass),
                        IntensityScale(std::vector{1.0f}));
}

TEST(MainCurveTest, ClampsSharpnessOutsideThePitchRange) {
  const auto curve = buildCurve({{70, 1}, {1500, 1}});

  EXPECT_EQ(curve[0].sharpness, 0.2f);
  EXPECT_EQ(curve[1].sharpness, 1);
}

TEST(MainCurveTest, GivesTheEndsOfARestTheSharpnessOfTheAdjacentNotes) {
  const auto curve = buildCurve({{310, 1}, {}, {}, {770, 1}});

  EXPECT_EQ(curve[1].sharpness, curve[0].sharpness);
  EXPECT_EQ(curve[2].sharpness, curve[3].sharpness);
}

TEST(MainCurveTest, IsZeroInBackgroundNoise) {
  EXPECT_EQ(buildCurve({{310, 1}}, SoundClass::background)[0].intensity, 0);
}

}  // namespace
}  // namespace tunefelt::test
