// Checks that no input crashes AiffConverter, and that each WAV file has the size it declares.

#include <algorithm>
#include <cstdint>
#include <cstdlib>

#include "aiff/byte_order.h"
#include "test/aiff/aiff_builder.h"

namespace tunefelt::aiff_builder {
namespace {

void checkConversion(const Bytes& file) {
  const Conversion conversion = convertFile(file);
  if (conversion.status != AiffStatus::ok) {
    return;
  }
  Bytes expectedPrefix = encodeText("RIFF");
  appendLittleEndian(expectedPrefix, conversion.wav.size() - 8, 4);
  if (!std::equal(expectedPrefix.begin(), expectedPrefix.end(), conversion.wav.begin())) {
    std::abort();
  }
}

// Takes the format from the first 6 bytes, so that short runs reach every sample decoder.
Bytes wrapInAiffC(const Bytes& input) {
  const CommonFields fields = {.channelCount = input[0],
                               .bitsPerSample = input[1],
                               .compressionType = readFourCharacterCode(input, 2)};
  return buildForm("AIFC", {buildCommonChunk(fields), buildSoundChunk(input),
                            Bytes(input.begin() + 6, input.end())});
}

}  // namespace

extern "C" int LLVMFuzzerTestOneInput(const std::uint8_t* data, std::size_t size) {
  const Bytes input(data, data + size);
  checkConversion(input);
  if (size >= 6) {
    checkConversion(wrapInAiffC(input));
  }
  return 0;
}

}  // namespace tunefelt::aiff_builder
