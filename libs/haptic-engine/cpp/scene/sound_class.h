#pragma once

#include <cstdint>

namespace tunefelt {

enum class SoundClass : std::uint8_t {
  // Instruments, accompanied singing and sound effects.
  music,
  // A speaking voice that dominates the mix.
  speech,
  // A singing voice that dominates the mix.
  singing,
  // Steady noise, which gives no vibration.
  background,
};

}  // namespace tunefelt
