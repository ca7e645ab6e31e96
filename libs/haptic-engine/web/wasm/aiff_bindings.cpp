// The exports that convertAiffToWav.ts calls. Sizes are doubles, which JavaScript passes as
// numbers.

#include <cmath>
#include <cstdint>
#include <vector>

#include "aiff/aiff_converter.h"

namespace tunefelt {

struct AiffHandle {
  AiffConverter converter;
  std::vector<std::uint8_t> output;
};

[[clang::export_name("createAiffConverter")]] AiffHandle* createAiffConverter(
    double inputSizeBytes, double maxDurationMs) {
  return new AiffHandle{
      .converter = AiffConverter(std::llround(inputSizeBytes), std::llround(maxDurationMs)),
      .output = {}};
}

[[clang::export_name("getAiffReadPosition")]] double getAiffReadPosition(const AiffHandle* handle) {
  return static_cast<double>(handle->converter.getNextRead().position);
}

[[clang::export_name("getAiffReadLength")]] double getAiffReadLength(const AiffHandle* handle) {
  return static_cast<double>(handle->converter.getNextRead().length);
}

// Returns the size of the output.
[[clang::export_name("convertAiffBytes")]] std::size_t convertAiffBytes(AiffHandle* handle,
                                                                        const std::uint8_t* bytes,
                                                                        std::size_t byteCount) {
  handle->output = handle->converter.convertBytes({bytes, byteCount});
  return handle->output.size();
}

[[clang::export_name("getAiffOutputAddress")]] const std::uint8_t* getAiffOutputAddress(
    const AiffHandle* handle) {
  return handle->output.data();
}

[[clang::export_name("getAiffStatus")]] AiffStatus getAiffStatus(const AiffHandle* handle) {
  return handle->converter.getStatus();
}

}  // namespace tunefelt
