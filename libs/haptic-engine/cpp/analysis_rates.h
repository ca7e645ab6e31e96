#pragma once

namespace tunefelt {

// Every stage after the input stage reads mono samples at this rate.
inline constexpr int kAnalysisSampleRateHz = 16000;

// Frame n of every curve describes the time n * kFrameDurationMs.
inline constexpr int kFrameRateHz = 100;
inline constexpr int kFrameDurationMs = 1000 / kFrameRateHz;
inline constexpr int kSamplesPerFrame = kAnalysisSampleRateHz / kFrameRateHz;

}  // namespace tunefelt
