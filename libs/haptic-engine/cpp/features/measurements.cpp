#include "features/measurements.h"

#include <algorithm>
#include <cmath>
#include <utility>

#include "analysis_rates.h"
#include "dsp/moving_statistics.h"

namespace tunefelt {

Measurements::Measurements(FrameFeatures features, std::vector<MelodyFrame> melodyFrames,
                           FrameSeries bassAmplitudes)
    : FrameFeatures(std::move(features)),
      melody(std::move(melodyFrames)),
      bassAmplitude(std::move(bassAmplitudes)),
      pitchCents(melody.size()),
      peakPower(computeMovingMaximum(wideband.power, kFrameRateHz)),
      peakVowelLoudness(computeMovingMaximum(wideband.vowelLoudness, kFrameRateHz)) {
  std::ranges::transform(melody, pitchCents.begin(), [](const MelodyFrame& frame) {
    return frame.pitchHz > 0 ? 1200 * std::log2(frame.pitchHz) : 0;
  });
}

float Measurements::getMelodyShare(std::size_t frame) const {
  const float amplitude = melody[frame].amplitude;
  return std::min(amplitude * amplitude / wideband.power[frame], 1.0f);
}

float Measurements::getKickShare(std::size_t frame) const {
  return std::min(wideband.kickPower[frame] / wideband.power[frame], 1.0f);
}

}  // namespace tunefelt
