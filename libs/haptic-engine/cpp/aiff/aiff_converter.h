#pragma once

#include <cstdint>
#include <optional>
#include <span>
#include <vector>

#include "aiff/aiff_format.h"
#include "aiff/aiff_sample_decoder.h"

namespace tunefelt {

// The JNI and WebAssembly bindings pass these values as integers.
enum class AiffStatus : std::uint8_t { ok = 0, unsupported = 1, noAudio = 2, tooLong = 3 };

struct ByteRange {
  std::uint64_t position = 0;
  std::uint64_t length = 0;
};

// Converts AIFF or AIFF-C to 16-bit WAV in constant memory, and keeps the ID3 tag. It does no I/O:
// the caller reads the range that getNextRead gives, passes it to convertBytes and appends the
// output to the WAV file, until that range is empty.
//
// 1. Check the FORM header.
// 2. Visit each chunk header, since chunks may come in any order.
// 3. Write the WAV header, whose sizes are then known.
// 4. Decode the sound data. A truncated file keeps its whole frames.
// 5. Copy the ID3 chunk.
class AiffConverter {
 public:
  AiffConverter(std::uint64_t inputSizeBytes, std::int64_t maxDurationMs);

  // At most 256 KiB, inside the input. Empty once the conversion has finished or failed.
  [[nodiscard]] ByteRange getNextRead() const;

  // ok, or the reason why the conversion failed.
  [[nodiscard]] AiffStatus getStatus() const { return status_; }

  // Returns the next bytes of the WAV file, which may be none.
  [[nodiscard]] std::vector<std::uint8_t> convertBytes(std::span<const std::uint8_t> bytes);

 private:
  enum class Stage : std::uint8_t { formHeader, chunkHeaders, soundData, tag };

  void parseFormHeader(std::span<const std::uint8_t> bytes);
  void parseChunk(std::span<const std::uint8_t> bytes);
  std::vector<std::uint8_t> startSoundData();
  std::vector<std::uint8_t> convertSoundData(std::span<const std::uint8_t> bytes);
  std::vector<std::uint8_t> copyTag(std::span<const std::uint8_t> bytes);

  std::int64_t maxDurationMs_;
  AiffStatus status_ = AiffStatus::ok;
  Stage stage_ = Stage::formHeader;
  bool isAiffC_ = false;
  std::optional<AiffFormat> format_;
  std::optional<AiffSampleDecoder> decoder_;
  int chunkCount_ = 0;
  // Each range shrinks from the front as it is consumed.
  ByteRange chunks_;
  ByteRange soundData_;
  ByteRange tag_;
};

}  // namespace tunefelt
