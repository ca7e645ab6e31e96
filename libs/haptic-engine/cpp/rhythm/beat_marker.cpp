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
  // A beat counts only if at least minPlayedCount of the beats within this many are played.
  std::size_t neighbourRadius = 4;
  std::ptrdiff_t minPlayedCount = 3;
  // An implied beat needs a pulse above chance, which is about 0.07. A single line implies beats
  // only with a strong pulse, since a tap within its note feels like another note.
  float minEnsembleClarity = 0.08f;
  float minSoloClarity = 0.5f;
  // Above what speech reaches, in case it is taken for singing.
  float minSingingClarity = 0.25f;
  // A single line has a sparser spectrum than an ensemble.
  float minSoloContrast = 0.65f;
  OffsetRange contrastRange{-100, 100};
  // A deep bass on its own lies below the range of the contrast.
  float minSoloKickShare = 0.9f;
  // An implied beat has this share of the intensity of the sound under it, gated at -30 dB.
  float impliedStrengthRatio = 0.35f;
  float gateRatio = 0.03f;
};
constexpr BeatMarkerParameters kParameters;

// Returns the transient that plays the beat at `frame`, or nullptr.
Transient* findPlayingTransient(std::span<Transient> transients, std::size_t frame) {
  const int timeMs = getFrameTimeMs(frame);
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

bool hasClearPulse(const Measurements& measurements, const Rhythm& rhythm, std::size_t frame) {
  const bool isSolo = measureContrast(measurements, frame) > kParameters.minSoloContrast ||
                      measurements.getKickShare(frame) > kParameters.minSoloKickShare;
  return rhythm.pulseClarity[frame] >
         (isSolo ? kParameters.minSoloClarity : kParameters.minEnsembleClarity);
}

}  // namespace

// 1. Find the transient that plays each beat of the music.
// 2. Skip the beats with too few played neighbours: isolated sounds have no beat.
// 3. Retype the transient of a played beat. The attack's time is more exact than the grid's.
// 4. Add a weak transient for an unplayed beat between played ones, where the pulse is clear.
std::vector<Transient> markBeats(std::vector<Transient> transients, const Rhythm& rhythm,
                                 const Measurements& measurements,
                                 std::span<const SoundClass> classes, const IntensityScale& scale) {
  const auto isInMusic = [&](std::size_t frame) {
    const SoundClass soundClass = classes[frame];
    return soundClass == SoundClass::music ||
           (soundClass == SoundClass::singing &&
            rhythm.pulseClarity[frame] > kParameters.minSingingClarity);
  };
  std::vector<Transient*> playingTransients;
  for (const std::size_t frame : rhythm.beatFrames) {
    playingTransients.push_back(isInMusic(frame) ? findPlayingTransient(transients, frame)
                                                 : nullptr);
  }

  std::vector<Transient> impliedBeats;
  for (std::size_t index = 0; index < rhythm.beatFrames.size(); ++index) {
    const std::size_t frame = rhythm.beatFrames[index];
    const auto earlier = std::span(playingTransients).first(index);
    const auto later = std::span(playingTransients).subspan(index + 1);
    const auto earlierCount =
        countPlayedBeats(earlier.last(std::min(earlier.size(), kParameters.neighbourRadius)));
    const auto laterCount =
        countPlayedBeats(later.first(std::min(later.size(), kParameters.neighbourRadius)));
    const bool isPlayed = playingTransients[index] != nullptr;
    const auto playedCount = earlierCount + laterCount + (isPlayed ? 1 : 0);
    if (!isInMusic(frame) || playedCount < kParameters.minPlayedCount) {
      continue;
    }
    if (isPlayed) {
      playingTransients[index]->type = TransientType::beat;
      continue;
    }
    const float intensity = scale.computeIntensity(std::sqrt(measurements.wideband.power[frame]),
                                                   kParameters.gateRatio);
    if (earlierCount > 0 && laterCount > 0 && intensity > 0 &&
        hasClearPulse(measurements, rhythm, frame)) {
      impliedBeats.push_back({.timeMs = getFrameTimeMs(frame),
                              .strength = kParameters.impliedStrengthRatio * intensity,
                              .type = TransientType::beat});
    }
  }
  return mergeTransients(transients, impliedBeats, kMinTransientIntervalMs);
}

}  // namespace tunefelt
