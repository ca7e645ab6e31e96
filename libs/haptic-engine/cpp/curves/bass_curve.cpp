#include "curves/bass_curve.h"

#include <algorithm>
#include <cmath>

#include "dsp/moving_statistics.h"

namespace tunefelt {
namespace {

struct BassCurveParameters {
  // -30 dB from the reference level.
  float gateRatio = 0.03f;
  // A voice's fundamental has at most this multiple of the power of its higher partials.
  float maxFundamentalToPartialsRatio = 2;
  // What remains of the fundamental's amplitude: -14 dB.
  float minVoiceGain = 0.2f;
  // In frames: about a syllable.
  std::size_t smoothingRadius = 15;
};
constexpr BassCurveParameters kParameters;

// The gain that removes as much of bassPower as a voice with that totalPower can account for.
float computeVoiceGain(float bassPower, float totalPower) {
  const float fundamentalPower =
      kParameters.maxFundamentalToPartialsRatio * (totalPower - bassPower);
  const float remainingShare =
      std::clamp(1 - fundamentalPower / (bassPower + kMinPower), 0.0f, 1.0f);
  return std::max(std::sqrt(remainingShare), kParameters.minVoiceGain);
}

}  // namespace

// 1. In speech, attenuate the voice's fundamental, which the main curve already conveys.
// 2. Map the amplitude to intensity.
std::vector<float> buildBassCurve(const Measurements& measurements,
                                  std::span<const SoundClass> classes,
                                  const IntensityScale& scale) {
  const FrameSeries& amplitude = measurements.bassAmplitude;
  FrameSeries bassPower(amplitude.size());
  std::ranges::transform(amplitude, amplitude, bassPower.begin(), std::multiplies());
  bassPower = computeMovingMean(bassPower, kParameters.smoothingRadius);
  const FrameSeries totalPower =
      computeMovingMean(measurements.wideband.power, kParameters.smoothingRadius);

  std::vector<float> curve(amplitude.size());
  for (std::size_t frame = 0; frame < curve.size(); ++frame) {
    if (classes[frame] != SoundClass::background) {
      const float gain = classes[frame] == SoundClass::speech
                             ? computeVoiceGain(bassPower[frame], totalPower[frame])
                             : 1;
      curve[frame] = scale.computeIntensity(gain * amplitude[frame], kParameters.gateRatio);
    }
  }
  return curve;
}

}  // namespace tunefelt
