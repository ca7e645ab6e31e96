#pragma once

#include <array>
#include <cmath>
#include <cstddef>
#include <cstdint>
#include <cstring>

namespace tunefelt {

// Four lanes with the usual arithmetic operators. GCC and Clang compile them to SSE, NEON or
// WebAssembly SIMD. A comparison gives an Int4 mask, and `mask ? a : b` selects by lane.
using Float4 = float __attribute__((vector_size(16)));
using Int4 = std::int32_t __attribute__((vector_size(16)));

inline constexpr std::size_t kLaneCount = 4;

constexpr std::size_t roundUpToLanes(std::size_t count) {
  return (count + kLaneCount - 1) / kLaneCount * kLaneCount;
}

// `source` needs no alignment.
inline Float4 loadFloat4(const float* source) {
  Float4 lanes;
  std::memcpy(&lanes, source, sizeof lanes);
  return lanes;
}

// `destination` needs no alignment.
inline void storeFloat4(float* destination, Float4 lanes) {
  std::memcpy(destination, &lanes, sizeof lanes);
}

inline Float4 broadcastFloat4(float value) { return Float4{value, value, value, value}; }

inline Float4 getLaneMaxima(Float4 left, Float4 right) { return left < right ? right : left; }

inline Float4 getLaneMinima(Float4 left, Float4 right) { return right < left ? right : left; }

inline float sumLanes(Float4 lanes) { return (lanes[0] + lanes[2]) + (lanes[1] + lanes[3]); }

inline Float4 computeSquareRoots(Float4 lanes) {
  return Float4{std::sqrt(lanes[0]), std::sqrt(lanes[1]), std::sqrt(lanes[2]), std::sqrt(lanes[3])};
}

inline std::array<Float4, kLaneCount> transposeLanes(const std::array<Float4, kLaneCount>& rows) {
  const Float4 low01 = __builtin_shufflevector(rows[0], rows[1], 0, 4, 1, 5);
  const Float4 low23 = __builtin_shufflevector(rows[2], rows[3], 0, 4, 1, 5);
  const Float4 high01 = __builtin_shufflevector(rows[0], rows[1], 2, 6, 3, 7);
  const Float4 high23 = __builtin_shufflevector(rows[2], rows[3], 2, 6, 3, 7);
  return {__builtin_shufflevector(low01, low23, 0, 1, 4, 5),
          __builtin_shufflevector(low01, low23, 2, 3, 6, 7),
          __builtin_shufflevector(high01, high23, 0, 1, 4, 5),
          __builtin_shufflevector(high01, high23, 2, 3, 6, 7)};
}

// Base-2 logarithm of positive, normal values, with an absolute error below 0.001: the float's
// exponent plus a cubic in its mantissa.
inline Float4 approximateLog2(Float4 lanes) {
  const auto bits = reinterpret_cast<Int4>(lanes);
  const Float4 exponent = __builtin_convertvector((bits >> 23) - 127, Float4);
  const Float4 fraction = reinterpret_cast<Float4>((bits & 0x007fffff) | 0x3f800000) - 1.0f;
  return exponent + fraction * (1.4228653f + fraction * (-0.5820851f + fraction * 0.1592198f));
}

}  // namespace tunefelt
