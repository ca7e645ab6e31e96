#include "input/pcm_converter.h"

#include <algorithm>
#include <utility>

#include "analysis_rates.h"

namespace tunefelt {
namespace {

struct ConversionParameters {
  int blocksPerSecond = 100;
  // Flat to 5 kHz. Content from 8 to 11 kHz folds into the band above that, where only attacks are
  // measured, and keeps hi-hats detectable.
  int monoKernelPeriodCount = 8;
  // Rejects everything that would fold below 150 Hz.
  int bassKernelPeriodCount = 5;
};
constexpr ConversionParameters kParameters;

}  // namespace

PcmConverter::PcmConverter(const PcmFormat& format, SignalConsumer consumeSignals)
    : format_(format),
      consumeSignals_(std::move(consumeSignals)),
      blockSize_(static_cast<std::size_t>(format.sampleRateHz / kParameters.blocksPerSecond) *
                 static_cast<std::size_t>(format.channelCount)),
      downmixer_(static_cast<std::size_t>(format.channelCount)),
      monoResampler_({.inputRateHz = format.sampleRateHz,
                      .outputRateHz = kAnalysisSampleRateHz,
                      .kernelPeriodCount = kParameters.monoKernelPeriodCount}),
      bassMidResampler_({.inputRateHz = format.sampleRateHz,
                         .outputRateHz = kBassSampleRateHz,
                         .kernelPeriodCount = kParameters.bassKernelPeriodCount}),
      bassSideResampler_(bassMidResampler_) {}

void PcmConverter::appendSamples(std::span<const float> interleavedSamples) {
  sampleCount_ += std::ssize(interleavedSamples);
  while (!interleavedSamples.empty()) {
    const auto part = interleavedSamples.first(
        std::min(interleavedSamples.size(), blockSize_ - partialBlock_.size()));
    interleavedSamples = interleavedSamples.subspan(part.size());
    if (part.size() == blockSize_) {
      convertBlock(part);
      continue;
    }
    partialBlock_.insert(partialBlock_.end(), part.begin(), part.end());
    if (partialBlock_.size() == blockSize_) {
      convertBlock(partialBlock_);
      partialBlock_.clear();
    }
  }
}

void PcmConverter::appendSilence(std::int64_t sampleFrameCount) {
  const std::vector<float> silence(blockSize_);
  for (std::int64_t remainingCount = sampleFrameCount * format_.channelCount; remainingCount > 0;
       remainingCount -= std::ssize(silence)) {
    const std::int64_t count = std::min<std::int64_t>(remainingCount, std::ssize(silence));
    appendSamples(std::span(silence).first(static_cast<std::size_t>(count)));
  }
}

std::int64_t PcmConverter::finishConversion() {
  convertBlock(partialBlock_);
  const std::int64_t durationMs = (getDurationUs() + 999) / 1000;
  monoResampler_.finishStream(durationMs * kAnalysisSampleRateHz / 1000, signals_.mono);
  bassMidResampler_.finishStream(durationMs * kBassSampleRateHz / 1000, signals_.bassMid);
  if (format_.channelCount > 1) {
    bassSideResampler_.finishStream(durationMs * kBassSampleRateHz / 1000, signals_.bassSide);
  }
  emitSignals();
  return durationMs;
}

std::int64_t PcmConverter::getDurationUs() const {
  return sampleCount_ / format_.channelCount * kMicrosecondsPerSecond / format_.sampleRateHz;
}

void PcmConverter::convertBlock(std::span<const float> interleavedSamples) {
  const DownmixedBlock block = downmixer_.downmixBlock(interleavedSamples);
  monoResampler_.appendSamples(block.mid, signals_.mono);
  bassMidResampler_.appendSamples(block.mid, signals_.bassMid);
  bassSideResampler_.appendSamples(block.side, signals_.bassSide);
  emitSignals();
}

void PcmConverter::emitSignals() {
  // Mono has no side signal.
  signals_.bassSide.resize(signals_.bassMid.size());
  dcBlocker_.filterInPlace(signals_.mono);
  consumeSignals_(signals_);
  signals_.mono.clear();
  signals_.bassMid.clear();
  signals_.bassSide.clear();
}

}  // namespace tunefelt
