#pragma once

#include <cstddef>
#include <cstdint>

namespace tunefelt {

inline constexpr std::int64_t kMicrosecondsPerSecond = 1'000'000;

// The melody and transient stages read mono samples at this rate.
inline constexpr int kAnalysisSampleRateHz = 16000;

// The bass stage reads samples at this rate.
inline constexpr int kBassSampleRateHz = 1000;

// Frame n of every curve describes the time n * kFrameDurationMs.
inline constexpr int kFrameRateHz = 100;
inline constexpr int kFrameDurationMs = 1000 / kFrameRateHz;
inline constexpr int kSamplesPerFrame = kAnalysisSampleRateHz / kFrameRateHz;

constexpr int getFrameTimeMs(std::size_t frame) {
  return static_cast<int>(frame) * kFrameDurationMs;
}

}  // namespace tunefelt
