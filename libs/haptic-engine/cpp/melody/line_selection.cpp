#include "melody/line_selection.h"

#include <algorithm>
#include <array>
#include <cmath>

#include "dsp/simd.h"
#include "melody/bass_cancellation.h"
#include "melody/local_means.h"

namespace tunefelt {
namespace {

struct SelectionParameters {
  // Voices and lead instruments glide; most accompanying instruments cannot.
  float fluctuationBonus = 2;
  // Per frame of ContourStatistics::frameCount. Chords outlast the notes of a melody.
  float durationPenalty = 0.015f;
  // Bass is selected only when it plays almost alone, and a chord's notes outrank its root.
  float bassAttenuation = 0.8f;
  float chordRootAttenuation = 0.65f;
  // Both attenuations fade out towards this fluctuation, which exempts voices.
  float voiceFluctuation = 0.1f;
  float registerTimeFrames = 150;
  // Costs are in log2 of the score: a cost of 1 equals half the score for one frame.
  float registerCostPerOctave = 0.5f;
  float jumpCostPerOctave = 3.6f;
};
constexpr SelectionParameters kParameters;

// One value for each candidate, padded to whole vectors.
using Scores = std::array<float, roundUpToLanes(kMaxCandidateCount)>;

float computeAccompanimentGain(const PitchCandidate& candidate, const ContourStatistics& contour) {
  const float steadiness = std::max(1 - contour.fluctuation / kParameters.voiceFluctuation, 0.0f);
  if (isBass(candidate)) {
    return 1 - kParameters.bassAttenuation * steadiness;
  }
  return isChordRoot(candidate) ? 1 - kParameters.chordRootAttenuation * steadiness : 1;
}

Scores scoreCandidates(const CandidateFrame& frame, const ContourFrame& contours) {
  Scores scores{};
  for (std::size_t index = 0; index < frame.candidateCount; ++index) {
    const ContourStatistics& contour = contours[index];
    scores[index] = contour.meanSalience *
                    computeAccompanimentGain(frame.candidates[index], contour) *
                    (1 + kParameters.fluctuationBonus * contour.fluctuation) /
                    (1 + kParameters.durationPenalty * contour.frameCount);
  }
  return scores;
}

// Returns the mean logPitch of the best candidates around each frame. The weight is the cubed
// score, so the accompaniment between two phrases hardly counts.
std::vector<float> estimateRegisters(std::span<const CandidateFrame> frames,
                                     std::span<const Scores> scores) {
  std::vector<WeightedValue> bestPitches(frames.size());
  for (std::size_t frameIndex = 0; frameIndex < frames.size(); ++frameIndex) {
    const Scores& frameScores = scores[frameIndex];
    const auto bestIndex =
        std::max_element(frameScores.begin(), frameScores.end()) - frameScores.begin();
    const double score = frameScores[bestIndex];
    bestPitches[frameIndex] = {frames[frameIndex].candidates[bestIndex].logPitch,
                               score * score * score};
  }
  return computeLocalMeans(bestPitches, kParameters.registerTimeFrames);
}

// In octaves, at most 1: beyond that, a larger leap is no less likely.
Float4 computeDistances(Float4 logPitches, float otherLogPitch) {
  const Float4 differences = logPitches - otherLogPitch;
  return getLaneMinima(getLaneMaxima(differences, -differences), broadcastFloat4(1));
}

struct Predecessors {
  Int4 candidateIndices{};
  Float4 pathScores{};
};

// Returns the candidate of `frame` from which the best path reaches each of `nextLogPitches`.
Predecessors findPredecessors(const CandidateFrame& frame, const Scores& pathScores,
                              Float4 nextLogPitches) {
  Predecessors best;
  Int4 candidateIndices{};
  for (std::size_t index = 0; index < frame.candidateCount; ++index, candidateIndices += 1) {
    const Float4 jumpOctaves = computeDistances(nextLogPitches, frame.candidates[index].logPitch);
    const Float4 scores = pathScores[index] - kParameters.jumpCostPerOctave * jumpOctaves;
    const Int4 isBetter = (candidateIndices == 0) | (scores > best.pathScores);
    best = {isBetter ? candidateIndices : best.candidateIndices,
            isBetter ? scores : best.pathScores};
  }
  return best;
}

// The forward pass of the Viterbi algorithm: the score of the best path to each candidate. Lanes
// past a frame's candidateCount are never read.
std::vector<Scores> computePathScores(std::span<const CandidateFrame> frames,
                                      std::span<const Scores> scores,
                                      std::span<const float> registers) {
  std::vector<Scores> pathScores(frames.size());
  for (std::size_t frameIndex = 0; frameIndex < frames.size(); ++frameIndex) {
    std::array<float, roundUpToLanes(kMaxCandidateCount)> candidatePitches{};
    for (std::size_t index = 0; index < kMaxCandidateCount; ++index) {
      candidatePitches[index] = frames[frameIndex].candidates[index].logPitch;
    }
    for (std::size_t index = 0; index < frames[frameIndex].candidateCount; index += kLaneCount) {
      const Float4 logPitches = loadFloat4(&candidatePitches[index]);
      Float4 sums =
          approximateLog2(loadFloat4(&scores[frameIndex][index])) -
          kParameters.registerCostPerOctave * computeDistances(logPitches, registers[frameIndex]);
      if (frameIndex > 0) {
        // Only differences matter. Subtracting previous[0] keeps the scores small and precise.
        const Scores& previous = pathScores[frameIndex - 1];
        sums +=
            findPredecessors(frames[frameIndex - 1], previous, logPitches).pathScores - previous[0];
      }
      storeFloat4(&pathScores[frameIndex][index], sums);
    }
  }
  return pathScores;
}

}  // namespace

// 1. Score each candidate by its contour: salient and gliding is good, low and fixed is bass.
// 2. Estimate the melody's register from the best candidates of the surrounding seconds.
// 3. Find the path with the best scores that stays near the register and seldom jumps.
std::vector<LinePoint> selectLine(std::span<const CandidateFrame> frames,
                                  std::span<const ContourFrame> contours) {
  std::vector<Scores> scores(frames.size());
  std::transform(frames.begin(), frames.end(), contours.begin(), scores.begin(), scoreCandidates);
  const std::vector<float> registers = estimateRegisters(frames, scores);
  const std::vector<Scores> pathScores = computePathScores(frames, scores, registers);

  std::vector<LinePoint> line(frames.size());
  // Where no candidate follows, this is 0, which is equally distant from every candidate.
  float nextLogPitch = 0;
  for (std::size_t frameIndex = frames.size(); frameIndex-- > 0;) {
    const CandidateFrame& frame = frames[frameIndex];
    const std::size_t index =
        findPredecessors(frame, pathScores[frameIndex], broadcastFloat4(nextLogPitch))
            .candidateIndices[0];
    const PitchCandidate& candidate = frame.candidates[index];
    line[frameIndex] = {.candidate = candidate,
                        .contour = contours[frameIndex][index],
                        .score = scores[frameIndex][index],
                        .registerDistance = std::abs(candidate.logPitch - registers[frameIndex]),
                        .totalStrength = frame.totalStrength,
                        .totalPower = frame.totalPower};
    nextLogPitch = candidate.logPitch;
  }
  return line;
}

}  // namespace tunefelt
