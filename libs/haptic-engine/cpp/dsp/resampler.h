#pragma once

#include <cstddef>
#include <cstdint>
#include <span>
#include <vector>

namespace tunefelt {

struct ResamplerParameters {
  int inputRateHz = 0;
  int outputRateHz = 0;
  // Kernel length, in sample periods of the lower rate. The transition band is centred on half
  // that rate, and is about 3 / kernelPeriodCount of it wide.
  int kernelPeriodCount = 0;
};

// Streaming polyphase resampler without delay: output sample n describes the time
// n / outputRateHz. Positions are integer fractions, so they do not drift. The first and the last
// input sample are held beyond the ends of the stream, so a DC offset causes no step.
class Resampler {
 public:
  explicit Resampler(const ResamplerParameters& parameters);

  // Appends to `output` every sample that the input so far determines.
  void appendSamples(std::span<const float> samples, std::vector<float>& output);

  // Appends to `output` until the stream has produced totalOutputCount samples.
  void finishStream(std::int64_t totalOutputCount, std::vector<float>& output);

 private:
  void produceSamples(std::size_t count, std::vector<float>& output);

  // One output sample advances the input position by stepNumerator_ / stepDenominator_ samples.
  std::uint32_t stepNumerator_;
  std::uint32_t stepDenominator_;
  std::size_t tapCount_;
  std::size_t phaseCount_;
  // phaseCount_ rows of tapCount_ coefficients.
  std::vector<float> kernels_;

  // Starts with the first tap of the next output sample.
  std::vector<float> pendingInput_;
  std::uint32_t positionRemainder_ = 0;
  std::int64_t outputCount_ = 0;
};

}  // namespace tunefelt
