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

// A frame's evidence is `bias` plus its weighted cues, each in [0, 1], in units of log-odds.
struct VoiceParameters {
  float bias = -1.5f;
  // One line holds most of the power.
  float melodyShareWeight = 14;
  // The pitch of that line keeps moving, by up to maxGlideCents in 20 ms.
  float glideWeight = 10;
  float maxGlideCents = 30;
  // No voice holds its pitch within fixedPitchCents, as most instruments do.
  float fixedPitchWeight = -5;
  float fixedPitchCents = 5;
  // A greater change is a new note, not a glide.
  float minLeapCents = 150;
  // Consonants and pauses make the loudness dip within dipRadius frames.
  float dipWeight = 10;
  std::size_t dipRadius = 25;
  // Accompaniment has more bass than a voice, and solo instruments have sharper partials.
  float kickShareWeight = -8.5f;
  float contrastWeight = -21;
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

// Quiet frames say little about the source.
float computeFrameWeight(const Measurements& measurements, std::size_t frame) {
  const float ratio =
      measurements.wideband.vowelLoudness[frame] / measurements.peakVowelLoudness[frame];
  return ratio * ratio;
}

float weighPitchCues(const Measurements& measurements, std::size_t frame) {
  const float share = measurements.getMelodyShare(frame);
  const float previousCents = getValueAtOffset(measurements.pitchCents, frame, -1);
  const float changeCents =
      std::abs(getValueAtOffset(measurements.pitchCents, frame, 1) - previousCents);
  if (previousCents == 0 || changeCents >= kVoice.minLeapCents) {
    return kVoice.melodyShareWeight * share;
  }
  return kVoice.melodyShareWeight * share +
         kVoice.glideWeight * share * std::min(changeCents / kVoice.maxGlideCents, 1.0f) +
         kVoice.fixedPitchWeight * std::max(1 - changeCents / kVoice.fixedPitchCents, 0.0f);
}

std::vector<bool> detectVoice(const Measurements& measurements) {
  const WidebandFeatures& wideband = measurements.wideband;
  const FrameSeries minLoudness = computeMovingMinimum(wideband.vowelLoudness, kVoice.dipRadius);
  const FrameSeries maxLoudness = computeMovingMaximum(wideband.vowelLoudness, kVoice.dipRadius);
  FrameSeries evidence(measurements.getFrameCount());
  for (std::size_t frame = 0; frame < evidence.size(); ++frame) {
    const float kickShare = std::min(wideband.kickPower[frame] / wideband.power[frame], 1.0f);
    const float logOdds = kVoice.bias + weighPitchCues(measurements, frame) +
                          kVoice.dipWeight * (1 - minLoudness[frame] / maxLoudness[frame]) +
                          kVoice.kickShareWeight * std::sqrt(kickShare) +
                          kVoice.contrastWeight * measurements.narrowband.contrast[frame];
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

}  // namespace

// 1. Find the passages in which a voice dominates.
// 2. Split those into singing and speech.
// 3. Let background noise override both.
std::vector<SoundClass> classifyFrames(const Measurements& measurements, float referenceLevel) {
  const std::vector<bool> isVoice = detectVoice(measurements);
  const std::vector<bool> isSinging = detectSinging(measurements, isVoice);
  const std::vector<bool> isBackground = detectBackgroundNoise(measurements, referenceLevel);
  std::vector<SoundClass> classes(measurements.getFrameCount(), SoundClass::music);
  for (std::size_t frame = 0; frame < classes.size(); ++frame) {
    if (isBackground[frame]) {
      classes[frame] = SoundClass::background;
    } else if (isVoice[frame]) {
      classes[frame] = isSinging[frame] ? SoundClass::singing : SoundClass::speech;
    }
  }
  return classes;
}

}  // namespace tunefelt
