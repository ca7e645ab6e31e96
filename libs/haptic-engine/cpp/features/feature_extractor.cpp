#include "features/feature_extractor.h"

#include <algorithm>
#include <array>
#include <utility>

#include "analysis_rates.h"
#include "dsp/simd.h"

namespace tunefelt {
namespace {

constexpr std::size_t kMaxWindowSize = NarrowbandExtractor::kWindowSize;

struct MaskingParameters {
  // -62 dB.
  float floorToPeakRatio = 6e-7f;
  // 3 dB per second.
  float decayPerFrame = 0.993f;
  float minFloor = 1e-14f;
  // The floor rises this many samples before a sound enters the window, which hides the pre-echo
  // of lossy codecs.
  std::size_t lookaheadSize = 4 * kSamplesPerFrame;
};
constexpr MaskingParameters kMasking;

float computeMeanSquare(std::span<const float> samples) {
  Float4 sum{};
  for (std::size_t index = 0; index < samples.size(); index += kLaneCount) {
    const Float4 lanes = loadFloat4(&samples[index]);
    sum += lanes * lanes;
  }
  return sumLanes(sum) / static_cast<float>(samples.size());
}

std::span<const float> getCentralSamples(std::span<const float> window, std::size_t count) {
  return window.subspan((window.size() - count) / 2, count);
}

}  // namespace

FeatureExtractor::FeatureExtractor(SpectrumConsumer consumeNarrowbandSpectrum)
    : consumeNarrowbandSpectrum_(std::move(consumeNarrowbandSpectrum)),
      pendingSamples_(kMaxWindowSize / 2) {}

void FeatureExtractor::appendSamples(std::span<const float> samples) {
  pendingSamples_.insert(pendingSamples_.end(), samples.begin(), samples.end());
  extractPendingFrames();
}

FrameFeatures FeatureExtractor::finishExtraction() {
  appendSamples(std::array<float, kMasking.lookaheadSize>{});
  const auto completeFrameCount = std::ssize(features_.wideband.power);
  appendSamples(std::array<float, kMaxWindowSize / 2 - 1>{});
  // A sound that the end of the stream cuts off spreads over the spectrum, but is no onset.
  for (FrameSeries* flux : {&features_.wideband.percussiveFlux, &features_.narrowband.noteFlux}) {
    std::fill(flux->begin() + completeFrameCount, flux->end(), 0.0f);
  }
  return std::move(features_);
}

// For each frame whose window and lookahead are complete:
// 1. Let the masking floor decay, and raise it for the samples that no earlier frame has seen.
// 2. Extract the features.
void FeatureExtractor::extractPendingFrames() {
  std::span<const float> remaining = pendingSamples_;
  const std::size_t requiredSize = kMaxWindowSize + kMasking.lookaheadSize;
  for (; remaining.size() >= requiredSize; remaining = remaining.subspan(kSamplesPerFrame)) {
    const std::size_t newestCount =
        features_.wideband.power.empty() ? requiredSize : kSamplesPerFrame;
    const float newestPower = computeMeanSquare(remaining.first(requiredSize).last(newestCount));
    maskingFloor_ = std::max({newestPower * kMasking.floorToPeakRatio,
                              maskingFloor_ * kMasking.decayPerFrame, kMasking.minFloor});
    extractFrame(remaining.first(kMaxWindowSize));
  }
  pendingSamples_.erase(pendingSamples_.begin(), pendingSamples_.end() - std::ssize(remaining));
}

void FeatureExtractor::extractFrame(std::span<const float> window) {
  const auto narrowbandBins = narrowbandSpectrum_.computeBins(window);
  narrowbandExtractor_.extractFrame(narrowbandBins, maskingFloor_, features_.narrowband);
  consumeNarrowbandSpectrum_(narrowbandBins);

  const auto widebandBins =
      widebandSpectrum_.computeBins(getCentralSamples(window, WidebandExtractor::kWindowSize));
  widebandExtractor_.extractFrame(widebandBins, maskingFloor_, features_.wideband);

  attackExtractor_.extractFrame(getCentralSamples(window, AttackExtractor::kWindowSize),
                                features_.attack);
}

}  // namespace tunefelt
