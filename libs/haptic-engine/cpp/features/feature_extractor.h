#pragma once

#include <functional>
#include <span>
#include <vector>

#include "features/attack_extractor.h"
#include "features/frame_features.h"
#include "features/narrowband_extractor.h"
#include "features/power_spectrum.h"
#include "features/wideband_extractor.h"

namespace tunefelt {

// Reduces the mono signal to FrameFeatures, with windows centred on each frame's time.
class FeatureExtractor {
 public:
  using SpectrumConsumer = std::function<void(std::span<const float>)>;

  // consumeNarrowbandSpectrum receives the bins of each frame, so that the melody stage needs no
  // FFT of its own.
  explicit FeatureExtractor(SpectrumConsumer consumeNarrowbandSpectrum);

  void appendSamples(std::span<const float> samples);

  // Ends the stream and returns ceil(sampleCount / kSamplesPerFrame) frames.
  FrameFeatures finishExtraction();

 private:
  void extractPendingFrames();
  void extractFrame(std::span<const float> window);

  SpectrumConsumer consumeNarrowbandSpectrum_;
  // Starts with the longest window of the next frame.
  std::vector<float> pendingSamples_;
  float maskingFloor_ = 0;
  PowerSpectrum widebandSpectrum_{WidebandExtractor::kWindowSize, WidebandExtractor::kBinCount};
  PowerSpectrum narrowbandSpectrum_{NarrowbandExtractor::kWindowSize,
                                    NarrowbandExtractor::kBinCount};
  WidebandExtractor widebandExtractor_;
  NarrowbandExtractor narrowbandExtractor_;
  AttackExtractor attackExtractor_;
  FrameFeatures features_;
};

}  // namespace tunefelt
