#pragma once

#include <array>
#include <optional>
#include <span>
#include <vector>

#include "analysis_rates.h"
#include "dsp/biquad.h"

namespace tunefelt {

// Measures the amplitude of the band below 150 Hz.
class BassMeter {
 public:
  // Both signals are at kBassSampleRateHz and have the same size.
  void appendSamples(std::span<const float> mid, std::span<const float> side);

  // Returns the RMS amplitude of each of frameCount frames.
  std::vector<float> finishMeasurement(std::size_t frameCount);

 private:
  class BandFilter {
   public:
    BandFilter();
    double filterSample(float sample);

   private:
    std::array<Biquad, 5> sections_;
    std::optional<float> firstSample_;
  };

  static constexpr int kBassSamplesPerFrame = kBassSampleRateHz / kFrameRateHz;

  BandFilter midFilter_;
  BandFilter sideFilter_;
  double energy_ = 0;
  int sampleCount_ = 0;
  std::vector<float> framePowers_;
};

}  // namespace tunefelt
