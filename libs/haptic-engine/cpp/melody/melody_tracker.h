#pragma once

#include <cstddef>
#include <span>
#include <vector>

#include "melody/melody_frame.h"
#include "melody/pitch_candidate.h"
#include "melody/spectral_peak_picker.h"

namespace tunefelt {

// Streaming estimator of the predominant pitch.
class MelodyTracker {
 public:
  // The melody is decided in blocks, so that only the result grows with the length of the stream.
  static constexpr std::size_t kBlockFrameCount = 18000;
  // Each block is decided together with this many frames on either side.
  static constexpr std::size_t kContextFrameCount = 1500;

  MelodyTracker();

  // `powers` is the narrowband spectrum of the next frame, as FeatureExtractor supplies it.
  void appendSpectrum(std::span<const float> powers);

  // Ends the stream and returns one frame for each spectrum.
  std::vector<MelodyFrame> finishTracking();

 private:
  void decideFrames(std::size_t trailingContextCount);

  SpectralPeakPicker peakPicker_;
  std::vector<CandidateFrame> candidateFrames_;
  std::vector<MelodyFrame> melodyFrames_;
};

}  // namespace tunefelt
