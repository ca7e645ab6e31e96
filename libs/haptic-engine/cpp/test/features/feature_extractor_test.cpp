#include "features/feature_extractor.h"

#include <gtest/gtest.h>

#include "test/support/analysis.h"

namespace tunefelt::test {
namespace {

FrameFeatures extractFeatures(const Signal& signal) {
  FeatureExtractor extractor([](std::span<const float>) {});
  extractor.appendSamples(signal);
  return extractor.finishExtraction();
}

TEST(FeatureExtractorTest, GivesOneFrameForEachStartedTenMilliseconds) {
  EXPECT_EQ(extractFeatures(Signal(1600)).wideband.power.size(), 10);
  EXPECT_EQ(extractFeatures(Signal(1601)).wideband.power.size(), 11);
}

TEST(WidebandExtractorTest, MeasuresTheMeanSquare) {
  EXPECT_NEAR(extractFeatures(createTone({.amplitude = 0.2})).wideband.power[50], 0.02, 1e-4);
}

TEST(WidebandExtractorTest, GivesTheSameFluxAtAnyGain) {
  const Signal snare = addSounds(createSilence(1), createSnare(), {0.5});

  EXPECT_NEAR(extractFeatures(scaleSignal(snare, 0.01)).wideband.percussiveFlux[50],
              extractFeatures(snare).wideband.percussiveFlux[50], 0.01);
}

TEST(WidebandExtractorTest, FindsPartialsMoreTonalThanNoise) {
  const FrameFeatures note = extractFeatures(createTone({.frequencyHz = 220, .harmonicCount = 24}));
  const FrameFeatures noise = extractFeatures(createNoise(1, 0.1));

  EXPECT_GT(note.wideband.tonality[50], 2 * noise.wideband.tonality[50]);
}

TEST(NarrowbandExtractorTest, GivesNoiseTheContrastOfRayleighMagnitudes) {
  const FrameFeatures features = extractFeatures(createNoise(1, 0.1));

  EXPECT_NEAR(getMeanBetween(features.narrowband.contrast, 0.1, 0.9), 0.29, 0.02);
}

TEST(NarrowbandExtractorTest, GivesVibratoFarLessFluxThanAnOnset) {
  const FrameSeries flux =
      extractFeatures(createTone({.harmonicCount = 8, .vibratoCents = 50})).narrowband.noteFlux;

  EXPECT_LT(getMaximum(std::span(flux).subspan(20, 60)), 0.02 * getMaximum(flux));
}

TEST(NarrowbandExtractorTest, CountsOnlyTheNewSoundAsAddedPower) {
  const Signal heldNote = createTone({.frequencyHz = 300, .amplitude = 0.6});
  const Signal newNote = createTone({.frequencyHz = 1000, .amplitude = 0.2});

  EXPECT_NEAR(extractFeatures(addSounds(heldNote, newNote, {0.5})).narrowband.addedPower[50], 0.02,
              0.005);
}

TEST(AttackExtractorTest, LocatesAnAttackWithinItsFrame) {
  const FrameFeatures features =
      extractFeatures(addSounds(createNoise(1, 0.01), createSnare(), {0.503}));

  EXPECT_NEAR(features.attack.offsetMs[50], 3, 1);
}

}  // namespace
}  // namespace tunefelt::test
