#include "melody/pitch_contours.h"

#include <algorithm>
#include <cmath>
#include <cstdint>

namespace tunefelt {
namespace {

struct ContourParameters {
  // Limits on the change from one frame to the next.
  float maxStepOctaves = 1.0f / 12;
  float maxSalienceRatio = 2;
  // Per frame. The statistics then span about a syllable or a vibrato cycle to each side.
  float weightDecay = 0.93f;
  // A change of this size within kGlideFrameCount frames is a full fluctuation.
  float fullGlideOctaves = 0.01f;
};
constexpr ContourParameters kParameters;

constexpr std::size_t kGlideFrameCount = 2;
constexpr std::uint8_t kNoCandidate = kMaxCandidateCount;

// For each candidate, the index of the one that continues it in the next frame, or kNoCandidate.
using Successors = PerCandidate<std::uint8_t>;

struct ContourPoint {
  std::size_t candidateIndex = 0;
  float logPitch = 0;
  float salience = 0;
  float glide = 0;
};

// Sums over the points on one side of a point, with weights that decay with the distance.
struct DecayingSums {
  float weight = 0;
  float salience = 0;
  float glide = 0;

  void passPoint(const ContourPoint& point) {
    weight = kParameters.weightDecay * (weight + 1);
    salience = kParameters.weightDecay * (salience + point.salience);
    // The constant keeps the sum out of the slow subnormal range during a fixed pitch.
    glide = kParameters.weightDecay * (glide + (point.glide + 1e-20f));
  }
};

Successors linkCandidates(const CandidateFrame& frame, const CandidateFrame& nextFrame) {
  Successors successors;
  successors.fill(kNoCandidate);
  for (std::size_t nextIndex = 0; nextIndex < nextFrame.candidateCount; ++nextIndex) {
    const PitchCandidate& next = nextFrame.candidates[nextIndex];
    for (std::size_t index = 0; index < frame.candidateCount; ++index) {
      const PitchCandidate& candidate = frame.candidates[index];
      if (std::abs(next.logPitch - candidate.logPitch) < kParameters.maxStepOctaves &&
          next.salience < kParameters.maxSalienceRatio * candidate.salience &&
          candidate.salience < kParameters.maxSalienceRatio * next.salience &&
          successors[index] == kNoCandidate) {
        successors[index] = static_cast<std::uint8_t>(nextIndex);
        break;
      }
    }
  }
  return successors;
}

// A point glides when the pitch moves the same way before and after it, as estimation jitter
// seldom does.
void measureGlides(std::span<ContourPoint> contour) {
  for (std::size_t index = kGlideFrameCount; index + kGlideFrameCount < contour.size(); ++index) {
    const float before = contour[index].logPitch - contour[index - kGlideFrameCount].logPitch;
    const float after = contour[index + kGlideFrameCount].logPitch - contour[index].logPitch;
    // The smaller of the two changes, negative when their directions differ.
    const float commonChange = (std::abs(before + after) - std::abs(before - after)) / 2;
    contour[index].glide = std::clamp(commonChange / kParameters.fullGlideOctaves, 0.0f, 1.0f);
  }
}

// `output` starts at the contour's first frame.
void writeStatistics(std::span<const ContourPoint> contour, std::vector<DecayingSums>& earlierSums,
                     std::span<ContourFrame> output) {
  earlierSums.resize(contour.size());
  DecayingSums sums;
  for (std::size_t index = 0; index < contour.size(); ++index) {
    earlierSums[index] = sums;
    sums.passPoint(contour[index]);
  }
  DecayingSums later;
  for (std::size_t index = contour.size(); index-- > 0;) {
    const ContourPoint& point = contour[index];
    const DecayingSums& earlier = earlierSums[index];
    const float weight = earlier.weight + 1 + later.weight;
    output[index][point.candidateIndex] = {
        .frameCount = weight,
        .meanSalience = (earlier.salience + point.salience + later.salience) / weight,
        .fluctuation = (earlier.glide + point.glide + later.glide) / weight};
    later.passPoint(point);
  }
}

}  // namespace

// 1. Link each candidate, the most salient first, to one of similar pitch and salience in the
//    previous frame.
// 2. From each candidate that no earlier contour reached, follow the links to collect a contour.
// 3. Measure the glide at each of its points, and average glide and salience around each point.
std::vector<ContourFrame> measureContours(std::span<const CandidateFrame> frames) {
  const CandidateFrame emptyFrame;
  std::vector<Successors> successors(frames.size());
  for (std::size_t frameIndex = 0; frameIndex < frames.size(); ++frameIndex) {
    const bool isLast = frameIndex + 1 == frames.size();
    successors[frameIndex] =
        linkCandidates(frames[frameIndex], isLast ? emptyFrame : frames[frameIndex + 1]);
  }

  std::vector<ContourFrame> statistics(frames.size());
  std::vector<ContourPoint> contour;
  std::vector<DecayingSums> earlierSums;
  for (std::size_t startFrame = 0; startFrame < frames.size(); ++startFrame) {
    for (std::size_t startIndex = 0; startIndex < frames[startFrame].candidateCount; ++startIndex) {
      if (statistics[startFrame][startIndex].frameCount > 0) {
        continue;
      }
      contour.clear();
      std::size_t frameIndex = startFrame;
      for (std::size_t index = startIndex; index != kNoCandidate; ++frameIndex) {
        const PitchCandidate& candidate = frames[frameIndex].candidates[index];
        contour.push_back({index, candidate.logPitch, candidate.salience});
        index = successors[frameIndex][index];
      }
      measureGlides(contour);
      writeStatistics(contour, earlierSums, std::span(statistics).subspan(startFrame));
    }
  }
  return statistics;
}

}  // namespace tunefelt
