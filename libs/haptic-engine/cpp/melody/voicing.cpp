#include "melody/voicing.h"

#include <algorithm>
#include <cmath>
#include <limits>

#include "dsp/segmentation.h"
#include "melody/local_means.h"

namespace tunefelt {
namespace {

// A frame's evidence for a melody is `bias` plus the weighted cues, in units of log-odds. Levels
// enter only as log2 of a ratio to nearby frames, so the gain of the recording has no effect.
struct VoicingParameters {
  float bias = -2.1f;
  // Salience against the strength of the whole mix within mixTimeFrames.
  float prominenceWeight = 0.9f;
  float mixTimeFrames = 200;
  // That strength is at most this multiple of a shorter mean, so a loud passage does not mask the
  // quiet one beside it.
  float maxMixRatio = 1.5f;
  float shortMixTimeFrames = 20;
  // The score's prominence against its usual value within sectionTimeFrames. It is low where the
  // accompaniment fills a pause of the melody.
  float sectionWeight = 2;
  float sectionTimeFrames = 1500;
  // Amplitude against the next attackTimeFrames. The window shows a note before it starts.
  float attackWeight = 0.8f;
  float attackTimeFrames = 10;
  // These weigh the fields of LinePoint; the duration is log2 of the contour's frameCount.
  float registerWeight = -3.5f;
  float fluctuationWeight = 4.5f;
  float durationWeight = -0.5f;
  float tonalityWeight = 6;
  float exclusiveShareWeight = 1;
  // Contours in noise last little longer than the window. The cue is how far the mean contour
  // within noiseTimeFrames falls short of noiseContourFrames.
  float noiseWeight = 5;
  float noiseTimeFrames = 100;
  float noiseContourFrames = 11.5f;
  // Salience discounts bass, and so underrates the soft words of a low voice.
  float lowVoiceWeight = 4;
  // Evidence that a change between voiced and unvoiced must gain.
  float switchCost = 3;
};
constexpr VoicingParameters kParameters;

// A low voice on its own glides, unlike a bass, and has overtones, unlike a kick drum.
struct LowVoiceParameters {
  // 150 Hz.
  float maxLogPitch = 7.23f;
  float minPowerShare = 0.8f;
  float minFluctuation = 0.2f;
  float maxFundamentalShare = 0.8f;
};
constexpr LowVoiceParameters kLowVoice;

struct NoteTailParameters {
  // Half a semitone per frame.
  float maxStepOctaves = 0.04f;
  // -10 dB from the note's greatest amplitude.
  float minAmplitudeRatio = 0.3f;
  // Below this, the partials belong to the accompaniment.
  float minExclusiveShare = 0.5f;
};
constexpr NoteTailParameters kNoteTail;

// What the frames around a point are like.
struct Surroundings {
  float mixStrength = 0;
  float usualProminence = 0;
  float upcomingAmplitude = 0;
  float contourFrameCount = 0;
};

// The limits keep one extreme cue from overruling the others.
float computeLogRatio(float value, float reference, float minimum, float maximum) {
  return std::clamp(std::log2(value / reference), minimum, maximum);
}

bool isLowVoice(const LinePoint& point) {
  const PitchCandidate& candidate = point.candidate;
  return candidate.logPitch < kLowVoice.maxLogPitch &&
         candidate.amplitude * candidate.amplitude > kLowVoice.minPowerShare * point.totalPower &&
         point.contour.fluctuation > kLowVoice.minFluctuation &&
         candidate.fundamentalShare < kLowVoice.maxFundamentalShare;
}

float weighCues(const LinePoint& point, const Surroundings& surroundings) {
  const PitchCandidate& candidate = point.candidate;
  const float prominence = computeLogRatio(candidate.salience, surroundings.mixStrength, -4, 1);
  const float sectionProminence = computeLogRatio(point.score / surroundings.mixStrength,
                                                  surroundings.usualProminence, -3, 0.5f);
  const float attack = computeLogRatio(candidate.amplitude, surroundings.upcomingAmplitude, -2, 2);
  const float continuity =
      computeLogRatio(surroundings.contourFrameCount, kParameters.noiseContourFrames, -4, 0);
  // These cues tell a melody from its accompaniment, so they do not apply to a line that is alone.
  const float leadEvidence = kParameters.sectionWeight * sectionProminence +
                             kParameters.registerWeight * std::min(point.registerDistance, 1.5f);
  return kParameters.bias + (1 - candidate.spectrumShare) * leadEvidence +
         kParameters.prominenceWeight * prominence + kParameters.attackWeight * attack +
         kParameters.noiseWeight * continuity +
         kParameters.fluctuationWeight * std::sqrt(point.contour.fluctuation) +
         kParameters.durationWeight * std::log2(point.contour.frameCount) +
         kParameters.tonalityWeight * candidate.tonality +
         kParameters.exclusiveShareWeight * candidate.exclusiveShare +
         (isLowVoice(point) ? kParameters.lowVoiceWeight : 0);
}

std::vector<float> computeMixStrengths(std::span<const LinePoint> line) {
  std::vector<WeightedValue> strengths(line.size());
  for (std::size_t index = 0; index < line.size(); ++index) {
    strengths[index] = {.value = line[index].totalStrength, .weight = 1};
  }
  std::vector<float> means = computeLocalMeans(strengths, kParameters.mixTimeFrames);
  const std::vector<float> shortMeans =
      computeLocalMeans(strengths, kParameters.shortMixTimeFrames);
  for (std::size_t index = 0; index < line.size(); ++index) {
    means[index] = std::min(means[index], kParameters.maxMixRatio * shortMeans[index]);
  }
  return means;
}

// Each prominence is its own weight, so the mean describes the melody rather than its pauses.
std::vector<float> computeUsualProminences(std::span<const LinePoint> line,
                                           std::span<const float> mixStrengths) {
  std::vector<WeightedValue> prominences(line.size());
  for (std::size_t index = 0; index < line.size(); ++index) {
    const float prominence = line[index].score > 0 ? line[index].score / mixStrengths[index] : 0;
    prominences[index] = {.value = prominence, .weight = prominence};
  }
  return computeLocalMeans(prominences, kParameters.sectionTimeFrames);
}

std::vector<float> computeMeanContourLengths(std::span<const LinePoint> line) {
  std::vector<WeightedValue> frameCounts(line.size());
  for (std::size_t index = 0; index < line.size(); ++index) {
    frameCounts[index] = {.value = line[index].contour.frameCount,
                          .weight = line[index].candidate.salience};
  }
  return computeLocalMeans(frameCounts, kParameters.noiseTimeFrames);
}

std::vector<float> computeEvidence(std::span<const LinePoint> line) {
  const std::vector<float> mixStrengths = computeMixStrengths(line);
  const std::vector<float> usualProminences = computeUsualProminences(line, mixStrengths);
  const std::vector<float> contourFrameCounts = computeMeanContourLengths(line);
  std::vector<float> evidence(line.size(), -std::numeric_limits<float>::infinity());
  float upcomingAmplitude = 0;
  for (std::size_t index = line.size(); index-- > 0;) {
    const LinePoint& point = line[index];
    // Sub-bass is no melody: the bass curve conveys it.
    if (point.score == 0 || point.candidate.logPitch < kMinLogPitch) {
      upcomingAmplitude = 0;
      continue;
    }
    upcomingAmplitude +=
        (point.candidate.amplitude - upcomingAmplitude) / kParameters.attackTimeFrames;
    evidence[index] = weighCues(point, {.mixStrength = mixStrengths[index],
                                        .usualProminence = usualProminences[index],
                                        .upcomingAmplitude = upcomingAmplitude,
                                        .contourFrameCount = contourFrameCounts[index]});
  }
  return evidence;
}

void extendNoteTails(std::span<const LinePoint> line, std::vector<bool>& isVoiced) {
  float noteAmplitude = 0;
  for (std::size_t index = 1; index < line.size(); ++index) {
    const PitchCandidate& candidate = line[index].candidate;
    const float stepOctaves = std::abs(candidate.logPitch - line[index - 1].candidate.logPitch);
    const bool isSameNote = isVoiced[index - 1] && stepOctaves < kNoteTail.maxStepOctaves;
    noteAmplitude = isSameNote ? std::max(noteAmplitude, candidate.amplitude) : candidate.amplitude;
    if (isSameNote && candidate.amplitude > kNoteTail.minAmplitudeRatio * noteAmplitude &&
        candidate.exclusiveShare > kNoteTail.minExclusiveShare) {
      isVoiced[index] = true;
    }
  }
}

}  // namespace

// 1. Compare each frame with its surroundings and sum its weighted cues.
// 2. Find the intervals with the most evidence.
// 3. Extend each interval until its last note has faded, since a note loses prominence before that.
std::vector<bool> detectVoicing(std::span<const LinePoint> line) {
  std::vector<bool> isVoiced = segmentByEvidence(computeEvidence(line), kParameters.switchCost);
  extendNoteTails(line, isVoiced);
  return isVoiced;
}

}  // namespace tunefelt
