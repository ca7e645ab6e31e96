#pragma once

#include <span>
#include <vector>

#include "melody/pitch_candidate.h"
#include "melody/pitch_contours.h"

namespace tunefelt {

// The selected candidate of one frame. A frame without candidates has a score of 0.
struct LinePoint {
  PitchCandidate candidate;
  ContourStatistics contour;
  float score = 0;  // The contour's salience, weighted by how much it resembles a melody.
  float registerDistance = 0;  // Octaves from the pitch of the best candidates nearby.
  float totalStrength = 0;     // See CandidateFrame.
  float totalPower = 0;        // See CandidateFrame.
};

// Selects the most melodic candidate in every frame, whether or not a melody is playing.
std::vector<LinePoint> selectLine(std::span<const CandidateFrame> frames,
                                  std::span<const ContourFrame> contours);

}  // namespace tunefelt
