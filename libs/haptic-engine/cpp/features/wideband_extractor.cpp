#include "features/wideband_extractor.h"

#include <cmath>

#include "dsp/simd.h"
#include "features/log_rise.h"

namespace tunefelt {
namespace {

using Bands = WidebandExtractor::Bands;
constexpr std::size_t kBandCount = WidebandExtractor::kBandCount;
constexpr std::size_t kBinsPerBand = 4;
constexpr std::size_t kBandWidthHz = 125;

// Both limits are multiples of 500 Hz, which is one vector of bands.
struct FrequencyRange {
  std::size_t lowHz;
  std::size_t highHz;

  [[nodiscard]] constexpr float getBandCount() const {
    return static_cast<float>(highHz - lowHz) / kBandWidthHz;
  }
};

struct WidebandParameters {
  FrequencyRange fullRange{0, 8000};
  // Cymbals and snare wires dominate above the partials of voices and most instruments.
  FrequencyRange trebleRange{5000, 8000};
  // Complements NarrowbandFeatures::addedPower.
  FrequencyRange addedPowerRange{4000, 8000};
  FrequencyRange tonalityRange{2000, 5000};
  FrequencyRange vowelRange{0, 3500};
  FrequencyRange sonorantRange{0, 1000};
  // Shares of the percussive flux, beside 1 for trebleRange.
  float fullRangeFluxWeight = 0.3f;
  float kickFluxWeight = 0.2f;
};
constexpr WidebandParameters kParameters;

// Sums computeLanes(band) over each group of four bands in `range`.
template <typename Function>
float sumOverRange(FrequencyRange range, Function computeLanes) {
  Float4 sum{};
  for (std::size_t band = range.lowHz / kBandWidthHz; band < range.highHz / kBandWidthHz;
       band += kLaneCount) {
    sum += computeLanes(band);
  }
  return sumLanes(sum);
}

// Element n of the result holds bin n of each of the four bands from firstBand on.
inline std::array<Float4, kBinsPerBand> loadBandBins(std::span<const float> bins,
                                                     std::size_t firstBand) {
  const float* first = &bins[firstBand * kBinsPerBand];
  return transposeLanes(
      {loadFloat4(first), loadFloat4(first + 4), loadFloat4(first + 8), loadFloat4(first + 12)});
}

Bands sumBands(std::span<const float> bins) {
  Bands bands;
  for (std::size_t band = 0; band < kBandCount; band += kLaneCount) {
    const auto bandBins = loadBandBins(bins, band);
    storeFloat4(&bands[band], (bandBins[0] + bandBins[1]) + (bandBins[2] + bandBins[3]));
  }
  return bands;
}

// The mean over bands of log2(arithmetic mean / geometric mean) of the band's bins.
float computeTonality(std::span<const float> bins, const Bands& bands, float maskingFloor) {
  const float logProduct = sumOverRange(kParameters.tonalityRange, [&](std::size_t band) {
    const Float4 inverseMean = float{kBinsPerBand} / (loadFloat4(&bands[band]) + maskingFloor);
    Float4 product = broadcastFloat4(1);
    for (const Float4 binPower : loadBandBins(bins, band)) {
      product *= (binPower + maskingFloor / kBinsPerBand) * inverseMean;
    }
    return approximateLog2(product);
  });
  return -logProduct / (kBinsPerBand * kParameters.tonalityRange.getBandCount());
}

}  // namespace

WidebandExtractor::WidebandExtractor() {
  fluxWeights_.fill(kParameters.fullRangeFluxWeight / kBandCount);
  fluxWeights_[0] += kParameters.kickFluxWeight;
  for (std::size_t band = kParameters.trebleRange.lowHz / kBandWidthHz; band < kBandCount; ++band) {
    fluxWeights_[band] += 1 / kParameters.trebleRange.getBandCount();
  }
  // Auditory bands widen with frequency, so each 125 Hz adds less loudness. Band 0 holds no
  // formant.
  for (std::size_t band = 1; band < kBandCount; ++band) {
    vowelWeights_[band] = 1 / std::sqrt(static_cast<float>(band) + 0.5f);
  }
}

// 1. Sum the power spectrum into bands.
// 2. Take as each band's reference its greater power of 20 and 30 ms earlier.
// 3. Reduce the bands, and their rise above the reference, to one number per feature.
void WidebandExtractor::extractFrame(std::span<const float> bins, float maskingFloor,
                                     WidebandFeatures& features) {
  const Bands bands = sumBands(bins);
  const auto loadPower = [&](std::size_t band) { return loadFloat4(&bands[band]); };
  const auto loadReference = [&](std::size_t band) {
    return getLaneMaxima(loadFloat4(&history_[1][band]), loadFloat4(&history_[2][band]));
  };

  const float power = sumOverRange(kParameters.fullRange, loadPower);
  const float brightness = sumOverRange(kParameters.fullRange, [&](std::size_t band) {
    const Float4 frequency = static_cast<float>(band) + Float4{0, 1, 2, 3};
    return frequency * frequency * loadPower(band);
  });
  const float percussiveFlux = sumOverRange(kParameters.fullRange, [&](std::size_t band) {
    return loadFloat4(&fluxWeights_[band]) *
           computeLogRise(loadPower(band), loadReference(band), maskingFloor);
  });
  const float trebleLevelSum = sumOverRange(kParameters.trebleRange, [&](std::size_t band) {
    return approximateLog2(loadPower(band) + maskingFloor);
  });
  const float addedTreblePower = sumOverRange(kParameters.addedPowerRange, [&](std::size_t band) {
    return getLaneMaxima(loadPower(band) - loadReference(band), Float4{});
  });
  const float vowelLoudness = sumOverRange(kParameters.vowelRange, [&](std::size_t band) {
    return loadFloat4(&vowelWeights_[band]) *
           computeSquareRoots(computeSquareRoots(loadPower(band) + kMinPower));
  });
  const float sonorantPower = sumOverRange(kParameters.sonorantRange, loadPower) - bands[0];

  features.power.push_back(power + kMinPower);
  features.brightness.push_back(brightness);
  features.percussiveFlux.push_back(percussiveFlux);
  features.kickPower.push_back(bands[0] + maskingFloor);
  features.trebleLevel.push_back(trebleLevelSum / kParameters.trebleRange.getBandCount());
  features.addedTreblePower.push_back(addedTreblePower);
  features.tonality.push_back(computeTonality(bins, bands, maskingFloor));
  features.vowelLoudness.push_back(vowelLoudness);
  features.sonority.push_back(sonorantPower / (power + maskingFloor));
  history_ = {bands, history_[0], history_[1]};
}

}  // namespace tunefelt
