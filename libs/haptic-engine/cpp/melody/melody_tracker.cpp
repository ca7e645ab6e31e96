#include "melody/melody_tracker.h"

#include <array>
#include <cmath>
#include <utility>

#include "analysis_rates.h"
#include "melody/bass_cancellation.h"
#include "melody/line_selection.h"
#include "melody/pitch_contours.h"
#include "melody/voicing.h"

namespace tunefelt {
namespace {

constexpr std::size_t kWindowSize = SpectralPeakPicker::kWindowSize;

}  // namespace

// Half a window of zeros centres frame 0 on the first sample.
MelodyTracker::MelodyTracker() : pendingSamples_(kWindowSize / 2) {
  candidateFrames_.reserve(kBlockFrameCount + 2 * kContextFrameCount);
}

void MelodyTracker::appendSamples(std::span<const float> samples) {
  pendingSamples_.insert(pendingSamples_.end(), samples.begin(), samples.end());
  std::span<const float> unread = pendingSamples_;
  for (; unread.size() >= kWindowSize; unread = unread.subspan(kSamplesPerFrame)) {
    candidateFrames_.push_back(
        findPitchCandidates(peakPicker_.findPeaks(unread.first<kWindowSize>())));
    if (candidateFrames_.size() == kBlockFrameCount + 2 * kContextFrameCount) {
      decideFrames(kContextFrameCount);
      candidateFrames_.erase(candidateFrames_.begin(), candidateFrames_.begin() + kBlockFrameCount);
    }
  }
  pendingSamples_.erase(pendingSamples_.begin(), pendingSamples_.end() - std::ssize(unread));
}

std::vector<MelodyFrame> MelodyTracker::finishTracking() {
  // These zeros complete every window whose centre lies within the stream.
  appendSamples(std::array<float, kWindowSize / 2 - 1>{});
  decideFrames(0);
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
