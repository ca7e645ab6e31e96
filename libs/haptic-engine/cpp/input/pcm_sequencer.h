#pragma once

#include <cstdint>
#include <optional>

#include "input/pcm_converter.h"
#include "pcm_chunk.h"

namespace tunefelt {

// Joins timestamped chunks into continuous AnalysisSignals that start at media time 0.
class PcmSequencer {
 public:
  explicit PcmSequencer(SignalConsumer consumeSignals);

  // `chunk` is valid and not empty.
  void appendChunk(const PcmChunk& chunk);

  // Emits the samples that are still buffered.
  void flushSignals();

  // Media time of the end of the audio appended so far.
  [[nodiscard]] std::int64_t getEndTimeUs() const;

 private:
  SignalConsumer consumeSignals_;
  std::optional<PcmConverter> converter_;
  std::int64_t converterStartTimeUs_ = 0;
};

}  // namespace tunefelt
