#pragma once

#include <cstddef>
#include <vector>

#include "features/frame_features.h"
#include "melody/melody_frame.h"

namespace tunefelt {

// Everything that is known of each frame at the end of the stream. The later stages read only this.
struct Measurements : FrameFeatures {
  Measurements(FrameFeatures features, std::vector<MelodyFrame> melodyFrames,
               FrameSeries bassAmplitudes);

  [[nodiscard]] std::size_t getFrameCount() const { return melody.size(); }

  // The share of the frame's power that belongs to the melody.
  [[nodiscard]] float getMelodyShare(std::size_t frame) const;

  // The share of the frame's power that lies below 110 Hz.
  [[nodiscard]] float getKickShare(std::size_t frame) const;

  std::vector<MelodyFrame> melody;
  FrameSeries bassAmplitude;
  // The melody's pitch in cents above 1 Hz, or 0 where it is unvoiced.
  FrameSeries pitchCents;
  // The greatest values within a second of each frame.
  FrameSeries peakPower;
  FrameSeries peakVowelLoudness;
};

}  // namespace tunefelt
