#include "bass/bass_meter.h"

#include <cmath>
#include <numbers>
#include <utility>

#include "dsp/moving_statistics.h"

namespace tunefelt {
namespace {

struct BassParameters {
  // Removes DC and subsonic drift.
  double highPassHz = 15;
  double lowPassHz = 150;
  // The power of a 30 Hz tone ripples at 60 Hz. Means over 3 and 5 frames in series reduce that
  // ripple to a few per cent from 20 Hz up, and still separate sixteenth notes.
  std::array<std::size_t, 2> smoothingRadii = {1, 2};
};
constexpr BassParameters kParameters;

// One of the four sections of an eighth-order Butterworth filter.
Biquad createLowPassSection(int sectionIndex) {
  const double quality = 1 / (2 * std::cos((2 * sectionIndex + 1) * std::numbers::pi / 16));
  return Biquad::createLowPass(kParameters.lowPassHz / kBassSampleRateHz, quality);
}

}  // namespace

BassMeter::BandFilter::BandFilter()
    : sections_{Biquad::createHighPass(kParameters.highPassHz / kBassSampleRateHz,
                                       1 / std::numbers::sqrt2),
                createLowPassSection(0), createLowPassSection(1), createLowPassSection(2),
                createLowPassSection(3)} {}

double BassMeter::BandFilter::filterSample(float sample) {
  // Subtracting the first sample keeps a DC offset from entering the filter as a step.
  if (!firstSample_) {
    firstSample_ = sample;
  }
  double output = sample - *firstSample_;
  for (Biquad& section : sections_) {
    output = section.filterSample(output);
  }
  return output;
}

// 1. Band-pass mid and side, and add their powers, so that bass in opposite phase counts in full.
// 2. Average the power over each 10 ms. The filter's delay of about 5 ms centres that span on the
//    frame's time.
// 3. In finishMeasurement, smooth the power and take its root.
void BassMeter::appendSamples(std::span<const float> mid, std::span<const float> side) {
  for (std::size_t index = 0; index < mid.size(); ++index) {
    const double midSample = midFilter_.filterSample(mid[index]);
    const double sideSample = sideFilter_.filterSample(side[index]);
    energy_ += midSample * midSample + sideSample * sideSample;
    if (++sampleCount_ == kBassSamplesPerFrame) {
      framePowers_.push_back(static_cast<float>(energy_ / kBassSamplesPerFrame));
      energy_ = 0;
      sampleCount_ = 0;
    }
  }
}

std::vector<float> BassMeter::finishMeasurement(std::size_t frameCount) {
  std::vector<float> values = std::move(framePowers_);
  values.resize(frameCount, values.empty() ? 0.0f : values.back());
  for (const std::size_t radius : kParameters.smoothingRadii) {
    values = computeMovingMean(values, radius);
  }
  for (float& value : values) {
    value = std::sqrt(value);
  }
  return values;
}

}  // namespace tunefelt
