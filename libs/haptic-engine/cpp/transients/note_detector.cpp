#include "transients/note_detector.h"

#include "dsp/moving_statistics.h"
#include "transients/held_note.h"
#include "transients/steady_sound.h"

namespace tunefelt {
namespace {

struct NoteParameters {
  // The strings of a strummed chord start within this many frames.
  std::size_t peakRadius = 6;
  // A peak exceeds the mean flux around it by this much.
  float minExcessFlux = 0.13f;
  // Within a steady sound or a held note it must exceed what a vibrato of a semitone causes.
  float minSteadyExcessFlux = 0.5f;
  OffsetRange baselineRange{-10, 10};
  // The power in sustainRange is at most 23 dB below the loudest sound nearby, unlike a breath, and
  // at most 12 dB below the power in precedingRange, unlike the release of a note.
  OffsetRange sustainRange{4, 9};
  OffsetRange precedingRange{-5, -1};
  float minSustainToPeakRatio = 0.005f;
  float minSustainToPrecedingRatio = 0.063f;
  // Finger noise and codec noise raise the flux in faint bands, but add almost no power.
  OffsetRange attackRange{0, 5};
  float minAddedToSustainRatio = 0.02f;
};
constexpr NoteParameters kParameters;

bool startsSustainedSound(const Measurements& measurements, std::size_t frame) {
  const FrameSeries& power = measurements.wideband.power;
  const float sustainPower = getMeanAround(power, frame, kParameters.sustainRange);
  const float precedingPower = getMeanAround(power, frame, kParameters.precedingRange);
  const float addedPower =
      getMaximumAround(measurements.narrowband.addedPower, frame, kParameters.attackRange);
  return addedPower > kParameters.minAddedToSustainRatio * sustainPower &&
         sustainPower > kParameters.minSustainToPeakRatio * measurements.peakPower[frame] &&
         sustainPower > kParameters.minSustainToPrecedingRatio * precedingPower;
}

bool continuesEarlierSound(const Measurements& measurements, std::size_t frame) {
  return isWithinSteadySound(measurements, frame) || isWithinHeldNote(measurements, frame);
}

}  // namespace

// 1. Smooth the note flux and find its peaks.
// 2. Keep the peaks that stand out from the flux around them and start a sustained sound.
std::vector<std::size_t> detectNoteOnsets(const Measurements& measurements) {
  const FrameSeries flux = computeMovingMean(measurements.narrowband.noteFlux, 1);
  std::vector<std::size_t> onsets;
  for (const std::size_t frame : findPeaks(flux, kParameters.peakRadius)) {
    const float excessFlux = flux[frame] - getMeanAround(flux, frame, kParameters.baselineRange);
    if (excessFlux > kParameters.minExcessFlux && startsSustainedSound(measurements, frame) &&
        (excessFlux > kParameters.minSteadyExcessFlux ||
         !continuesEarlierSound(measurements, frame))) {
      onsets.push_back(frame);
    }
  }
  return onsets;
}

}  // namespace tunefelt
