#include "melody/melody_tracker.h"

#include <cmath>
#include <utility>

#include "melody/bass_cancellation.h"
#include "melody/line_selection.h"
#include "melody/pitch_contours.h"
#include "melody/voicing.h"

namespace tunefelt {

MelodyTracker::MelodyTracker() {
  candidateFrames_.reserve(kBlockFrameCount + 2 * kContextFrameCount);
}

void MelodyTracker::appendSpectrum(std::span<const float> powers) {
  candidateFrames_.push_back(findPitchCandidates(peakPicker_.findPeaks(powers)));
  if (candidateFrames_.size() == kBlockFrameCount + 2 * kContextFrameCount) {
    decideFrames(kContextFrameCount);
    candidateFrames_.erase(candidateFrames_.begin(), candidateFrames_.begin() + kBlockFrameCount);
  }
}

std::vector<MelodyFrame> MelodyTracker::finishTracking() {
  decideFrames(0);
  // Frees the block before the analyser's later stages allocate.
  candidateFrames_ = std::vector<CandidateFrame>();
  return std::move(melodyFrames_);
}

// Appends the melody of candidateFrames_, except for the context at its ends:
// 1. Link the candidates into contours.
// 2. Select one line through them.
// 3. Keep the frames in which that line is a melody.
void MelodyTracker::decideFrames(std::size_t trailingContextCount) {
  const std::vector<LinePoint> line =
      selectLine(candidateFrames_, measureContours(candidateFrames_));
  const std::vector<bool> isVoiced = detectVoicing(line);
  const std::size_t leadingContextCount = melodyFrames_.empty() ? 0 : kContextFrameCount;
  for (std::size_t index = leadingContextCount; index < line.size() - trailingContextCount;
       ++index) {
    const PitchCandidate& candidate = line[index].candidate;
    melodyFrames_.push_back(isVoiced[index]
                                ? MelodyFrame{std::exp2(candidate.logPitch), candidate.amplitude}
                                : MelodyFrame{});
  }
}

}  // namespace tunefelt
