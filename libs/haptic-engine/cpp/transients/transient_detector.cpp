#include "transients/transient_detector.h"

#include <algorithm>
#include <array>
#include <cmath>

#include "dsp/moving_statistics.h"
#include "transients/drum_detector.h"
#include "transients/note_detector.h"
#include "transients/pitch_step_detector.h"
#include "transients/syllable_detector.h"
#include "transients/transient_merger.h"

namespace tunefelt {
namespace {

struct TransientSource {
  std::vector<std::size_t> (*detectFrames)(const Measurements&);
  SoundClass soundClass;
  TransientType type;
  // An event this close to one of an earlier source is the same event.
  int minIntervalMs;
  // How much later than an event without a sharp attack the detector responds.
  int latencyMs = 0;
};

// Detectors disagree by up to this much on the time of one attack.
constexpr int kAttackSpreadMs = 60;
// A note or a syllable reaches its pitch and loudness within this time.
constexpr int kSettlingTimeMs = 110;
// A bowed or blown note changes the spectrum fastest this long after it starts.
constexpr int kSoftAttackMs = 20;
// An instrument's previous note rings on, so a new pitch dominates only after this time.
constexpr int kNoteOverlapMs = 40;

// In order of priority.
constexpr auto kSources = std::to_array<TransientSource>({
    {detectDrumHits, SoundClass::music, TransientType::drum, kMinTransientIntervalMs},
    {detectSpokenSyllables, SoundClass::speech, TransientType::syllable, kAttackSpreadMs},
    {detectSungSyllables, SoundClass::singing, TransientType::syllable, kAttackSpreadMs},
    {detectNoteOnsets, SoundClass::music, TransientType::onset, kAttackSpreadMs, kSoftAttackMs},
    {detectImpacts, SoundClass::speech, TransientType::drum, kSettlingTimeMs},
    {detectImpacts, SoundClass::singing, TransientType::drum, kSettlingTimeMs},
    {detectPitchSteps, SoundClass::singing, TransientType::onset, kSettlingTimeMs},
    {detectPitchSteps, SoundClass::music, TransientType::onset, kSettlingTimeMs, kNoteOverlapMs},
});

struct AttackParameters {
  // A window shows an attack early, so the frame after a detection is searched too.
  std::size_t searchFrameCount = 2;
  OffsetRange addedPowerRange{0, 2};
  // A dense mix seems to add power in every frame. The least value in this range is subtracted.
  OffsetRange baselineRange{-10, 10};
  // Noise stays below this ratio.
  float minPowerRatio = 2.5f;
  // A sound that is struck or plucked exceeds this one.
  float sharpPowerRatio = 6;
  // -40 dB from the reference level.
  float gateRatio = 0.01f;
  // No motor renders a weaker tap.
  float minStrength = 0.05f;
};
constexpr AttackParameters kAttack;

// Returns the time of the steepest attack near `frame`, or the frame's time if there is none.
// Unless the attack is sharp, the sound started latencyMs before that.
int estimateOnsetTimeMs(const AttackFeatures& attack, std::size_t frame, int latencyMs) {
  const std::size_t endFrame = std::min(frame + kAttack.searchFrameCount, attack.offsetMs.size());
  int timeMs = getFrameTimeMs(frame);
  float greatestRatio = kAttack.minPowerRatio;
  for (; frame < endFrame; ++frame) {
    if (attack.powerRatio[frame] > greatestRatio) {
      greatestRatio = attack.powerRatio[frame];
      timeMs = getFrameTimeMs(frame) + attack.offsetMs[frame];
    }
  }
  return greatestRatio > kAttack.sharpPowerRatio ? timeMs : timeMs - latencyMs;
}

// The RMS amplitude of the sound that starts near `frame`, without the sounds that continue.
float measureAddedAmplitude(const FrameFeatures& features, std::size_t frame) {
  const FrameSeries& addedPower = features.narrowband.addedPower;
  return std::sqrt(
      getMaximumAround(addedPower, frame, kAttack.addedPowerRange) -
      getMinimumAround(addedPower, frame, kAttack.baselineRange) +
      getMaximumAround(features.wideband.addedTreblePower, frame, kAttack.addedPowerRange));
}

}  // namespace

// For each source:
// 1. Run its detector, and keep the detections within its sound class.
// 2. Move each to its attack, and set its strength from the amplitude that it adds.
// 3. Merge them with the transients of the earlier sources.
std::vector<Transient> detectTransients(const Measurements& measurements,
                                        std::span<const SoundClass> classes,
                                        const IntensityScale& scale) {
  const int lastFrameTimeMs = getFrameTimeMs(classes.size()) - kFrameDurationMs;
  std::vector<Transient> transients;
  for (const TransientSource& source : kSources) {
    if (std::ranges::find(classes, source.soundClass) == classes.end()) {
      continue;
    }
    std::vector<Transient> additions;
    for (const std::size_t frame : source.detectFrames(measurements)) {
      const float strength =
          scale.computeIntensity(measureAddedAmplitude(measurements, frame), kAttack.gateRatio);
      if (classes[frame] == source.soundClass && strength >= kAttack.minStrength) {
        const int timeMs = estimateOnsetTimeMs(measurements.attack, frame, source.latencyMs);
        additions.push_back({.timeMs = std::clamp(timeMs, 0, lastFrameTimeMs),
                             .strength = strength,
                             .type = source.type});
      }
    }
    transients = mergeTransients(transients, additions, source.minIntervalMs);
  }
  return transients;
}

}  // namespace tunefelt
