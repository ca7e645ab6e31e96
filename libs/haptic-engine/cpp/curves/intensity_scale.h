#pragma once

#include <span>

namespace tunefelt {

// Maps the amplitudes of one item to intensities. All layers share one reference level, so their
// balance is that of the recording, whatever its gain.
class IntensityScale {
 public:
  // `power` is the mean square of each frame.
  explicit IntensityScale(std::span<const float> power);

  // The RMS amplitude of the item's loud passages.
  [[nodiscard]] float getReferenceLevel() const { return referenceLevel_; }

  // Rises from 0 at gateRatio times the reference level to 1 at the reference level.
  [[nodiscard]] float computeIntensity(float amplitude, float gateRatio) const;

 private:
  float referenceLevel_;
};

}  // namespace tunefelt
