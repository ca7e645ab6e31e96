// The exports that WasmAnalyser.ts calls. Times are doubles, which JavaScript passes as numbers.

#include <cmath>
#include <cstdint>
#include <vector>

#include "analyser.h"
#include "analysis_file.h"

namespace tunefelt {

struct AnalyserHandle {
  Analyser analyser;
  std::vector<std::uint8_t> fileBytes;
};

[[clang::export_name("createAnalyser")]] AnalyserHandle* createAnalyser(double maxDurationMs,
                                                                        double expectedDurationMs) {
  return new AnalyserHandle{
      .analyser = Analyser({.maxDurationMs = std::llround(maxDurationMs),
                            .expectedDurationMs = std::llround(expectedDurationMs)}),
      .fileBytes = {}};
}

[[clang::export_name("appendPcm")]] AnalysisStatus appendPcm(AnalyserHandle* handle,
                                                             const float* samples,
                                                             std::size_t sampleCount,
                                                             int sampleRateHz, int channelCount,
                                                             double timestampUs) {
  return handle->analyser.appendPcm({.samples = {samples, sampleCount},
                                     .sampleRateHz = sampleRateHz,
                                     .channelCount = channelCount,
                                     .timestampUs = std::llround(timestampUs)});
}

[[clang::export_name("getProgressPercent")]] int getProgressPercent(const AnalyserHandle* handle) {
  return handle->analyser.getProgressPercent();
}

[[clang::export_name("finishAnalysis")]] AnalysisStatus finishAnalysis(AnalyserHandle* handle) {
  HapticAnalysis analysis;
  const AnalysisStatus status = handle->analyser.finishAnalysis(analysis);
  if (status == AnalysisStatus::ok) {
    handle->fileBytes = encodeAnalysisFile(analysis);
  }
  return status;
}

[[clang::export_name("getAnalysisFileAddress")]] const std::uint8_t* getAnalysisFileAddress(
    const AnalyserHandle* handle) {
  return handle->fileBytes.data();
}

[[clang::export_name("getAnalysisFileSize")]] std::size_t getAnalysisFileSize(
    const AnalyserHandle* handle) {
  return handle->fileBytes.size();
}

}  // namespace tunefelt
