#include "rhythm/beat_marker.h"

#include <algorithm>
#include <cmath>
#include <cstdlib>

#include "dsp/moving_statistics.h"
#include "transients/transient_merger.h"

namespace tunefelt {
namespace {

struct BeatMarkerParameters {
  // A transient closer than this to a beat plays that beat.
  int snapDistanceMs = 55;
  // A beat counts only if at least minPlayedNeighbourCount of the beats within this many are
  // played.
  std::size_t neighbourRadius = 4;
  std::ptrdiff_t minPlayedNeighbourCount = 2;
  // An implied beat needs a pulse above chance, which is about 0.07. A single line implies beats
  // only with a strong pulse, since a tap within its note feels like another note.
  float minEnsembleClarity = 0.08f;
  float minSoloClarity = 0.5f;
  // A single line has a sparser spectrum than an ensemble.
  float minSoloContrast = 0.68f;
  OffsetRange contrastRange{-100, 100};
  // An implied beat has this share of the intensity of the sound under it, gated at -30 dB.
  float impliedStrengthRatio = 0.35f;
  float gateRatio = 0.03f;
};
constexpr BeatMarkerParameters kParameters;

int getBeatTimeMs(const Beat& beat) { return static_cast<int>(beat.frameIndex) * kFrameDurationMs; }

// Returns the transient that plays `beat`, or nullptr.
Transient* findPlayingTransient(std::span<Transient> transients, const Beat& beat) {
  const int timeMs = getBeatTimeMs(beat);
  const auto first = std::ranges::upper_bound(transients, timeMs - kParameters.snapDistanceMs, {},
                                              &Transient::timeMs);
  const auto last = std::ranges::lower_bound(transients, timeMs + kParameters.snapDistanceMs, {},
                                             &Transient::timeMs);
  const auto nearest = std::ranges::min_element(
      first, last, {},
      [timeMs](const Transient& transient) { return std::abs(transient.timeMs - timeMs); });
  return nearest == last ? nullptr : &*nearest;
}

std::ptrdiff_t countPlayedBeats(std::span<Transient* const> playingTransients) {
  return std::ssize(playingTransients) - std::ranges::count(playingTransients, nullptr);
}

// The spectral contrast around `frame`, weighted by power.
float measureContrast(const FrameFeatures& features, std::size_t frame) {
  float contrastSum = 0;
  float powerSum = 0;
  for (int offset = kParameters.contrastRange.first; offset <= kParameters.contrastRange.last;
       ++offset) {
    const float power = getValueAtOffset(features.wideband.power, frame, offset);
    contrastSum += power * getValueAtOffset(features.narrowband.contrast, frame, offset);
    powerSum += power;
  }
  return contrastSum / powerSum;
}

bool hasClearPulse(const FrameFeatures& features, const Beat& beat) {
  const bool isSolo = measureContrast(features, beat.frameIndex) > kParameters.minSoloContrast;
  return beat.pulseClarity > (isSolo ? kParameters.minSoloClarity : kParameters.minEnsembleClarity);
}

}  // namespace

// 1. Find the transient that plays each beat of the music.
// 2. Skip the beats with too few played neighbours: isolated sounds have no beat.
// 3. Retype the transient of a played beat. The attack's time is more exact than the grid's.
// 4. Add a weak transient for an unplayed beat between played ones, where the pulse is clear.
std::vector<Transient> markBeats(std::vector<Transient> transients, std::span<const Beat> beats,
                                 const Measurements& measurements,
                                 std::span<const SoundClass> classes, const IntensityScale& scale) {
  const auto isInMusic = [&](const Beat& beat) {
    return classes[beat.frameIndex] == SoundClass::music;
  };
  std::vector<Transient*> playingTransients;
  for (const Beat& beat : beats) {
    playingTransients.push_back(isInMusic(beat) ? findPlayingTransient(transients, beat) : nullptr);
  }

  std::vector<Transient> impliedBeats;
  for (std::size_t index = 0; index < beats.size(); ++index) {
    const Beat& beat = beats[index];
    const auto earlier = std::span(playingTransients).first(index);
    const auto later = std::span(playingTransients).subspan(index + 1);
    const auto earlierCount =
        countPlayedBeats(earlier.last(std::min(earlier.size(), kParameters.neighbourRadius)));
    const auto laterCount =
        countPlayedBeats(later.first(std::min(later.size(), kParameters.neighbourRadius)));
    if (!isInMusic(beat) || earlierCount + laterCount < kParameters.minPlayedNeighbourCount) {
      continue;
    }
    if (playingTransients[index] != nullptr) {
      playingTransients[index]->type = TransientType::beat;
      continue;
    }
    const float intensity = scale.computeIntensity(
        std::sqrt(measurements.wideband.power[beat.frameIndex]), kParameters.gateRatio);
    if (earlierCount > 0 && laterCount > 0 && intensity > 0 && hasClearPulse(measurements, beat)) {
      impliedBeats.push_back({.timeMs = getBeatTimeMs(beat),
                              .strength = kParameters.impliedStrengthRatio * intensity,
                              .type = TransientType::beat});
    }
  }
  return mergeTransients(transients, impliedBeats, kMinTransientIntervalMs);
}

}  // namespace tunefelt
