#include "rhythm/beat_tracker.h"

#include <algorithm>
#include <cmath>
#include <cstdint>
#include <span>

#include "dsp/moving_statistics.h"
#include "rhythm/tempo_estimator.h"

namespace tunefelt {
namespace {

struct BeatParameters {
  // Radii in frames.
  std::size_t baselineRadius = 15;
  std::size_t normalisationRadius = 300;
  // Beside 1 for the magnitude flux. Loud sounds mark the beat, while hi-hats and strums, which the
  // logarithmic fluxes favour, are as often between beats.
  float percussivePhaseWeight = 0.6f;
  float notePhaseWeight = 0.25f;
  // Loud sounds that leave less than maxDrumContrast behind, such as a kick or a snare, count
  // twice.
  float drumPhaseWeight = 1;
  float maxDrumContrast = 0.8f;
  int drumContrastOffset = 4;
  // An accent that another follows after a third of a beat is a swung upbeat.
  float upbeatLeadRatio = 0.35f;
  float upbeatAttenuation = 1;
  // Range of a beat interval, relative to the tempo's period.
  float minIntervalRatio = 0.7f;
  float maxIntervalRatio = 1.4f;
  // Cost of the squared relative deviation of an interval from the period.
  float tightness = 450;
};
constexpr BeatParameters kParameters;

// Without drums, the offbeats often have the stronger accents, but chords still change on the beat.
struct ChordParameters {
  // In frames.
  std::size_t baselineRadius = 25;
  // A score's gain per unit of harmonic change above its baseline.
  float changeGain = 40;
  // The gain fades out between these RMS values of the percussive flux. Over drums, chords often
  // anticipate the beat.
  float minPercussiveFlux = 0.6f;
  float maxPercussiveFlux = 1.3f;
};
constexpr ChordParameters kChord;

FrameSeries computeLocalRms(std::span<const float> values) {
  FrameSeries squares(values.size());
  std::ranges::transform(values, values, squares.begin(), std::multiplies());
  FrameSeries rms = computeMovingMean(squares, kParameters.normalisationRadius);
  for (float& value : rms) {
    value = std::sqrt(value);
  }
  return rms;
}

// Scales `values` to a local RMS of 1, so that quiet and loud passages count equally.
FrameSeries normaliseLocally(FrameSeries values) {
  const FrameSeries rms = computeLocalRms(values);
  for (std::size_t frame = 0; frame < values.size(); ++frame) {
    values[frame] /= rms[frame] + 1e-9f;
  }
  return values;
}

// Returns the part of `flux` above its local mean, normalised.
FrameSeries extractAccents(std::span<const float> flux) {
  FrameSeries accents = computeMovingMean(flux, kParameters.baselineRadius);
  for (std::size_t frame = 0; frame < flux.size(); ++frame) {
    accents[frame] = std::max(flux[frame] - accents[frame], 0.0f);
  }
  return normaliseLocally(std::move(accents));
}

FrameSeries computeDrumFlux(const NarrowbandFeatures& features) {
  FrameSeries flux = features.magnitudeFlux;
  for (std::size_t frame = 0; frame < flux.size(); ++frame) {
    const float contrast =
        getValueAtOffset(features.contrast, frame, kParameters.drumContrastOffset);
    flux[frame] *= std::max(kParameters.maxDrumContrast - contrast, 0.0f);
  }
  return flux;
}

void attenuateUpbeats(std::span<float> scores, std::span<const float> beatPeriod) {
  for (std::size_t frame = 0; frame < scores.size(); ++frame) {
    const int lead = static_cast<int>(kParameters.upbeatLeadRatio * beatPeriod[frame]);
    scores[frame] /= 1 + kParameters.upbeatAttenuation * getValueAtOffset(scores, frame, lead);
  }
}

void emphasiseChordChanges(std::span<float> scores, const FrameFeatures& features) {
  const FrameSeries percussiveFlux = computeLocalRms(features.wideband.percussiveFlux);
  const FrameSeries& change = features.narrowband.harmonicChange;
  const FrameSeries baseline = computeMovingMean(change, kChord.baselineRadius);
  for (std::size_t frame = 0; frame < scores.size(); ++frame) {
    const float weight = std::clamp((kChord.maxPercussiveFlux - percussiveFlux[frame]) /
                                        (kChord.maxPercussiveFlux - kChord.minPercussiveFlux),
                                    0.0f, 1.0f);
    scores[frame] *=
        1 + weight * kChord.changeGain * std::max(change[frame] - baseline[frame], 0.0f);
  }
}

// Dynamic programming (Ellis, 2007): returns the frames that maximise the sum of `scores`, less
// a penalty for each interval's deviation from the local beat period.
std::vector<std::size_t> findBeatFrames(FrameSeries scores, std::span<const float> beatPeriod) {
  // 0 marks the first beat of a sequence.
  std::vector<std::uint16_t> intervals(scores.size());
  for (std::size_t frame = 0; frame < scores.size(); ++frame) {
    const float period = beatPeriod[frame];
    const float penaltyScale = kParameters.tightness / (period * period);
    const int minInterval = static_cast<int>(period * kParameters.minIntervalRatio);
    const int maxInterval =
        std::min(static_cast<int>(period * kParameters.maxIntervalRatio), static_cast<int>(frame));
    float bestScore = static_cast<float>(frame) < period ? 0 : -INFINITY;
    int bestInterval = 0;
    for (int interval = minInterval; interval <= maxInterval; ++interval) {
      const float deviation = static_cast<float>(interval) - period;
      const float score =
          scores[frame - static_cast<std::size_t>(interval)] - penaltyScale * deviation * deviation;
      if (score > bestScore) {
        bestScore = score;
        bestInterval = interval;
      }
    }
    scores[frame] += bestScore;
    intervals[frame] = static_cast<std::uint16_t>(bestInterval);
  }

  const auto lastPeriod =
      std::min(static_cast<std::ptrdiff_t>(beatPeriod.back()), std::ssize(scores));
  std::vector<std::size_t> frames{static_cast<std::size_t>(
      std::max_element(scores.end() - lastPeriod, scores.end()) - scores.begin())};
  while (intervals[frames.back()] > 0) {
    frames.push_back(frames.back() - intervals[frames.back()]);
  }
  std::ranges::reverse(frames);
  return frames;
}

}  // namespace

// 1. Extract accents from the three kinds of spectral flux.
// 2. Estimate the tempo from their sum.
// 3. Score each frame by the root of a weighted sum, so that many moderate accents on the beat
//    outweigh a few strong syncopations. Attenuate swung upbeats, and emphasise chord changes.
// 4. Find the beat sequence that fits the scores and the tempo best.
Rhythm trackBeats(const FrameFeatures& features) {
  const std::size_t frameCount = features.wideband.power.size();
  if (frameCount == 0) {
    return {};
  }
  FrameSeries tempoAccents(frameCount);
  FrameSeries scores(frameCount);
  const auto addAccents = [&](std::span<const float> flux, float phaseWeight) {
    const FrameSeries accents = extractAccents(flux);
    for (std::size_t frame = 0; frame < frameCount; ++frame) {
      tempoAccents[frame] += accents[frame];
      scores[frame] += phaseWeight * accents[frame];
    }
  };
  addAccents(features.narrowband.magnitudeFlux, 1);
  addAccents(features.wideband.percussiveFlux, kParameters.percussivePhaseWeight);
  addAccents(features.narrowband.noteFlux, kParameters.notePhaseWeight);
  TempoCurve tempo = estimateTempo(tempoAccents);

  addAccents(computeDrumFlux(features.narrowband), kParameters.drumPhaseWeight);
  for (float& score : scores) {
    score = std::sqrt(score);
  }
  scores = normaliseLocally(computeMovingMean(computeMovingMean(scores, 1), 1));
  attenuateUpbeats(scores, tempo.beatPeriod);
  emphasiseChordChanges(scores, features);
  scores = normaliseLocally(std::move(scores));
  return {.beatFrames = findBeatFrames(std::move(scores), tempo.beatPeriod),
          .pulseClarity = std::move(tempo.pulseClarity)};
}

}  // namespace tunefelt
