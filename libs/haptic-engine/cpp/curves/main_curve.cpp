#include "curves/main_curve.h"

#include <algorithm>

namespace tunefelt {
namespace {

struct MainCurveParameters {
  // Sharpness is linear in pitch between these points, and clamped outside them.
  float minPitchHz = 80;
  float maxPitchHz = 1000;
  float minSharpness = 0.2f;
  float maxSharpness = 1;
  // -46 dB from the reference level.
  float gateRatio = 0.005f;
};
constexpr MainCurveParameters kParameters;

float convertPitchToSharpness(float pitchHz) {
  const float slope = (kParameters.maxSharpness - kParameters.minSharpness) /
                      (kParameters.maxPitchHz - kParameters.minPitchHz);
  return std::clamp(kParameters.minSharpness + slope * (pitchHz - kParameters.minPitchHz),
                    kParameters.minSharpness, kParameters.maxSharpness);
}

}  // namespace

// 1. Map the melody's amplitude to intensity and its pitch to sharpness.
// 2. Hold the sharpness through a rest, and give the rest's last frame that of the next note, so
//    that interpolation between frames adds no glide to either note.
std::vector<MainCurvePoint> buildMainCurve(std::span<const MelodyFrame> melody,
                                           std::span<const SoundClass> classes,
                                           const IntensityScale& scale) {
  std::vector<MainCurvePoint> curve(melody.size());
  float sharpness = kParameters.minSharpness;
  for (std::size_t frame = 0; frame < curve.size(); ++frame) {
    const float intensity =
        classes[frame] == SoundClass::background
            ? 0
            : scale.computeIntensity(melody[frame].amplitude, kParameters.gateRatio);
    if (intensity > 0) {
      sharpness = convertPitchToSharpness(melody[frame].pitchHz);
    }
    curve[frame] = {.intensity = intensity, .sharpness = sharpness};
    if (frame > 0 && curve[frame - 1].intensity == 0) {
      curve[frame - 1].sharpness = sharpness;
    }
  }
  return curve;
}

}  // namespace tunefelt
