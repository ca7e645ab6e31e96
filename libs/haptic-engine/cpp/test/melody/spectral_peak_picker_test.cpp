#include "melody/spectral_peak_picker.h"

#include <gtest/gtest.h>

#include <algorithm>
#include <cmath>
#include <vector>

#include "features/power_spectrum.h"
#include "test/support/signals.h"

namespace tunefelt::test {
namespace {

// Returns the peaks of one window of `signal`, after `frameCount` repeats of that window.
std::vector<SpectralPeak> pickPeaks(const Signal& signal, int frameCount = 1) {
  PowerSpectrum spectrum(SpectralPeakPicker::kWindowSize, SpectralPeakPicker::kBinCount);
  const auto powers = spectrum.computeBins(
      std::span(signal).subspan(signal.size() / 2, SpectralPeakPicker::kWindowSize));
  SpectralPeakPicker picker;
  std::span<const SpectralPeak> peaks;
  for (int frameIndex = 0; frameIndex < frameCount; ++frameIndex) {
    peaks = picker.findPeaks(powers);
  }
  return {peaks.begin(), peaks.end()};
}

TEST(SpectralPeakPicker, MeasuresASinusoidBetweenBins) {
  for (const double frequencyHz : {82.4, 440.0, 1007.8, 3500.0}) {
    const auto peaks = pickPeaks(createTone({.frequencyHz = frequencyHz, .amplitude = 0.25}));
    ASSERT_EQ(peaks.size(), 1u) << frequencyHz << " Hz";
    EXPECT_NEAR(std::exp2(peaks[0].logFrequency), frequencyHz, 0.002 * frequencyHz);
    EXPECT_NEAR(peaks[0].amplitude, 0.25, 0.005);
  }
}

TEST(SpectralPeakPicker, SeparatesTheHarmonicsOfALowVoice) {
  EXPECT_EQ(pickPeaks(createTone({.frequencyHz = 80, .harmonicCount = 10})).size(), 10u);
}

TEST(SpectralPeakPicker, FindsNoPeakInSilence) { EXPECT_TRUE(pickPeaks(createSilence(1)).empty()); }

TEST(SpectralPeakPicker, FindsNoPeakInADcOffset) {
  EXPECT_TRUE(pickPeaks(Signal(kSampleRateHz, 0.5f)).empty());
}

TEST(SpectralPeakPicker, GivesBassLessStrength) {
  const SpectralPeak bass = pickPeaks(createTone({.frequencyHz = 80})).at(0);
  const SpectralPeak treble = pickPeaks(createTone({.frequencyHz = 800})).at(0);
  EXPECT_LT(bass.strength, treble.strength / 4);
}

TEST(SpectralPeakPicker, GivesASustainedPartialLessStrength) {
  const Signal tone = createTone({});
  EXPECT_LT(pickPeaks(tone, 50).at(0).strength, 0.6f * pickPeaks(tone, 1).at(0).strength);
}

TEST(SpectralPeakPicker, GivesASinusoidMoreTonalityThanAnyPeakOfNoise) {
  const auto noisePeak =
      std::ranges::max(pickPeaks(createNoise(1, 0.1)), {}, &SpectralPeak::tonality);
  EXPECT_GT(pickPeaks(createTone({})).at(0).tonality, noisePeak.tonality + 0.15f);
}

}  // namespace
}  // namespace tunefelt::test
