#include "features/attack_extractor.h"

#include <algorithm>
#include <numeric>

#include "dsp/difference_energy.h"

namespace tunefelt {
namespace {

constexpr std::size_t kSamplesPerMs = kAnalysisSampleRateHz / 1000;

// Keeps the ratio finite after digital silence.
constexpr float kMinEnergy = 1e-12f;

// Every boundary in the 5 ms before a short click has the same energy after it. This extra weight
// on the first millisecond selects the click's own.
constexpr float kFirstMsBonus = 0.05f;

}  // namespace

// 1. Measure the energy of the first difference in each millisecond of the window's second half.
// 2. For each millisecond within half a frame of the frame's time, divide the mean energy after
//    it by the mean energy before it.
// 3. Keep the greatest ratio.
void AttackExtractor::extractFrame(std::span<const float> samples, AttackFeatures& features) {
  std::shift_left(energies_.begin(), energies_.end(), kFrameDurationMs);
  std::size_t startIndex = kWindowSize / 2 - 1;
  for (float& energy : std::span(energies_).last(kFrameDurationMs)) {
    energy = computeDifferenceEnergy(samples.subspan(startIndex, kSamplesPerMs + 1));
    startIndex += kSamplesPerMs;
  }

  decltype(energies_) cumulativeEnergies;
  std::exclusive_scan(energies_.begin(), energies_.end(), cumulativeEnergies.begin(), 0.0f);
  std::array<float, kFrameDurationMs> ratios;
  for (std::size_t index = 0; index < ratios.size(); ++index) {
    const float* boundary = &cumulativeEnergies[kBeforeMs + index];
    const float before = (*boundary - *(boundary - kBeforeMs)) / kBeforeMs;
    const float after = (*(boundary + kAfterMs) - *boundary) / kAfterMs;
    ratios[index] = (after + kFirstMsBonus * energies_[kBeforeMs + index]) / (before + kMinEnergy);
  }
  const auto greatest = std::max_element(ratios.begin(), ratios.end());
  features.powerRatio.push_back(*greatest);
  features.offsetMs.push_back(
      static_cast<std::int8_t>(greatest - ratios.begin() - kFrameDurationMs / 2));
}

}  // namespace tunefelt
