#include "features/harmony_extractor.h"

#include <algorithm>
#include <cmath>

#include "dsp/simd.h"

namespace tunefelt {
namespace {

float computeDotProduct(std::span<const float> left, std::span<const float> right) {
  Float4 sum{};
  for (std::size_t index = 0; index < left.size(); index += kLaneCount) {
    sum += loadFloat4(&left[index]) * loadFloat4(&right[index]);
  }
  return sumLanes(sum);
}

// The Euclidean distance after scaling both vectors to unit length, or 0 if either is zero.
float computeNormalisedDistance(std::span<const float> left, std::span<const float> right) {
  const float normProduct =
      std::sqrt(computeDotProduct(left, left) * computeDotProduct(right, right));
  const float cosine = normProduct > 0 ? computeDotProduct(left, right) / normProduct : 1;
  return std::sqrt(std::max(2 - 2 * cosine, 0.0f));
}

}  // namespace

// Once per hop:
// 1. Take the square root of each magnitude, so that the inner notes of a chord count too.
// 2. Sum those spectra over the latest window.
// 3. Compare the sum with that of the window before. The distance describes their boundary.
void HarmonyExtractor::extractFrame(std::span<const float> magnitudes,
                                    FrameSeries& harmonicChange) {
  const std::size_t frame = harmonicChange.size();
  harmonicChange.push_back(0);
  if (frame % kHopSize != 0) {
    return;
  }
  const std::size_t historyIndex = frame / kHopSize % kWindowHopCount;
  for (std::size_t bin = 0; bin < kBinCount; bin += kLaneCount) {
    storeFloat4(&spectrumHistory_[historyIndex][bin],
                computeSquareRoots(loadFloat4(&magnitudes[kFirstBin + bin])));
  }
  const Spectrum windowSum = sumWindow();
  constexpr std::size_t kWindowSize = kWindowHopCount * kHopSize;
  if (frame >= 2 * kWindowSize) {
    std::ranges::fill(std::span(harmonicChange).subspan(frame - kWindowSize, kHopSize),
                      computeNormalisedDistance(windowSumHistory_[historyIndex], windowSum));
  }
  windowSumHistory_[historyIndex] = windowSum;
}

HarmonyExtractor::Spectrum HarmonyExtractor::sumWindow() const {
  Spectrum windowSum;
  for (std::size_t bin = 0; bin < kBinCount; bin += kLaneCount) {
    Float4 sum{};
    for (const Spectrum& spectrum : spectrumHistory_) {
      sum += loadFloat4(&spectrum[bin]);
    }
    storeFloat4(&windowSum[bin], sum);
  }
  return windowSum;
}

}  // namespace tunefelt
