#include "transients/drum_detector.h"

#include <algorithm>
#include <cmath>

#include "dsp/moving_statistics.h"
#include "transients/held_note.h"
#include "transients/steady_sound.h"

namespace tunefelt {
namespace {

// A candidate's evidence is `bias` plus its weighted cues, in units of log-odds. Levels are in log2
// of power.
struct DrumParameters {
  // A candidate exceeds the mean flux around it by this factor.
  float minFluxRatio = 1.3f;
  OffsetRange baselineRange{-10, 10};
  std::size_t candidateRadius = 3;
  float bias = 5.75f;
  float fluxWeight = 2.6f;
  float fluxOffset = 0.1f;
  // A stronger attack nearby masks the candidate, or causes it.
  float maskingWeight = -2.2f;
  OffsetRange maskingRange{-8, 8};
  // An attack after silence has more flux than this, but masks no more.
  float maxMaskingFlux = 9;
  // Level relative to the loudest sound nearby. Breaths and finger noise are faint.
  float levelWeight = 0.7f;
  OffsetRange attackRange{0, 1};
  // A drum's treble decays at once, while a sibilant's keeps rising.
  float decayWeight = 0.5f;
  int decayOffset = 6;
  float maxDecay = 3;
  // A strum or a note leaves partials behind.
  float tonalityWeight = -0.85f;
  float contrastWeight = -5.6f;
  OffsetRange sustainRange{1, 6};
  // Of two hits within this many frames, the weaker is dropped.
  std::size_t suppressionRadius = 4;
  // A note that stops abruptly spreads over the spectrum too, but its power falls by more than
  // 8 dB from releaseRadius frames before to as many after.
  int releaseRadius = 3;
  float maxReleasePowerRatio = 0.16f;
  // An impact is within 3 dB of the loudest sound nearby, unlike a consonant.
  float minImpactToPeakRatio = 0.5f;
};
constexpr DrumParameters kParameters;

bool isRelease(const FrameSeries& power, std::size_t frame) {
  return getValueAtOffset(power, frame, kParameters.releaseRadius) <
         kParameters.maxReleasePowerRatio *
             getValueAtOffset(power, frame, -kParameters.releaseRadius);
}

float computeAttackToPeakRatio(const Measurements& measurements, std::size_t frame) {
  return getMaximumAround(measurements.wideband.power, frame, kParameters.attackRange) /
         measurements.peakPower[frame];
}

float weighCues(const Measurements& measurements, std::size_t frame) {
  const WidebandFeatures& wideband = measurements.wideband;
  const float flux = std::log2(wideband.percussiveFlux[frame] + kParameters.fluxOffset);
  const float maskingFlux =
      getMaximumAround(wideband.percussiveFlux, frame, kParameters.maskingRange);
  const float masking = std::sqrt(std::min(maskingFlux, kParameters.maxMaskingFlux));
  const float level = std::log2(computeAttackToPeakRatio(measurements, frame));
  const float decay = getMaximumAround(wideband.trebleLevel, frame, kParameters.attackRange) -
                      getValueAtOffset(wideband.trebleLevel, frame, kParameters.decayOffset);
  const float tonality = getMeanAround(wideband.tonality, frame, kParameters.sustainRange);
  const float contrast =
      getMeanAround(measurements.narrowband.contrast, frame, kParameters.sustainRange);
  return kParameters.bias + kParameters.fluxWeight * flux + kParameters.maskingWeight * masking +
         kParameters.levelWeight * level +
         kParameters.decayWeight * std::clamp(decay, -kParameters.maxDecay, kParameters.maxDecay) +
         kParameters.tonalityWeight * tonality + kParameters.contrastWeight * contrast;
}

}  // namespace

// 1. Take the peaks of the percussive flux as candidates, except for a note's release or vibrato.
// 2. Weigh each candidate's cues.
// 3. Keep those with positive evidence, outside steady sounds, that no stronger neighbour
//    suppresses.
std::vector<std::size_t> detectDrumHits(const Measurements& measurements) {
  const FrameSeries& flux = measurements.wideband.percussiveFlux;
  FrameSeries evidence(flux.size());
  for (const std::size_t frame : findPeaks(flux, kParameters.candidateRadius)) {
    const float baseline = getMeanAround(flux, frame, kParameters.baselineRange);
    if (flux[frame] <= kParameters.minFluxRatio * baseline ||
        isRelease(measurements.wideband.power, frame) || isMelodyModulation(measurements, frame)) {
      continue;
    }
    const float logOdds = weighCues(measurements, frame);
    if (logOdds > 0 && !isWithinSteadySound(measurements, frame)) {
      evidence[frame] = logOdds;
    }
  }
  return findPeaks(evidence, kParameters.suppressionRadius);
}

std::vector<std::size_t> detectImpacts(const Measurements& measurements) {
  std::vector<std::size_t> hits = detectDrumHits(measurements);
  std::erase_if(hits, [&](std::size_t frame) {
    return computeAttackToPeakRatio(measurements, frame) < kParameters.minImpactToPeakRatio;
  });
  return hits;
}

}  // namespace tunefelt
