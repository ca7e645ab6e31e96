#include "transients/pitch_step_detector.h"

#include <algorithm>
#include <cmath>

#include "dsp/moving_statistics.h"

namespace tunefelt {
namespace {

struct PitchStepParameters {
  // In frames. A window holds about one vibrato cycle, whose mean is the note's pitch.
  std::size_t windowSize = 16;
  int minVoicedCount = 13;
  // The frames between the windows hold the glide from one note to the next.
  std::size_t gapRadius = 2;
  float minStepCents = 70;
  // An exact octave is more often a tracking error than a legato step.
  float octaveToleranceCents = 60;
  // The step exceeds the windows' summed standard deviations, plus this offset, by minScore.
  float deviationOffsetCents = 30;
  float minScore = 1.2f;
  std::size_t peakRadius = 8;
  // The new note is at most 20 dB below the loudest sound nearby.
  int sustainOffset = 8;
  float minSustainToPeakRatio = 0.01f;
};
constexpr PitchStepParameters kParameters;

// Statistics of the voiced frames in a sliding window.
class PitchWindow {
 public:
  void addPitch(float cents) { accumulatePitch(cents, 1); }
  void removePitch(float cents) { accumulatePitch(cents, -1); }

  [[nodiscard]] bool isVoiced() const { return count_ >= kParameters.minVoicedCount; }
  [[nodiscard]] double getMean() const { return sum_ / count_; }
  [[nodiscard]] double getDeviation() const {
    return std::sqrt(std::max(squareSum_ / count_ - getMean() * getMean(), 0.0));
  }

 private:
  void accumulatePitch(double cents, int sign) {
    count_ += cents > 0 ? sign : 0;
    sum_ += sign * cents;
    squareSum_ += sign * cents * cents;
  }

  int count_ = 0;
  double sum_ = 0;
  double squareSum_ = 0;
};

float scoreStep(const PitchWindow& before, const PitchWindow& after) {
  if (!before.isVoiced() || !after.isVoiced()) {
    return 0;
  }
  const double stepCents = std::abs(after.getMean() - before.getMean());
  if (stepCents < kParameters.minStepCents ||
      std::abs(stepCents - 1200) < kParameters.octaveToleranceCents) {
    return 0;
  }
  const double deviationCents = before.getDeviation() + after.getDeviation();
  return static_cast<float>(stepCents / (deviationCents + kParameters.deviationOffsetCents));
}

}  // namespace

// 1. Slide one window before each frame and one after it along the melody.
// 2. Score the difference of their mean pitches against the spread within them.
// 3. Keep the peaks of the score at which the new note is audible.
std::vector<std::size_t> detectPitchSteps(const Measurements& measurements) {
  const FrameSeries& cents = measurements.pitchCents;
  const std::size_t reach = kParameters.gapRadius + kParameters.windowSize;
  FrameSeries scores(cents.size());
  PitchWindow before;
  PitchWindow after;
  for (std::size_t newest = 0; newest < cents.size(); ++newest) {
    const auto getEarlierPitch = [&](std::size_t lag) {
      return lag <= newest ? cents[newest - lag] : 0;
    };
    after.addPitch(getEarlierPitch(0));
    after.removePitch(getEarlierPitch(kParameters.windowSize));
    before.addPitch(getEarlierPitch(reach + kParameters.gapRadius));
    before.removePitch(getEarlierPitch(2 * reach));
    if (newest >= reach) {
      scores[newest + 1 - reach] = scoreStep(before, after);
    }
  }

  std::vector<std::size_t> steps;
  for (const std::size_t frame : findPeaks(scores, kParameters.peakRadius)) {
    const float sustainPower =
        getValueAtOffset(measurements.wideband.power, frame, kParameters.sustainOffset);
    if (scores[frame] > kParameters.minScore &&
        sustainPower > kParameters.minSustainToPeakRatio * measurements.peakPower[frame]) {
      steps.push_back(frame);
    }
  }
  return steps;
}

}  // namespace tunefelt
