#pragma once

#include <span>
#include <vector>

#include "melody/pitch_candidate.h"

namespace tunefelt {

// Describes the contour through one candidate. Its frames count less the further away they are, so
// a contour that runs from a voice into an instrument is judged by its nearby part.
struct ContourStatistics {
  float frameCount = 0;  // 1 for an isolated candidate, up to 28 within a long note.
  float meanSalience = 0;
  float fluctuation = 0;  // 0 for a fixed pitch, up to 1 for a continuous glide or wide vibrato.
};

using ContourFrame = PerCandidate<ContourStatistics>;

// Links the candidates of consecutive frames into contours and describes each candidate's contour.
std::vector<ContourFrame> measureContours(std::span<const CandidateFrame> frames);

}  // namespace tunefelt
