#pragma once

#include <cstdint>
#include <initializer_list>
#include <span>
#include <string_view>
#include <vector>

#include "aiff/aiff_converter.h"

// Builds and converts AIFF files in memory, for the tests and the fuzzer.
namespace tunefelt::aiff_builder {

using Bytes = std::vector<std::uint8_t>;

inline Bytes encodeText(std::string_view text) { return {text.begin(), text.end()}; }

inline Bytes joinBytes(std::initializer_list<Bytes> parts) {
  Bytes joined;
  for (const Bytes& part : parts) {
    joined.insert(joined.end(), part.begin(), part.end());
  }
  return joined;
}

inline Bytes buildChunk(std::string_view chunkId, const Bytes& body) {
  Bytes size;
  for (const int shift : {24, 16, 8, 0}) {
    size.push_back(static_cast<std::uint8_t>(body.size() >> shift));
  }
  return joinBytes({encodeText(chunkId), size, body, Bytes(body.size() % 2)});
}

struct CommonFields {
  std::uint8_t channelCount = 1;
  std::uint8_t bitsPerSample = 16;
  // Empty for AIFF.
  std::string_view compressionType = "";
};

// The sample rate is 8000 Hz.
inline Bytes buildCommonChunk(const CommonFields& fields = {}) {
  return buildChunk("COMM",
                    joinBytes({{0, fields.channelCount, 0, 0, 0, 0, 0, fields.bitsPerSample},
                               {0x40, 0x0B, 0xFA, 0, 0, 0, 0, 0, 0, 0},
                               encodeText(fields.compressionType)}));
}

inline Bytes buildSoundChunk(const Bytes& soundData, std::uint8_t firstFrameOffset = 0) {
  return buildChunk("SSND", joinBytes({{0, 0, 0, firstFrameOffset, 0, 0, 0, 0}, soundData}));
}

inline Bytes buildForm(std::string_view formType, std::initializer_list<Bytes> chunks) {
  return buildChunk("FORM", joinBytes({encodeText(formType), joinBytes(chunks)}));
}

struct Conversion {
  AiffStatus status;
  Bytes wav;
};

inline Conversion convertFile(std::span<const std::uint8_t> file,
                              std::int64_t maxDurationMs = 60'000) {
  AiffConverter converter(file.size(), maxDurationMs);
  Bytes wav;
  for (ByteRange read = converter.getNextRead(); read.length > 0; read = converter.getNextRead()) {
    // A copy lets AddressSanitizer detect a read outside the requested range.
    const auto range = file.subspan(read.position, read.length);
    const Bytes output = converter.convertBytes(Bytes(range.begin(), range.end()));
    wav.insert(wav.end(), output.begin(), output.end());
  }
  return {.status = converter.getStatus(), .wav = wav};
}

}  // namespace tunefelt::aiff_builder
