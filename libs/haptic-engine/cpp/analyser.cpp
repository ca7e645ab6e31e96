#include "analyser.h"

#include <algorithm>

#include "analysis_builder.h"
#include "measurement_pipeline.h"

namespace tunefelt {
namespace {

struct InputLimits {
  // About 12 days, which keeps the products of times and rates within 64 bits.
  std::int64_t maxTimestampUs = std::int64_t{1} << 40;
  // An encoder adds priming and padding, so media of exactly maxDurationMs decodes to more.
  std::int64_t durationToleranceMs = 250;
};
constexpr InputLimits kLimits;

AnalysisStatus validateChunk(const PcmChunk& chunk, std::int64_t maxDurationMs) {
  if (chunk.sampleRateHz < kMinSampleRateHz || chunk.sampleRateHz > kMaxSampleRateHz ||
      chunk.channelCount < 1 || chunk.channelCount > kMaxChannelCount ||
      std::ssize(chunk.samples) % chunk.channelCount != 0 ||
      chunk.timestampUs < -kLimits.maxTimestampUs) {
    return AnalysisStatus::invalidArgument;
  }
  const std::int64_t sampleFrameCount = std::ssize(chunk.samples) / chunk.channelCount;
  const std::int64_t durationUs = sampleFrameCount * kMicrosecondsPerSecond / chunk.sampleRateHz;
  if (chunk.timestampUs > kLimits.maxTimestampUs ||
      (chunk.timestampUs + durationUs) / 1000 - kLimits.durationToleranceMs > maxDurationMs) {
    return AnalysisStatus::tooLong;
  }
  return AnalysisStatus::ok;
}

}  // namespace

Analyser::Analyser(const AnalyserOptions& options)
    : options_(options), pipeline_(std::make_unique<MeasurementPipeline>()) {}

Analyser::~Analyser() = default;

AnalysisStatus Analyser::appendPcm(const PcmChunk& chunk) {
  if (status_ == AnalysisStatus::ok) {
    status_ = isCancellationRequested_ ? AnalysisStatus::cancelled
                                       : validateChunk(chunk, options_.maxDurationMs);
  }
  if (status_ != AnalysisStatus::ok || chunk.samples.empty()) {
    return status_;
  }
  pipeline_->appendChunk(chunk);
  if (options_.expectedDurationMs > 0) {
    const std::int64_t endTimeMs = pipeline_->getEndTimeMs();
    progressPercent_ =
        static_cast<int>(std::min<std::int64_t>(99, 100 * endTimeMs / options_.expectedDurationMs));
  }
  return status_;
}

AnalysisStatus Analyser::finishAnalysis(HapticAnalysis& analysis) {
  if (status_ == AnalysisStatus::ok && isCancellationRequested_) {
    status_ = AnalysisStatus::cancelled;
  }
  if (status_ != AnalysisStatus::ok) {
    return status_;
  }
  const Measurements measurements = pipeline_->finishMeasurement();
  analysis = buildAnalysis(measurements, static_cast<std::int32_t>(pipeline_->getEndTimeMs()));
  pipeline_.reset();
  status_ = AnalysisStatus::invalidArgument;
  progressPercent_ = 100;
  return AnalysisStatus::ok;
}

}  // namespace tunefelt
