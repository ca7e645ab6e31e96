#pragma once

namespace tunefelt {

// The predominant line in one 10 ms frame.
struct MelodyFrame {
  float pitchHz = 0;    // 0 when the frame is unvoiced.
  float amplitude = 0;  // Linear RMS of the line; 0 when the frame is unvoiced.

  bool operator==(const MelodyFrame&) const = default;
};

}  // namespace tunefelt
