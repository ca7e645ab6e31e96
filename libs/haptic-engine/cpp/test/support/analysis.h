#pragma once

#include <gtest/gtest.h>

#include <cstddef>
#include <optional>
#include <span>
#include <vector>

#include "features/measurements.h"
#include "haptic_analysis.h"
#include "test/support/signals.h"

namespace tunefelt::test {

HapticAnalysis analyseSignal(const std::vector<float>& samples, int sampleRateHz = kSampleRateHz,
                             int channelCount = 1);
Measurements measureSignal(const Signal& signal);

// Times are in seconds.
std::vector<double> getTransientTimes(const HapticAnalysis& analysis,
                                      std::optional<TransientType> type = {});
std::vector<double> getFrameTimes(const std::vector<std::size_t>& frames);
// The strength of the transient within 30 ms of `time`, or 0.
float getStrengthAt(const HapticAnalysis& analysis, double time);

std::vector<float> getMainIntensities(const HapticAnalysis& analysis);
float getMeanBetween(std::span<const float> series, double startTime, double endTime);
float getMaximum(std::span<const float> series);
float getExpectedSharpness(double pitchHz);

testing::AssertionResult areTimesNear(const std::vector<double>& actual,
                                      const std::vector<double>& expected, double tolerance);

}  // namespace tunefelt::test
