#include "transients/syllable_detector.h"

#include "dsp/moving_statistics.h"

namespace tunefelt {
namespace {

// Loudnesses are relative to the loudest vowel nearby.
struct SyllableParameters {
  // The rise peaks this early because it starts in the consonant before the vowel.
  OffsetRange riseRange{-4, 1};
  float minSpokenRise = 0.022f;
  // A held vowel swells and changes its colour without starting a syllable.
  float minSungRise = 0.17f;
  std::size_t candidateRadius = 3;
  // This many frames after the rise, the sound is loud and sonorous enough for a vowel.
  int vowelOffset = 2;
  float minVowelLoudness = 0.2f;
  float minSonority = 0.3f;
  // Its power exceeds that of a frame in this range, unlike that of a fading downward sweep.
  OffsetRange consonantRange{-5, 0};
  // No syllable is shorter than this many frames.
  std::size_t suppressionRadius = 7;
};
constexpr SyllableParameters kParameters;

bool hasPowerRise(const FrameSeries& power, std::size_t frame) {
  return getValueAtOffset(power, frame, kParameters.vowelOffset) >
         getMinimumAround(power, frame, kParameters.consonantRange);
}

// 1. Smooth the loudness of the formant range, and take its rise.
// 2. Keep the peaks of the rise that exceed minRise and lead into a vowel.
// 3. Of two peaks within one syllable, keep the greater.
std::vector<std::size_t> detectVowelOnsets(const Measurements& measurements, float minRise) {
  const FrameSeries loudness =
      computeMovingMean(computeMovingMean(measurements.wideband.vowelLoudness, 2), 1);
  FrameSeries rise(loudness.size());
  for (std::size_t frame = 0; frame < rise.size(); ++frame) {
    rise[frame] = getValueAtOffset(loudness, frame, kParameters.riseRange.last) -
                  getValueAtOffset(loudness, frame, kParameters.riseRange.first);
  }

  FrameSeries vowelRise(rise.size());
  for (const std::size_t frame : findPeaks(rise, kParameters.candidateRadius)) {
    const float peakLoudness = measurements.peakVowelLoudness[frame];
    const float vowelLoudness = getValueAtOffset(loudness, frame, kParameters.vowelOffset);
    const float sonority =
        getMeanAround(measurements.wideband.sonority, frame,
                      {kParameters.vowelOffset - 1, kParameters.vowelOffset + 1});
    if (rise[frame] > minRise * peakLoudness &&
        vowelLoudness > kParameters.minVowelLoudness * peakLoudness &&
        sonority > kParameters.minSonority && hasPowerRise(measurements.wideband.power, frame)) {
      vowelRise[frame] = rise[frame];
    }
  }
  return findPeaks(vowelRise, kParameters.suppressionRadius);
}

}  // namespace

std::vector<std::size_t> detectSpokenSyllables(const Measurements& measurements) {
  return detectVowelOnsets(measurements, kParameters.minSpokenRise);
}

std::vector<std::size_t> detectSungSyllables(const Measurements& measurements) {
  return detectVowelOnsets(measurements, kParameters.minSungRise);
}

}  // namespace tunefelt
