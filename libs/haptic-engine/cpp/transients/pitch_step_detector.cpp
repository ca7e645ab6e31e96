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
  // At least this share of the step lies within jumpRadius frames, unlike in a steady glide.
  float minJumpShare = 0.45f;
  int jumpRadius = 3;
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

struct StepSeries {
  FrameSeries sizeCents;
  FrameSeries score;
};

StepSeries measureSteps(const FrameSeries& cents) {
  const std::size_t reach = kParameters.gapRadius + kParameters.windowSize;
  StepSeries steps{.sizeCents = FrameSeries(cents.size()), .score = FrameSeries(cents.size())};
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
    if (before.isVoiced() && after.isVoiced()) {
      const std::size_t frame = newest + 1 - reach;
      const auto deviationCents = static_cast<float>(before.getDeviation() + after.getDeviation());
      steps.sizeCents[frame] = static_cast<float>(std::abs(after.getMean() - before.getMean()));
      steps.score[frame] =
          steps.sizeCents[frame] / (deviationCents + kParameters.deviationOffsetCents);
    }
  }
  return steps;
}

bool startsNewNote(const Measurements& measurements, std::size_t frame, float stepCents) {
  const FrameSeries& cents = measurements.pitchCents;
  const float jumpCents = std::abs(getValueAtOffset(cents, frame, kParameters.jumpRadius) -
                                   getValueAtOffset(cents, frame, -kParameters.jumpRadius));
  const float sustainPower =
      getValueAtOffset(measurements.wideband.power, frame, kParameters.sustainOffset);
  return stepCents > kParameters.minStepCents &&
         std::abs(stepCents - 1200) > kParameters.octaveToleranceCents &&
         jumpCents > kParameters.minJumpShare * stepCents &&
         sustainPower > kParameters.minSustainToPeakRatio * measurements.peakPower[frame];
}

}  // namespace

// 1. Slide one window before each frame and one after it along the melody.
// 2. Score the difference of their mean pitches against the spread within them.
// 3. Keep the peaks of the score at which an audible new note starts.
std::vector<std::size_t> detectPitchSteps(const Measurements& measurements) {
  const StepSeries steps = measureSteps(measurements.pitchCents);
  std::vector<std::size_t> frames;
  for (const std::size_t frame : findPeaks(steps.score, kParameters.peakRadius)) {
    if (steps.score[frame] > kParameters.minScore &&
        startsNewNote(measurements, frame, steps.sizeCents[frame])) {
      frames.push_back(frame);
    }
  }
  return frames;
}

}  // namespace tunefelt
