#include "analyser.h"

#include <algorithm>
#include <cmath>

#include "bass/bass_meter.h"
#include "input/pcm_sequencer.h"
#include "melody/melody_tracker.h"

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

class Analyser::Pipeline {
 public:
  PcmSequencer sequencer{[this](const AnalysisSignals& signals) {
    melodyTracker_.appendSamples(signals.mono);
    bassMeter_.appendSamples(signals.bassMid, signals.bassSide);
    for (const float sample : signals.mono) {
      if (sampleCount_++ % kSamplesPerFrame == 0) {
        powers_.push_back(0);
      }
      powers_.back() += sample * sample / kSamplesPerFrame;
    }
  }};

  HapticAnalysis buildAnalysis() {
    sequencer.flushSignals();
    HapticAnalysis analysis;
    analysis.durationMs = static_cast<std::int32_t>(sequencer.getEndTimeUs() / 1000);
    const std::size_t frameCount = powers_.size();
    if (frameCount == 0) {
      return analysis;
    }
    std::vector<float> sortedPowers = powers_;
    std::sort(sortedPowers.begin(), sortedPowers.end());
    const float level = std::max(std::sqrt(sortedPowers[frameCount * 19 / 20]), 0.001f);
    const auto computeIntensity = [level](float amplitude) {
      return amplitude < 0.02f * level ? 0.0f : std::min(1.0f, std::sqrt(amplitude / level));
    };
    for (const MelodyFrame& frame : melodyTracker_.finishTracking()) {
      analysis.mainCurve.push_back(
          {frame.pitchHz > 0 ? computeIntensity(frame.amplitude) : 0,
           std::clamp(0.2f + 0.8f * (frame.pitchHz - 80) / 920, 0.2f, 1.0f)});
    }
    for (const float amplitude : bassMeter_.finishMeasurement(frameCount)) {
      analysis.bassCurve.push_back(computeIntensity(amplitude));
    }
    float decayedPower = 0;
    for (std::size_t index = 0; index < frameCount; ++index) {
      const auto timeMs = static_cast<std::int32_t>(index * kFrameDurationMs);
      const float strength = computeIntensity(std::sqrt(powers_[index]));
      if (powers_[index] > 2 * decayedPower && strength > 0 &&
          (analysis.transients.empty() || timeMs - analysis.transients.back().timeMs >= 60)) {
        analysis.transients.push_back({timeMs, strength, TransientType::onset});
      }
      decayedPower = std::max(0.85f * decayedPower, powers_[index]);
      std::uint8_t& point = analysis.loudnessOverview[index * kOverviewPointCount / frameCount];
      point = std::max(point, static_cast<std::uint8_t>(255 * strength * strength));
    }
    return analysis;
  }

 private:
  MelodyTracker melodyTracker_;
  BassMeter bassMeter_;
  std::vector<float> powers_;
  std::int64_t sampleCount_ = 0;
};

Analyser::Analyser(const AnalyserOptions& options)
    : options_(options), pipeline_(std::make_unique<Pipeline>()) {}

Analyser::~Analyser() = default;

AnalysisStatus Analyser::appendPcm(const PcmChunk& chunk) {
  if (status_ == AnalysisStatus::ok) {
    status_ = isCancellationRequested_ ? AnalysisStatus::cancelled
                                       : validateChunk(chunk, options_.maxDurationMs);
  }
  if (status_ != AnalysisStatus::ok || chunk.samples.empty()) {
    return status_;
  }
  pipeline_->sequencer.appendChunk(chunk);
  if (options_.expectedDurationMs > 0) {
    const std::int64_t endTimeMs = pipeline_->sequencer.getEndTimeUs() / 1000;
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
  analysis = pipeline_->buildAnalysis();
  pipeline_.reset();
  status_ = AnalysisStatus::invalidArgument;
  progressPercent_ = 100;
  return AnalysisStatus::ok;
}

}  // namespace tunefelt
