#pragma once

#include <atomic>
#include <cstdint>
#include <memory>

#include "haptic_analysis.h"
#include "pcm_chunk.h"

namespace tunefelt {

class MeasurementPipeline;

// The JNI and WebAssembly bindings pass these values as integers.
enum class AnalysisStatus : std::uint8_t {
  ok = 0,
  invalidArgument = 1,
  tooLong = 2,
  cancelled = 3
};

struct AnalyserOptions {
  // Audio that ends later gives tooLong.
  std::int64_t maxDurationMs = std::int64_t{60} * 60 * 1000;
  // The duration that the container reports, or 0 if unknown. It scales the progress.
  std::int64_t expectedDurationMs = 0;
};

// Turns a stream of PCM chunks into a HapticAnalysis. It does no I/O and starts no thread.
// A status other than ok is final: every later call returns it.
class Analyser {
 public:
  explicit Analyser(const AnalyserOptions& options = {});
  ~Analyser();
  Analyser(const Analyser&) = delete;
  Analyser& operator=(const Analyser&) = delete;

  [[nodiscard]] AnalysisStatus appendPcm(const PcmChunk& chunk);

  // Ends the stream and, on ok, fills `analysis`. Later calls give invalidArgument.
  [[nodiscard]] AnalysisStatus finishAnalysis(HapticAnalysis& analysis);

  // 0 to 99 while chunks arrive, and 100 once finishAnalysis has succeeded. Thread-safe.
  [[nodiscard]] int getProgressPercent() const { return progressPercent_; }

  // Makes the next call return cancelled. Thread-safe.
  void requestCancellation() { isCancellationRequested_ = true; }

 private:
  AnalyserOptions options_;
  std::unique_ptr<MeasurementPipeline> pipeline_;
  AnalysisStatus status_ = AnalysisStatus::ok;
  std::atomic<int> progressPercent_ = 0;
  std::atomic<bool> isCancellationRequested_ = false;
};

}  // namespace tunefelt
