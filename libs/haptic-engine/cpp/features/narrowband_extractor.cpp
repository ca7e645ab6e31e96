#include "features/narrowband_extractor.h"

#include <algorithm>
#include <cmath>
#include <limits>
#include <numeric>

#include "dsp/simd.h"
#include "features/log_rise.h"

namespace tunefelt {
namespace {

struct NarrowbandParameters {
  // 31 Hz.
  std::size_t firstBin = 2;
  // Quarter tones, where the bins are dense enough.
  double bandsPerOctave = 24;
  // 125 Hz. Below it, the slope of a rumble's spectrum would count as contrast.
  std::size_t firstContrastBin = 8;
};
constexpr NarrowbandParameters kParameters;

float computeContrast(std::span<const float> magnitudes) {
  Float4 differenceSum{};
  Float4 magnitudeSum = broadcastFloat4(std::numeric_limits<float>::min());
  for (std::size_t bin = kLaneCount; bin < magnitudes.size(); bin += kLaneCount) {
    const Float4 lower = loadFloat4(&magnitudes[bin - kLaneCount]);
    const Float4 upper = loadFloat4(&magnitudes[bin]);
    differenceSum += getLaneMaxima(upper - lower, lower - upper);
    magnitudeSum += upper + lower;
  }
  return sumLanes(differenceSum) / sumLanes(magnitudeSum);
}

}  // namespace

NarrowbandExtractor::NarrowbandExtractor() : bandEdges_{kParameters.firstBin} {
  const double bandRatio = std::exp2(1 / kParameters.bandsPerOctave);
  while (bandEdges_.back() < kBinCount) {
    const std::size_t edge = bandEdges_.back();
    const auto nextEdge =
        static_cast<std::size_t>(std::lround(static_cast<double>(edge) * bandRatio));
    bandEdges_.push_back(std::clamp(nextEdge, edge + 1, kBinCount));
  }
  // Band n is at index n + 1, so that every band has two neighbours.
  bandHistory_.fill(std::vector<float>(roundUpToLanes(bandEdges_.size() - 1) + 2));
}

// 1. Compare each bin's magnitude with its value 40 ms earlier. The increases describe the frame
//    halfway between the two.
// 2. Compute the note flux, the contrast and the harmonic change.
void NarrowbandExtractor::extractFrame(std::span<const float> bins, float maskingFloor,
                                       NarrowbandFeatures& features) {
  const std::span<float> magnitudes = magnitudeHistory_[frameIndex_ % kHistorySize];
  Float4 magnitudeSum{};
  Float4 increaseSum{};
  Float4 squaredIncreaseSum{};
  for (std::size_t bin = 0; bin < kBinCount; bin += kLaneCount) {
    const Float4 magnitude = computeSquareRoots(loadFloat4(&bins[bin]));
    const Float4 increase = getLaneMaxima(magnitude - loadFloat4(&magnitudes[bin]), Float4{});
    storeFloat4(&magnitudes[bin], magnitude);
    magnitudeSum += magnitude;
    increaseSum += increase;
    squaredIncreaseSum += increase * increase;
  }

  features.noteFlux.push_back(computeNoteFlux(bins, maskingFloor));
  features.magnitude.push_back(sumLanes(magnitudeSum));
  features.contrast.push_back(computeContrast(magnitudes.subspan(kParameters.firstContrastBin)));
  harmonyExtractor_.extractFrame(magnitudes, features.harmonicChange);
  features.magnitudeFlux.push_back(0);
  features.addedPower.push_back(0);
  if (frameIndex_ >= kHistorySize / 2) {
    features.magnitudeFlux[frameIndex_ - kHistorySize / 2] = sumLanes(increaseSum);
    features.addedPower[frameIndex_ - kHistorySize / 2] = sumLanes(squaredIncreaseSum);
  }
  ++frameIndex_;
}

// SuperFlux (Böck and Widmer, 2013):
// 1. Sum the bins into logarithmic bands.
// 2. Take as each band's reference the greatest power of itself and its two neighbours, 20 and
//    30 ms earlier. A partial that vibrato moves to the next band does not exceed that.
// 3. Average the rises in log power above the reference.
float NarrowbandExtractor::computeNoteFlux(std::span<const float> bins, float maskingFloor) {
  const auto getBands = [this](std::size_t frameLag) {
    return &bandHistory_[(frameIndex_ + kHistorySize - frameLag) % kHistorySize][1];
  };
  const auto loadNeighbourhoodMaxima = [](const float* band) {
    return getLaneMaxima(getLaneMaxima(loadFloat4(band - 1), loadFloat4(band)),
                         loadFloat4(band + 1));
  };

  const std::size_t bandCount = bandEdges_.size() - 1;
  float* bands = getBands(0);
  for (std::size_t band = 0; band < bandCount; ++band) {
    bands[band] =
        std::accumulate(bins.data() + bandEdges_[band], bins.data() + bandEdges_[band + 1], 0.0f);
  }

  const float* newerBands = getBands(2);
  const float* olderBands = getBands(3);
  Float4 flux{};
  for (std::size_t band = 0; band < bandCount; band += kLaneCount) {
    const Float4 reference = getLaneMaxima(loadNeighbourhoodMaxima(newerBands + band),
                                           loadNeighbourhoodMaxima(olderBands + band));
    flux += computeLogRise(loadFloat4(bands + band), reference, maskingFloor);
  }
  return sumLanes(flux) / static_cast<float>(bandCount);
}

}  // namespace tunefelt
