#include "features/feature_extractor.h"

#include <algorithm>
#include <utility>

#include "analysis_rates.h"

namespace tunefelt {
namespace {

constexpr std::size_t kMaxWindowSize = NarrowbandExtractor::kWindowSize;

std::span<const float> getCentralSamples(std::span<const float> window, std::size_t count) {
  return window.subspan((window.size() - count) / 2, count);
}

}  // namespace

FeatureExtractor::FeatureExtractor() : pendingSamples_(kMaxWindowSize / 2) {}

void FeatureExtractor::appendSamples(std::span<const float> samples) {
  pendingSamples_.insert(pendingSamples_.end(), samples.begin(), samples.end());
  extractPendingFrames();
}

FrameFeatures FeatureExtractor::finishExtraction() {
  const auto completeFrameCount = std::ssize(features_.wideband.power);
  pendingSamples_.resize(pendingSamples_.size() + kMaxWindowSize / 2 - 1);
  extractPendingFrames();
  // A sound that the end of the stream cuts off spreads over the spectrum, but is no onset.
  for (FrameSeries* flux : {&features_.wideband.percussiveFlux, &features_.narrowband.noteFlux}) {
    std::fill(flux->begin() + completeFrameCount, flux->end(), 0.0f);
  }
  return std::move(features_);
}

void FeatureExtractor::extractPendingFrames() {
  std::span<const float> remaining = pendingSamples_;
  for (; remaining.size() >= kMaxWindowSize; remaining = remaining.subspan(kSamplesPerFrame)) {
    const auto window = remaining.first(kMaxWindowSize);
    narrowbandExtractor_.extractFrame(window, features_.narrowband);
    widebandExtractor_.extractFrame(getCentralSamples(window, WidebandExtractor::kWindowSize),
                                    features_.wideband);
    attackExtractor_.extractFrame(getCentralSamples(window, AttackExtractor::kWindowSize),
                                  features_.attack);
  }
  pendingSamples_.erase(pendingSamples_.begin(), pendingSamples_.end() - std::ssize(remaining));
}

}  // namespace tunefelt
