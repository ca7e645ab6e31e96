#include "rhythm/tempo_estimator.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>
#include <vector>

#include "analysis_rates.h"
#include "dsp/moving_statistics.h"
#include "dsp/real_fft.h"

namespace tunefelt {
namespace {

// Times are in frames.
struct TempoParameters {
  std::size_t windowSize = 800;
  std::size_t hopSize = 100;
  // The candidates span 207 to 45 beats per minute in steps of 1.25%.
  float minPeriod = 29;
  float periodRatio = 1.0125f;
  // Music repeats after these numbers of beats.
  std::array<float, 4> dupleMultiples = {1, 2, 4, 8};
  std::array<float, 4> tripleMultiples = {1, 2, 3, 6};
  // Triple metre is rarer, and its shorter lags lose less to the window.
  float tripleWeight = 0.86f;
  // A period at which nothing repeats, as when every other beat is silent, keeps this share of its
  // metre's correlation. Its own correlation, times ownLagGain, restores the rest.
  float unplayedShare = 0.2f;
  float ownLagGain = 3;
  // Listeners prefer the metrical level nearest this tempo.
  float preferredBpm = 125;
  float preferenceWidthOctaves = 0.7f;
  // Salience that a tempo change costs: per candidate step for a drift, and at most for a jump.
  float stepPenalty = 0.03f;
  float jumpPenalty = 1.5f;
};
constexpr TempoParameters kParameters;

constexpr std::size_t kCandidateCount = 124;
using CandidateValues = std::array<float, kCandidateCount>;

class Autocorrelator {
 public:
  Autocorrelator() {
    for (std::size_t index = 0; index < window_.size(); ++index) {
      window_[index] = static_cast<float>(
          std::sin(std::numbers::pi * static_cast<double>(index) / kParameters.windowSize));
    }
  }

  // Returns the autocorrelation of the window of `values` around centreIndex, by lag.
  std::span<const float> correlateWindow(std::span<const float> values, std::size_t centreIndex) {
    const std::span<float> samples = fft_.getSamples();
    std::ranges::fill(samples, 0.0f);
    const std::size_t radius = window_.size() / 2;
    const std::size_t endIndex = std::min(centreIndex + radius, values.size());
    for (std::size_t index = centreIndex - std::min(centreIndex, radius); index < endIndex;
         ++index) {
      const std::size_t offset = index + radius - centreIndex;
      samples[offset] = values[index] * window_[offset];
    }
    fft_.transformForward();
    fft_.computePowerSpectrum(power_);
    const std::span<float> spectrum = fft_.getSpectrum();
    for (std::size_t bin = 0; bin < power_.size(); ++bin) {
      spectrum[2 * bin] = power_[bin];
      spectrum[2 * bin + 1] = 0;
    }
    fft_.transformBackward();
    return samples.first(window_.size());
  }

 private:
  // Twice the window, so that the autocorrelation does not wrap around.
  RealFft fft_{2 * kParameters.windowSize};
  std::array<float, kParameters.windowSize> window_{};
  std::array<float, kParameters.windowSize> power_{};
};

float interpolateLag(std::span<const float> autocorrelation, float lag) {
  const auto index = static_cast<std::size_t>(lag);
  if (index + 1 >= autocorrelation.size()) {
    return 0;
  }
  const float slope = autocorrelation[index + 1] - autocorrelation[index];
  return autocorrelation[index] + slope * (lag - static_cast<float>(index));
}

float averageMultiples(std::span<const float> autocorrelation, float period,
                       std::span<const float> multiples) {
  float sum = 0;
  for (const float multiple : multiples) {
    sum += interpolateLag(autocorrelation, multiple * period);
  }
  return sum / static_cast<float>(multiples.size());
}

float computeClarity(std::span<const float> autocorrelation, float period) {
  const float duple = averageMultiples(autocorrelation, period, kParameters.dupleMultiples);
  const float triple = averageMultiples(autocorrelation, period, kParameters.tripleMultiples);
  const float metre = std::max({duple, kParameters.tripleWeight * triple, 0.0f});
  const float ownLag = std::max(interpolateLag(autocorrelation, period), 0.0f);
  const float correlation =
      std::min(metre, kParameters.unplayedShare * metre + kParameters.ownLagGain * ownLag);
  return autocorrelation[0] > 0 ? correlation / autocorrelation[0] : 0;
}

float computePreference(float period) {
  const double octaves = std::log2(60.0 * kFrameRateHz / period / kParameters.preferredBpm);
  const double deviation = octaves / kParameters.preferenceWidthOctaves;
  return static_cast<float>(std::exp(-deviation * deviation / 2));
}

// Returns the best score with which each candidate can be reached from `scores`.
CandidateValues applyChangePenalties(CandidateValues scores) {
  const float jumpScore = std::ranges::max(scores) - kParameters.jumpPenalty;
  for (std::size_t index = 1; index < kCandidateCount; ++index) {
    scores[index] = std::max(scores[index], scores[index - 1] - kParameters.stepPenalty);
  }
  for (std::size_t index = kCandidateCount - 1; index > 0; --index) {
    scores[index - 1] = std::max(scores[index - 1], scores[index] - kParameters.stepPenalty);
  }
  for (float& score : scores) {
    score = std::max(score, jumpScore);
  }
  return scores;
}

// Viterbi algorithm: returns the candidate of each window on the path with the greatest total of
// clarity times preference, less the change penalties.
std::vector<std::size_t> findTempoPath(std::span<const CandidateValues> clarities,
                                       const CandidateValues& periods) {
  CandidateValues preferences;
  std::ranges::transform(periods, preferences.begin(), computePreference);
  std::vector<CandidateValues> scores(clarities.size());
  for (std::size_t window = 0; window < scores.size(); ++window) {
    if (window > 0) {
      scores[window] = applyChangePenalties(scores[window - 1]);
    }
    for (std::size_t index = 0; index < kCandidateCount; ++index) {
      scores[window][index] += clarities[window][index] * preferences[index];
    }
  }

  std::vector<std::size_t> path(scores.size());
  for (std::size_t window = scores.size(); window-- > 0;) {
    CandidateValues& row = scores[window];
    if (window + 1 < path.size()) {
      for (std::size_t index = 0; index < kCandidateCount; ++index) {
        const float stepCount =
            std::abs(static_cast<float>(index) - static_cast<float>(path[window + 1]));
        row[index] -= std::min(stepCount * kParameters.stepPenalty, kParameters.jumpPenalty);
      }
    }
    path[window] = static_cast<std::size_t>(std::ranges::max_element(row) - row.begin());
  }
  return path;
}

// Smooths over the timing spread of players, and removes the local mean.
FrameSeries filterAccents(std::span<const float> accents) {
  FrameSeries filtered = computeMovingMean(computeMovingMean(accents, 1), 1);
  std::ranges::transform(filtered, computeMovingMean(filtered, kFrameRateHz), filtered.begin(),
                         std::minus());
  return filtered;
}

}  // namespace

// 1. Autocorrelate 8 s of the accents, once a second.
// 2. Rate each candidate period by the autocorrelation at the multiples of a duple or triple metre.
// 3. Find the best path through the candidates, which follows drift and sudden changes.
// 4. Give each frame the period of its nearest window.
TempoCurve estimateTempo(std::span<const float> accents) {
  CandidateValues periods{kParameters.minPeriod};
  for (std::size_t index = 1; index < kCandidateCount; ++index) {
    periods[index] = periods[index - 1] * kParameters.periodRatio;
  }

  const FrameSeries filtered = filterAccents(accents);
  const auto getNearestWindow = [](std::size_t frame) {
    return (frame + kParameters.hopSize / 2) / kParameters.hopSize;
  };
  Autocorrelator autocorrelator;
  std::vector<CandidateValues> clarities(getNearestWindow(accents.size()) + 1);
  for (std::size_t window = 0; window < clarities.size(); ++window) {
    const auto autocorrelation =
        autocorrelator.correlateWindow(filtered, window * kParameters.hopSize);
    std::ranges::transform(periods, clarities[window].begin(),
                           [&](float period) { return computeClarity(autocorrelation, period); });
  }

  const std::vector<std::size_t> path = findTempoPath(clarities, periods);
  TempoCurve curve{.beatPeriod = FrameSeries(accents.size()),
                   .pulseClarity = FrameSeries(accents.size())};
  for (std::size_t frame = 0; frame < accents.size(); ++frame) {
    const std::size_t window = getNearestWindow(frame);
    curve.beatPeriod[frame] = periods[path[window]];
    curve.pulseClarity[frame] = clarities[window][path[window]];
  }
  return curve;
}

}  // namespace tunefelt
