#include "dsp/resampler.h"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <numeric>

#include "dsp/simd.h"

namespace tunefelt {
namespace {

// The common rates need at most 320 phases. Others round the position to 1/320 of a sample.
constexpr std::size_t kMaxPhaseCount = 320;

// The dot product uses two accumulators.
constexpr std::size_t kTapsPerIteration = 2 * kLaneCount;

double getInputSamplesPerPeriod(const ResamplerParameters& parameters) {
  return std::max(1.0, static_cast<double>(parameters.inputRateHz) / parameters.outputRateHz);
}

std::size_t computeTapCount(const ResamplerParameters& parameters) {
  const double kernelLength = parameters.kernelPeriodCount * getInputSamplesPerPeriod(parameters);
  return static_cast<std::size_t>(std::ceil(kernelLength / kTapsPerIteration)) * kTapsPerIteration;
}

// Writes a Hamming-windowed sinc with unit DC gain, centred `fraction` after tap size / 2 - 1.
void designKernel(double fraction, double samplesPerPeriod, std::span<float> kernel) {
  const double halfLength = static_cast<double>(kernel.size()) / 2;
  for (std::size_t tap = 0; tap < kernel.size(); ++tap) {
    const double distance = static_cast<double>(tap) - (halfLength - 1) - fraction;
    const double angle = std::numbers::pi * distance / samplesPerPeriod;
    const double window = 0.54 + 0.46 * std::cos(std::numbers::pi * distance / halfLength);
    kernel[tap] = static_cast<float>(window * (angle == 0 ? 1 : std::sin(angle) / angle));
  }
  const float gain = std::accumulate(kernel.begin(), kernel.end(), 0.0f);
  for (float& coefficient : kernel) {
    coefficient /= gain;
  }
}

float applyKernel(const float* samples, const float* kernel, std::size_t tapCount) {
  Float4 firstSum = loadFloat4(samples) * loadFloat4(kernel);
  Float4 secondSum = loadFloat4(samples + kLaneCount) * loadFloat4(kernel + kLaneCount);
  for (std::size_t tap = kTapsPerIteration; tap < tapCount; tap += kTapsPerIteration) {
    firstSum += loadFloat4(samples + tap) * loadFloat4(kernel + tap);
    secondSum += loadFloat4(samples + tap + kLaneCount) * loadFloat4(kernel + tap + kLaneCount);
  }
  return sumLanes(firstSum + secondSum);
}

}  // namespace

Resampler::Resampler(const ResamplerParameters& parameters) {
  const int commonDivisor = std::gcd(parameters.inputRateHz, parameters.outputRateHz);
  stepNumerator_ = static_cast<std::uint32_t>(parameters.inputRateHz / commonDivisor);
  stepDenominator_ = static_cast<std::uint32_t>(parameters.outputRateHz / commonDivisor);
  tapCount_ = computeTapCount(parameters);
  phaseCount_ = std::min<std::size_t>(stepDenominator_, kMaxPhaseCount);
  kernels_.resize(phaseCount_ * tapCount_);
  for (std::size_t phase = 0; phase < phaseCount_; ++phase) {
    designKernel(static_cast<double>(phase) / static_cast<double>(phaseCount_),
                 getInputSamplesPerPeriod(parameters),
                 std::span(kernels_).subspan(phase * tapCount_, tapCount_));
  }
}

void Resampler::appendSamples(std::span<const float> samples, std::vector<float>& output) {
  if (samples.empty()) {
    return;
  }
  if (pendingInput_.empty()) {
    pendingInput_.assign(tapCount_ / 2 - 1, samples.front());
  }
  pendingInput_.insert(pendingInput_.end(), samples.begin(), samples.end());
  if (pendingInput_.size() < tapCount_) {
    return;
  }
  const std::uint64_t startIndexCount = pendingInput_.size() - tapCount_ + 1;
  const std::uint64_t positionRange = startIndexCount * stepDenominator_ - positionRemainder_;
  produceSamples(static_cast<std::size_t>((positionRange + stepNumerator_ - 1) / stepNumerator_),
                 output);
}

void Resampler::finishStream(std::int64_t totalOutputCount, std::vector<float>& output) {
  const auto missingCount = static_cast<std::size_t>(totalOutputCount - outputCount_);
  const float lastSample = pendingInput_.empty() ? 0.0f : pendingInput_.back();
  const std::size_t maxStep = stepNumerator_ / stepDenominator_ + 1;
  pendingInput_.resize(missingCount * maxStep + tapCount_, lastSample);
  produceSamples(missingCount, output);
}

void Resampler::produceSamples(std::size_t count, std::vector<float>& output) {
  const std::uint32_t wholeStep = stepNumerator_ / stepDenominator_;
  const std::uint32_t remainderStep = stepNumerator_ % stepDenominator_;
  // phaseCount_ / stepDenominator_ with 32 fractional bits, which keeps division out of the loop.
  const std::uint64_t phaseScale = (std::uint64_t{phaseCount_} << 32) / stepDenominator_;

  output.resize(output.size() + count);
  std::size_t startIndex = 0;
  std::uint32_t remainder = positionRemainder_;
  for (float& sample : std::span(output).last(count)) {
    const auto phase = static_cast<std::size_t>(remainder * phaseScale >> 32);
    sample = applyKernel(&pendingInput_[startIndex], &kernels_[phase * tapCount_], tapCount_);
    startIndex += wholeStep;
    remainder += remainderStep;
    if (remainder >= stepDenominator_) {
      remainder -= stepDenominator_;
      ++startIndex;
    }
  }
  positionRemainder_ = remainder;
  pendingInput_.erase(pendingInput_.begin(),
                      pendingInput_.begin() + static_cast<std::ptrdiff_t>(startIndex));
  outputCount_ += static_cast<std::int64_t>(count);
}

}  // namespace tunefelt
