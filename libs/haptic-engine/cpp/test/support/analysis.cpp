#include "test/support/analysis.h"

#include <algorithm>
#include <cmath>
#include <numeric>

#include "analyser.h"
#include "measurement_pipeline.h"

namespace tunefelt::test {

HapticAnalysis analyseSignal(const std::vector<float>& samples, int sampleRateHz,
                             int channelCount) {
  Analyser analyser;
  HapticAnalysis analysis;
  EXPECT_EQ(analyser.appendPcm({samples, sampleRateHz, channelCount}), AnalysisStatus::ok);
  EXPECT_EQ(analyser.finishAnalysis(analysis), AnalysisStatus::ok);
  return analysis;
}

Measurements measureSignal(const Signal& signal) {
  MeasurementPipeline pipeline;
  pipeline.appendChunk({.samples = signal, .sampleRateHz = kSampleRateHz, .channelCount = 1});
  return pipeline.finishMeasurement();
}

std::vector<double> getTransientTimes(const HapticAnalysis& analysis,
                                      std::optional<TransientType> type) {
  std::vector<double> times;
  for (const Transient& transient : analysis.transients) {
    if (!type || transient.type == type) {
      times.push_back(transient.timeMs / 1000.0);
    }
  }
  return times;
}

std::vector<double> getFrameTimes(const std::vector<std::size_t>& frames) {
  std::vector<double> times(frames.size());
  std::ranges::transform(frames, times.begin(),
                         [](std::size_t frame) { return getFrameTimeMs(frame) / 1000.0; });
  return times;
}

float getStrengthAt(const HapticAnalysis& analysis, double time) {
  for (const Transient& transient : analysis.transients) {
    if (std::abs(transient.timeMs / 1000.0 - time) <= 0.03) {
      return transient.strength;
    }
  }
  return 0;
}

std::vector<float> getMainIntensities(const HapticAnalysis& analysis) {
  std::vector<float> intensities(analysis.mainCurve.size());
  std::ranges::transform(analysis.mainCurve, intensities.begin(), &MainCurvePoint::intensity);
  return intensities;
}

float getMeanBetween(std::span<const float> series, double startTime, double endTime) {
  const auto first = series.begin() + std::lround(startTime * kFrameRateHz);
  const auto last = series.begin() + std::lround(endTime * kFrameRateHz);
  return std::accumulate(first, last, 0.0f) / static_cast<float>(last - first);
}

float getMaximum(std::span<const float> series) { return std::ranges::max(series); }

float getExpectedSharpness(double pitchHz) {
  return static_cast<float>(0.2 + 0.8 * (pitchHz - 80) / 920);
}

testing::AssertionResult areTimesNear(const std::vector<double>& actual,
                                      const std::vector<double>& expected, double tolerance) {
  const auto isNear = [tolerance](double left, double right) {
    return std::abs(left - right) <= tolerance + 1e-9;
  };
  if (std::ranges::equal(actual, expected, isNear)) {
    return testing::AssertionSuccess();
  }
  return testing::AssertionFailure() << "got " << testing::PrintToString(actual) << ", expected "
                                     << testing::PrintToString(expected);
}

}  // namespace tunefelt::test
