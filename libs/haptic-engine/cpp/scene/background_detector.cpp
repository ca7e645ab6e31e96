#include "scene/background_detector.h"

#include <algorithm>
#include <numeric>
#include <span>

namespace tunefelt {
namespace {

struct BackgroundParameters {
  // In frames.
  std::size_t windowSize = 50;
  std::size_t hopSize = 10;
  // The windows of these frames overlap the ends of the stream.
  std::size_t edgeFrameCount = 5;
  // Each limit is just outside what white, pink and brown noise reach by chance.
  float maxContrast = 0.39f;
  float minFluxToMagnitudeRatio = 0.25f;
  float maxMagnitudeRatio = 1.7f;
  float maxPercussiveFlux = 1.9f;
  // Loud noise that lasts less than this is a sound effect.
  std::size_t minLoudFrameCount = 400;
  // -15 dB from the reference level.
  float maxQuietPowerRatio = 0.03f;
};
constexpr BackgroundParameters kParameters;

struct FrameRange {
  std::size_t begin = 0;
  std::size_t end = 0;
};

std::span<const float> sliceSeries(std::span<const float> series, FrameRange range) {
  return series.subspan(range.begin, range.end - range.begin);
}

float computeMean(std::span<const float> series, FrameRange range) {
  const auto values = sliceSeries(series, range);
  return std::accumulate(values.begin(), values.end(), 0.0f) / static_cast<float>(values.size());
}

bool hasSteadyLevel(std::span<const float> magnitude, FrameRange window) {
  std::vector<float> levels;
  for (std::size_t begin = window.begin; begin < window.end; begin += kParameters.hopSize) {
    levels.push_back(computeMean(magnitude, {begin, begin + kParameters.hopSize}));
  }
  return std::ranges::max(levels) < kParameters.maxMagnitudeRatio * std::ranges::min(levels);
}

// Steady noise has no partials, no attack, randomly fluctuating bins and a constant level.
bool isSteadyNoise(const FrameFeatures& features, FrameRange window) {
  const NarrowbandFeatures& narrowband = features.narrowband;
  return computeMean(narrowband.contrast, window) < kParameters.maxContrast &&
         std::ranges::max(sliceSeries(features.wideband.percussiveFlux, window)) <
             kParameters.maxPercussiveFlux &&
         computeMean(narrowband.magnitudeFlux, window) >
             kParameters.minFluxToMagnitudeRatio * computeMean(narrowband.magnitude, window) &&
         hasSteadyLevel(narrowband.magnitude, window);
}

std::vector<FrameRange> findNoiseRanges(const Measurements& measurements) {
  std::vector<FrameRange> ranges;
  for (std::size_t end = kParameters.edgeFrameCount + kParameters.windowSize;
       end + kParameters.edgeFrameCount <= measurements.getFrameCount();
       end += kParameters.hopSize) {
    const FrameRange window{end - kParameters.windowSize, end};
    if (!isSteadyNoise(measurements, window)) {
      continue;
    }
    if (!ranges.empty() && window.begin <= ranges.back().end) {
      ranges.back().end = window.end;
    } else {
      ranges.push_back(window);
    }
  }
  return ranges;
}

FrameRange extendToStreamEnds(FrameRange range, std::size_t frameCount) {
  const std::size_t margin = kParameters.edgeFrameCount + kParameters.hopSize;
  return {range.begin <= margin ? 0 : range.begin,
          range.end + margin >= frameCount ? frameCount : range.end};
}

}  // namespace

// 1. Test overlapping half-second windows for steady noise, and join those that pass into ranges.
// 2. Mark each range that is quiet, long, or the whole item.
std::vector<bool> detectBackgroundNoise(const Measurements& measurements, float referenceLevel) {
  const std::size_t frameCount = measurements.getFrameCount();
  const float maxQuietPower = kParameters.maxQuietPowerRatio * referenceLevel * referenceLevel;
  std::vector<bool> isBackground(frameCount);
  for (const FrameRange noiseRange : findNoiseRanges(measurements)) {
    const FrameRange range = extendToStreamEnds(noiseRange, frameCount);
    if (range.end - range.begin >= std::min(kParameters.minLoudFrameCount, frameCount) ||
        computeMean(measurements.wideband.power, range) < maxQuietPower) {
      for (std::size_t frame = range.begin; frame < range.end; ++frame) {
        isBackground[frame] = true;
      }
    }
  }
  return isBackground;
}

}  // namespace tunefelt
