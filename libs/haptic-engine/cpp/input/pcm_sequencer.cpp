#include "input/pcm_sequencer.h"

#include <algorithm>
#include <cstdlib>
#include <utility>

#include "analysis_rates.h"

namespace tunefelt {
namespace {

// Above the timestamp rounding of any container, and below one lost AAC or Opus packet (20 ms).
// A smaller deviation is corrected once it has accumulated to this value.
constexpr std::int64_t kTimestampToleranceUs = 15'000;

}  // namespace

PcmSequencer::PcmSequencer(SignalConsumer consumeSignals)
    : consumeSignals_(std::move(consumeSignals)) {}

// 1. Start a new converter if the format has changed.
// 2. Compare the timestamp with the end of the audio so far. The first audio is aligned exactly.
// 3. Fill a gap with silence, or trim the part of the chunk that lies before that end.
void PcmSequencer::appendChunk(const PcmChunk& chunk) {
  const PcmFormat format{.sampleRateHz = chunk.sampleRateHz, .channelCount = chunk.channelCount};
  if (!converter_ || converter_->getFormat() != format) {
    flushSignals();
    converter_.emplace(format, consumeSignals_);
  }

  const std::int64_t endTimeUs = getEndTimeUs();
  const std::int64_t deviationUs = std::abs(chunk.timestampUs - endTimeUs);
  if (endTimeUs > 0 && deviationUs <= kTimestampToleranceUs) {
    converter_->appendSamples(chunk.samples);
    return;
  }

  const std::int64_t sampleFrameCount =
      (deviationUs * chunk.sampleRateHz + kMicrosecondsPerSecond / 2) / kMicrosecondsPerSecond;
  if (chunk.timestampUs > endTimeUs) {
    converter_->appendSilence(sampleFrameCount);
    converter_->appendSamples(chunk.samples);
  } else {
    const std::int64_t trimmedCount =
        std::min<std::int64_t>(sampleFrameCount * chunk.channelCount, std::ssize(chunk.samples));
    converter_->appendSamples(chunk.samples.subspan(static_cast<std::size_t>(trimmedCount)));
  }
}

void PcmSequencer::flushSignals() {
  if (converter_) {
    converterStartTimeUs_ += converter_->finishConversion() * 1000;
    converter_.reset();
  }
}

std::int64_t PcmSequencer::getEndTimeUs() const {
  return converterStartTimeUs_ + (converter_ ? converter_->getDurationUs() : 0);
}

}  // namespace tunefelt
