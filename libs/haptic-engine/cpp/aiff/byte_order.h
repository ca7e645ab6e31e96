#pragma once

#include <cstdint>
#include <span>
#include <string_view>
#include <vector>

namespace tunefelt {

// Reads an unsigned integer that fills `bytes`, which holds at most 8.
inline std::uint64_t readBigEndian(std::span<const std::uint8_t> bytes) {
  std::uint64_t value = 0;
  for (const std::uint8_t byte : bytes) {
    value = (value << 8) | byte;
  }
  return value;
}

inline std::string_view readFourCharacterCode(std::span<const std::uint8_t> bytes,
                                              std::size_t offset) {
  return {reinterpret_cast<const char*>(bytes.subspan(offset, 4).data()), 4};
}

inline void appendLittleEndian(std::vector<std::uint8_t>& output, std::uint64_t value,
                               int byteCount) {
  for (int byteIndex = 0; byteIndex < byteCount; ++byteIndex) {
    output.push_back(static_cast<std::uint8_t>(value >> (8 * byteIndex)));
  }
}

inline void appendFourCharacterCode(std::vector<std::uint8_t>& output, std::string_view code) {
  output.insert(output.end(), code.begin(), code.end());
}

}  // namespace tunefelt
