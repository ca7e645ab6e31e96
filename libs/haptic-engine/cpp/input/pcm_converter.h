#pragma once

#include <cstddef>
#include <cstdint>
#include <functional>
#include <span>
#include <vector>

#include "dsp/dc_blocker.h"
#include "dsp/resampler.h"
#include "input/downmixer.h"

namespace tunefelt {

// The next samples of the three continuous signals that the analysis stages read.
struct AnalysisSignals {
  // At kAnalysisSampleRateHz, without DC.
  std::vector<float> mono;
  // At kBassSampleRateHz.
  std::vector<float> bassMid;
  std::vector<float> bassSide;
};

using SignalConsumer = std::function<void(const AnalysisSignals&)>;

struct PcmFormat {
  int sampleRateHz = 0;
  int channelCount = 0;

  bool operator==(const PcmFormat&) const = default;
};

// Converts PCM of one format to AnalysisSignals. It works in blocks of a fixed size, so the result
// does not depend on how the input is split. A sample frame is one sample of every channel.
class PcmConverter {
 public:
  PcmConverter(const PcmFormat& format, SignalConsumer consumeSignals);

  void appendSamples(std::span<const float> interleavedSamples);
  void appendSilence(std::int64_t sampleFrameCount);

  // Pads the signals to a whole millisecond and returns their duration in milliseconds.
  std::int64_t finishConversion();

  [[nodiscard]] const PcmFormat& getFormat() const { return format_; }
  [[nodiscard]] std::int64_t getDurationUs() const;

 private:
  void convertBlock(std::span<const float> interleavedSamples);
  void emitSignals();

  PcmFormat format_;
  SignalConsumer consumeSignals_;
  std::size_t blockSize_;
  std::vector<float> partialBlock_;
  std::int64_t sampleCount_ = 0;
  Downmixer downmixer_;
  Resampler monoResampler_;
  Resampler bassMidResampler_;
  Resampler bassSideResampler_;
  DcBlocker dcBlocker_;
  AnalysisSignals signals_;
};

}  // namespace tunefelt
