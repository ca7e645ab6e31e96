#pragma once

#include <span>
#include <vector>

#include "features/attack_extractor.h"
#include "features/frame_features.h"
#include "features/narrowband_extractor.h"
#include "features/wideband_extractor.h"

namespace tunefelt {

// Reduces the mono signal to FrameFeatures, with windows centred on each frame's time.
class FeatureExtractor {
 public:
  FeatureExtractor();

  void appendSamples(std::span<const float> samples);

  // Ends the stream and returns ceil(sampleCount / kSamplesPerFrame) frames.
  FrameFeatures finishExtraction();

 private:
  void extractPendingFrames();

  // Starts with the longest window of the next frame.
  std::vector<float> pendingSamples_;
  float maskingFloor_ = 0;
  WidebandExtractor widebandExtractor_;
  NarrowbandExtractor narrowbandExtractor_;
  AttackExtractor attackExtractor_;
  FrameFeatures features_;
};

}  // namespace tunefelt
