#include "melody/melody_tracker.h"

#include <array>
#include <cmath>
#include <utility>

namespace tunefelt {
namespace {

constexpr float kSampleRateHz = 16000;
constexpr size_t kHopSize = 160;
constexpr size_t kWindowSize = 512;
constexpr size_t kLagCount = 256;
constexpr float kMaxAperiodicity = 0.3F;

// YIN (de Cheveigne and Kawahara, 2002):
// 1. Compute the cumulative-mean-normalised difference of `window` at each lag.
// 2. Interpolate its first minimum below kMaxAperiodicity.
MelodyFrame estimatePitch(std::span<const float> window) {
  std::array<float, kLagCount> aperiodicity{};
  float differenceSum = 0;
  float energy = 0;
  for (const float sample : window) {
    energy += sample * sample;
  }
  for (size_t lag = 1; lag < kLagCount; ++lag) {
    float difference = 0;
    for (size_t index = 0; index < kWindowSize - kLagCount; index += 2) {
      const float delta = window[index] - window[index + lag];
      difference += delta * delta;
    }
    differenceSum += difference;
    aperiodicity[lag] =
        differenceSum > 0 ? difference * static_cast<float>(lag) / differenceSum : 1;
  }
  for (size_t lag = 4; lag + 1 < kLagCount; ++lag) {
    const float left = aperiodicity[lag - 1];
    const float centre = aperiodicity[lag];
    const float right = aperiodicity[lag + 1];
    if (centre < kMaxAperiodicity && centre < left && centre <= right) {
      const float offset = 0.5F * (left - right) / (left - 2 * centre + right);
      return {kSampleRateHz / (static_cast<float>(lag) + offset), std::sqrt(energy / kWindowSize)};
    }
  }
  return {};
}

}  // namespace

MelodyTracker::MelodyTracker() : pendingSamples_(kWindowSize / 2) {}

void MelodyTracker::appendSamples(std::span<const float> samples) {
  pendingSamples_.insert(pendingSamples_.end(), samples.begin(), samples.end());
  analysePendingFrames();
}

std::vector<MelodyFrame> MelodyTracker::finishTracking() {
  pendingSamples_.resize(pendingSamples_.size() + kWindowSize / 2 - 1);
  analysePendingFrames();
  return std::move(frames_);
}

void MelodyTracker::analysePendingFrames() {
  auto windowStart = pendingSamples_.begin();
  while (std::cmp_greater_equal(pendingSamples_.end() - windowStart, kWindowSize)) {
    frames_.push_back(estimatePitch({windowStart, kWindowSize}));
    windowStart += kHopSize;
  }
  pendingSamples_.erase(pendingSamples_.begin(), windowStart);
}

}  // namespace tunefelt
