#include "transients/held_note.h"

#include "dsp/moving_statistics.h"

namespace tunefelt {
namespace {

struct ModulationParameters {
  float minMelodyShare = 0.5f;
  // A drum fills the gaps between the partials.
  float minContrast = 0.6f;
  // Noise reaches this AttackFeatures::powerRatio by chance.
  float maxAttackRatio = 2;
  OffsetRange attackRange{-1, 1};
};
constexpr ModulationParameters kModulation;

struct HeldNoteParameters {
  float minMelodyShare = 0.8f;
  // Most of a vibrato cycle.
  OffsetRange range{-6, 6};
  float maxPitchSpanCents = 160;
  // 4 dB. The power dips further before a repeated note.
  float maxPowerRatio = 2.5f;
};
constexpr HeldNoteParameters kHeldNote;

}  // namespace

bool isMelodyModulation(const Measurements& measurements, std::size_t frame) {
  return measurements.getMelodyShare(frame) > kModulation.minMelodyShare &&
         measurements.narrowband.contrast[frame] > kModulation.minContrast &&
         getMaximumAround(measurements.attack.powerRatio, frame, kModulation.attackRange) <
             kModulation.maxAttackRatio;
}

bool isWithinHeldNote(const Measurements& measurements, std::size_t frame) {
  const OffsetRange range = kHeldNote.range;
  const float pitchSpanCents = getMaximumAround(measurements.pitchCents, frame, range) -
                               getMinimumAround(measurements.pitchCents, frame, range);
  const float powerRatio = getMaximumAround(measurements.wideband.power, frame, range) /
                           getMinimumAround(measurements.wideband.power, frame, range);
  return static_cast<int>(frame) + range.first >= 0 &&
         measurements.getMelodyShare(frame) > kHeldNote.minMelodyShare &&
         pitchSpanCents < kHeldNote.maxPitchSpanCents && powerRatio < kHeldNote.maxPowerRatio;
}

}  // namespace tunefelt
