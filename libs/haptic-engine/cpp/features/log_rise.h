#pragma once

#include "dsp/simd.h"

namespace tunefelt {

// The increase in log2 power from `reference` to `power`, or 0 for a decrease. maskingFloor is the
// power below which a band is inaudible beside the loudest sound nearby. Adding it makes the result
// independent of gain, and insensitive to changes in faint bands.
inline Float4 computeLogRise(Float4 power, Float4 reference, float maskingFloor) {
  return approximateLog2((getLaneMaxima(power, reference) + maskingFloor) /
                         (reference + maskingFloor));
}

}  // namespace tunefelt
