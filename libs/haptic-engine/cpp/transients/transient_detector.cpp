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
  // How much later than the event the detector responds.
  int latencyMs = 0;
};

// In order of priority.
constexpr std::array kSources = {
    TransientSource{.detectFrames = detectDrumHits,
                    .soundClass = SoundClass::music,
                    .type = TransientType::drum,
                    .minIntervalMs = kMinTransientIntervalMs},
    TransientSource{.detectFrames = detectSpokenSyllables,
                    .soundClass = SoundClass::speech,
                    .type = TransientType::syllable,
                    .minIntervalMs = 50},
    TransientSource{.detectFrames = detectSungSyllables,
                    .soundClass = SoundClass::singing,
                    .type = TransientType::syllable,
                    .minIntervalMs = 50},
    TransientSource{.detectFrames = detectNoteOnsets,
                    .soundClass = SoundClass::music,
                    .type = TransientType::onset,
                    .minIntervalMs = 60},
    TransientSource{.detectFrames = detectPitchSteps,
                    .soundClass = SoundClass::singing,
                    .type = TransientType::onset,
                    .minIntervalMs = 110},
    // An instrument's previous note rings on, so the new pitch dominates only after a while.
    TransientSource{.detectFrames = detectPitchSteps,
                    .soundClass = SoundClass::music,
                    .type = TransientType::onset,
                    .minIntervalMs = 110,
                    .latencyMs = 40},
};

struct AttackParameters {
  // The frames around a detection that are searched for its attack.
  OffsetRange searchRange{-1, 2};
  // Noise reaches a ratio of 2 about once in ten seconds.
  float minPowerRatio = 2;
  // -40 dB from the reference level.
  float gateRatio = 0.01f;
};
constexpr AttackParameters kAttack;

// Returns the time of the steepest attack near `frame`, or the frame's time if there is none.
int locateAttackMs(const AttackFeatures& attack, std::size_t frame) {
  const int centre = static_cast<int>(frame);
  const int last =
      std::min(centre + kAttack.searchRange.last, static_cast<int>(attack.offsetMs.size()) - 1);
  int timeMs = centre * kFrameDurationMs;
  float greatestRatio = kAttack.minPowerRatio;
  for (int index = std::max(centre + kAttack.searchRange.first, 0); index <= last; ++index) {
    if (attack.powerRatio[index] > greatestRatio) {
      greatestRatio = attack.powerRatio[index];
      timeMs = index * kFrameDurationMs + attack.offsetMs[index];
    }
  }
  return timeMs;
}

// The RMS amplitude of the sound that starts near `frame`, without the sounds that continue.
float measureAddedAmplitude(const FrameFeatures& features, std::size_t frame) {
  return std::sqrt(
      getMaximumAround(features.narrowband.addedPower, frame, kAttack.searchRange) +
      getMaximumAround(features.wideband.addedTreblePower, frame, kAttack.searchRange));
}

}  // namespace

// For each source:
// 1. Run its detector, and keep the detections within its sound class.
// 2. Move each to its attack, and set its strength from the amplitude that it adds.
// 3. Merge them with the transients of the earlier sources.
std::vector<Transient> detectTransients(const Measurements& measurements,
                                        std::span<const SoundClass> classes,
                                        const IntensityScale& scale) {
  const int lastFrameTimeMs = (static_cast<int>(classes.size()) - 1) * kFrameDurationMs;
  std::vector<Transient> transients;
  for (const TransientSource& source : kSources) {
    if (std::ranges::find(classes, source.soundClass) == classes.end()) {
      continue;
    }
    std::vector<Transient> additions;
    for (const std::size_t frame : source.detectFrames(measurements)) {
      const float strength =
          scale.computeIntensity(measureAddedAmplitude(measurements, frame), kAttack.gateRatio);
      if (classes[frame] == source.soundClass && strength > 0) {
        const int timeMs = locateAttackMs(measurements.attack, frame) - source.latencyMs;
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
