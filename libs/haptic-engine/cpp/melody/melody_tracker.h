#pragma once

#include <span>
#include <vector>

#include "melody/melody_frame.h"

namespace tunefelt {

// Streaming estimator of the predominant pitch.
class MelodyTracker {
 public:
  MelodyTracker();

  // `samples` is finite 16 kHz mono audio in a chunk of any size.
  void appendSamples(std::span<const float> samples);

  // Ends the stream and returns ceil(sampleCount / 160) frames, frame n centred on n * 10 ms.
  std::vector<MelodyFrame> finishTracking();

 private:
  void analysePendingFrames();

  std::vector<float> pendingSamples_;
  std::vector<MelodyFrame> frames_;
};

}  // namespace tunefelt
