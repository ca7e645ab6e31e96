#include "scene/sound_classifier.h"

#include <algorithm>
#include <cmath>
#include <span>
#include <utility>

#include "dsp/moving_statistics.h"
#include "dsp/segmentation.h"
#include "scene/background_detector.h"

namespace tunefelt {
namespace {

// No voice holds its pitch as exactly as most instruments do, and drums have none.
struct GlideParameters {
  // A pitch change in 20 ms counts fully from fullGlideCents. From minLeapCents, it is more often a
  // new note or the sweep of a sound effect.
  float fullGlideCents = 15;
  float minLeapCents = 80;
  // Higher lines are mostly instruments with vibrato, or sound effects.
  float maxPitchHz = 600;
  // Limit on the mean of the glide times the melody's share of the amplitude.
  float minMeanGlide = 0.25f;
  float switchCost = 10;
};
constexpr GlideParameters kGlide;

// A frame's evidence is `bias` plus its weighted cues, each in [0, 1], in units of log-odds.
struct VoiceParameters {
  float bias = 11.5f;
  // One line holds most of the power.
  float melodyShareWeight = 12;
  // Consonants and pauses make the loudness dip within dipRadius frames.
  float dipWeight = 12;
  std::size_t dipRadius = 60;
  // Accompaniment adds bass and a pulse.
  float kickShareWeight = -4;
  float clarityWeight = -18;
  float minClarity = 0.1f;
  float maxClarity = 0.3f;
  // A solo instrument has sharper partials.
  float contrastWeight = -35;
  float minContrast = 0.6f;
  float switchCost = 200;
};
constexpr VoiceParameters kVoice;

struct SingingParameters {
  float bias = 0.5f;
  // Speech changes faster between vowels and consonants, and so in spectral tilt.
  float tiltChangeWeight = -28;
  int tiltRadius = 4;
  // In log2 of power: 24 dB.
  float maxTiltChange = 8;
  float contrastWeight = 8;
  float switchCost = 200;
};
constexpr SingingParameters kSinging;

// Rap and sparse drum patterns have the texture of speech, but also a kick drum and a pulse.
struct DrumPatternParameters {
  // Speech stays below 0.2.
  float minClarity = 0.22f;
  // In frames. The clarity holds this far to each side, since that of music spreads into the speech
  // beside it. A kick lies within the same distance.
  std::size_t radius = 200;
  // -20 dB from the loudest sound nearby.
  float minKickToPeakRatio = 0.01f;
  float switchCost = 10;
};
constexpr DrumPatternParameters kDrumPattern;

// A kick drum or a bass exceeds this Measurements::getKickShare, and no vowel does.
constexpr float kMaxVowelKickShare = 0.8f;

// Quiet frames say little about the source.
float computeFrameWeight(const Measurements& measurements, std::size_t frame) {
  const float ratio =
      measurements.wideband.vowelLoudness[frame] / measurements.peakVowelLoudness[frame];
  return ratio * ratio;
}

std::vector<bool> detectGlidingLine(const Measurements& measurements) {
  FrameSeries evidence(measurements.getFrameCount());
  for (std::size_t frame = 0; frame < evidence.size(); ++frame) {
    const float changeCents = std::abs(getValueAtOffset(measurements.pitchCents, frame, 1) -
                                       getValueAtOffset(measurements.pitchCents, frame, -1));
    const bool isVocalChange = changeCents < kGlide.minLeapCents &&
                               measurements.melody[frame].pitchHz < kGlide.maxPitchHz &&
                               measurements.getKickShare(frame) <= kMaxVowelKickShare;
    const float glide = isVocalChange ? std::min(changeCents / kGlide.fullGlideCents, 1.0f) : 0;
    evidence[frame] =
        (glide * std::sqrt(measurements.getMelodyShare(frame)) - kGlide.minMeanGlide) *
        computeFrameWeight(measurements, frame);
  }
  return segmentByEvidence(std::move(evidence), kGlide.switchCost);
}

std::vector<bool> detectVoiceTexture(const Measurements& measurements,
                                     std::span<const float> pulseClarity) {
  const WidebandFeatures& wideband = measurements.wideband;
  const FrameSeries minLoudness = computeMovingMinimum(wideband.vowelLoudness, kVoice.dipRadius);
  const FrameSeries maxLoudness = computeMovingMaximum(wideband.vowelLoudness, kVoice.dipRadius);
  FrameSeries evidence(measurements.getFrameCount());
  for (std::size_t frame = 0; frame < evidence.size(); ++frame) {
    const float clarity = std::clamp(pulseClarity[frame], kVoice.minClarity, kVoice.maxClarity);
    const float contrast = std::max(measurements.narrowband.contrast[frame], kVoice.minContrast);
    const float logOdds = kVoice.bias +
                          kVoice.melodyShareWeight * measurements.getMelodyShare(frame) +
                          kVoice.dipWeight * (1 - minLoudness[frame] / maxLoudness[frame]) +
                          kVoice.kickShareWeight * std::sqrt(measurements.getKickShare(frame)) +
                          kVoice.clarityWeight * clarity + kVoice.contrastWeight * contrast;
    evidence[frame] = logOdds * computeFrameWeight(measurements, frame);
  }
  return segmentByEvidence(std::move(evidence), kVoice.switchCost);
}

std::vector<bool> detectSinging(const Measurements& measurements,
                                const std::vector<bool>& isVoice) {
  FrameSeries tilt(measurements.getFrameCount());
  for (std::size_t frame = 0; frame < tilt.size(); ++frame) {
    // The vowel loudness is a fourth root of power.
    tilt[frame] = measurements.wideband.trebleLevel[frame] -
                  4 * std::log2(measurements.wideband.vowelLoudness[frame]);
  }
  FrameSeries evidence(tilt.size());
  for (std::size_t frame = 0; frame < evidence.size(); ++frame) {
    if (!isVoice[frame]) {
      continue;
    }
    const float tiltChange = std::abs(getValueAtOffset(tilt, frame, kSinging.tiltRadius) -
                                      getValueAtOffset(tilt, frame, -kSinging.tiltRadius));
    const float logOdds =
        kSinging.bias +
        kSinging.tiltChangeWeight * std::min(tiltChange / kSinging.maxTiltChange, 1.0f) +
        kSinging.contrastWeight * measurements.narrowband.contrast[frame];
    evidence[frame] = logOdds * computeFrameWeight(measurements, frame);
  }
  return segmentByEvidence(std::move(evidence), kSinging.switchCost);
}

std::vector<bool> detectDrumPattern(const Measurements& measurements,
                                    std::span<const float> pulseClarity,
                                    const std::vector<bool>& isVoice) {
  FrameSeries kickToPeakRatio(measurements.getFrameCount());
  for (std::size_t frame = 0; frame < kickToPeakRatio.size(); ++frame) {
    if (measurements.getKickShare(frame) > kMaxVowelKickShare) {
      kickToPeakRatio[frame] = measurements.wideband.power[frame] / measurements.peakPower[frame];
    }
  }
  kickToPeakRatio = computeMovingMaximum(kickToPeakRatio, kDrumPattern.radius);
  const FrameSeries minClarity = computeMovingMinimum(pulseClarity, kDrumPattern.radius);
  FrameSeries evidence(minClarity.size());
  for (std::size_t frame = 0; frame < evidence.size(); ++frame) {
    if (isVoice[frame]) {
      const bool hasKick = kickToPeakRatio[frame] > kDrumPattern.minKickToPeakRatio;
      evidence[frame] = (hasKick ? minClarity[frame] : 0) - kDrumPattern.minClarity;
    }
  }
  return segmentByEvidence(std::move(evidence), kDrumPattern.switchCost);
}

}  // namespace

// 1. Find the passages in which a voice dominates: those with a gliding line and a voice's texture.
// 2. Split those into singing and speech. Speech within a drum pattern is music.
// 3. Let background noise override both.
std::vector<SoundClass> classifyFrames(const Measurements& measurements,
                                       std::span<const float> pulseClarity, float referenceLevel) {
  std::vector<bool> isVoice = detectGlidingLine(measurements);
  const std::vector<bool> hasVoiceTexture = detectVoiceTexture(measurements, pulseClarity);
  std::transform(isVoice.begin(), isVoice.end(), hasVoiceTexture.begin(), isVoice.begin(),
                 std::logical_and());
  const std::vector<bool> isSinging = detectSinging(measurements, isVoice);
  const std::vector<bool> hasDrumPattern = detectDrumPattern(measurements, pulseClarity, isVoice);
  const std::vector<bool> isBackground = detectBackgroundNoise(measurements, referenceLevel);
  std::vector<SoundClass> classes(measurements.getFrameCount(), SoundClass::music);
  for (std::size_t frame = 0; frame < classes.size(); ++frame) {
    if (isBackground[frame]) {
      classes[frame] = SoundClass::background;
    } else if (isVoice[frame] && isSinging[frame]) {
      classes[frame] = SoundClass::singing;
    } else if (isVoice[frame] && !hasDrumPattern[frame]) {
      classes[frame] = SoundClass::speech;
    }
  }
  return classes;
}

}  // namespace tunefelt
