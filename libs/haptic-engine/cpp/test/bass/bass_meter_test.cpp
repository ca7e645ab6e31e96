#include "bass/bass_meter.h"

#include <gtest/gtest.h>

#include <numbers>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

// One second with an RMS amplitude of 1.
Signal createUnitTone(double frequencyHz) {
  return createTone({.frequencyHz = frequencyHz,
                     .amplitude = std::numbers::sqrt2,
                     .sampleRateHz = kBassSampleRateHz});
}

std::vector<float> measureBass(const Signal& mid, const Signal& side = Signal(kBassSampleRateHz)) {
  BassMeter meter;
  meter.appendSamples(mid, side);
  return meter.finishMeasurement(kFrameRateHz);
}

TEST(BassMeterTest, MeasuresTheRmsAmplitudeOfBass) {
  for (const double frequencyHz : {30, 60, 125}) {
    EXPECT_NEAR(measureBass(createUnitTone(frequencyHz))[50], 1, 0.05) << frequencyHz << " Hz";
  }
}

TEST(BassMeterTest, RejectsAToneAboveTheBand) {
  EXPECT_LT(measureBass(createUnitTone(220))[50], 0.03);
}

TEST(BassMeterTest, CountsTheSideSignalInFull) {
  EXPECT_NEAR(measureBass(Signal(kBassSampleRateHz), createUnitTone(60))[50], 1, 0.05);
}

TEST(BassMeterTest, IgnoresADcOffset) {
  EXPECT_LT(getMaximum(measureBass(Signal(kBassSampleRateHz, 0.5f))), 1e-6);
}

}  // namespace
}  // namespace tunefelt::test
