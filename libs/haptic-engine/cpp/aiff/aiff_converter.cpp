#include "aiff/aiff_converter.h"

#include <algorithm>
#include <bit>
#include <limits>

#include "aiff/byte_order.h"

namespace tunefelt {
namespace {

constexpr std::uint64_t kFormHeaderSize = 12;
constexpr std::uint64_t kChunkHeaderSize = 8;
// The header and every field of COMM and SSND that the converter needs.
constexpr std::uint64_t kChunkPrefixSize = kChunkHeaderSize + 22;
constexpr std::uint64_t kSoundFieldsSize = 8;
constexpr std::uint64_t kMaxReadSize = 256 * 1024;
// Each chunk costs a read, and zero padding parses as millions of empty chunks.
constexpr int kMaxChunkCount = 1000;
constexpr std::uint64_t kWavHeaderSize = 44;
constexpr std::uint64_t kWavBytesPerSample = 2;

void skipBytes(ByteRange& range, std::uint64_t byteCount) {
  byteCount = std::min(byteCount, range.length);
  range.position += byteCount;
  range.length -= byteCount;
}

ByteRange getPrefix(const ByteRange& range, std::uint64_t maxLength) {
  return {.position = range.position, .length = std::min(range.length, maxLength)};
}

// Both formats pad a chunk to an even size.
std::uint64_t getPaddedSize(std::uint64_t size) { return size + size % 2; }

void appendWavChunkHeader(std::vector<std::uint8_t>& output, std::string_view chunkId,
                          std::uint64_t bodySize) {
  appendFourCharacterCode(output, chunkId);
  appendLittleEndian(output, bodySize, 4);
}

std::vector<std::uint8_t> encodeWavHeader(const AiffFormat& format, std::uint64_t dataSize,
                                          std::uint64_t fileSize) {
  constexpr int kPcmFormatTag = 1;
  const std::uint64_t bytesPerFrame = format.channelCount * kWavBytesPerSample;
  std::vector<std::uint8_t> header;
  appendWavChunkHeader(header, "RIFF", fileSize - kChunkHeaderSize);
  appendFourCharacterCode(header, "WAVE");
  appendWavChunkHeader(header, "fmt ", 16);
  appendLittleEndian(header, kPcmFormatTag, 2);
  appendLittleEndian(header, format.channelCount, 2);
  appendLittleEndian(header, format.sampleRateHz, 4);
  appendLittleEndian(header, format.sampleRateHz * bytesPerFrame, 4);
  appendLittleEndian(header, bytesPerFrame, 2);
  appendLittleEndian(header, kWavBytesPerSample * 8, 2);
  appendWavChunkHeader(header, "data", dataSize);
  return header;
}

}  // namespace

AiffConverter::AiffConverter(std::uint64_t inputSizeBytes, std::int64_t maxDurationMs)
    : maxDurationMs_(maxDurationMs), chunks_{.position = 0, .length = inputSizeBytes} {
  if (inputSizeBytes < kFormHeaderSize + kChunkHeaderSize) {
    status_ = AiffStatus::unsupported;
  }
}

ByteRange AiffConverter::getNextRead() const {
  if (status_ != AiffStatus::ok) {
    return {};
  }
  switch (stage_) {
    case Stage::formHeader:
      return getPrefix(chunks_, kFormHeaderSize);
    case Stage::chunkHeaders:
      return getPrefix(chunks_, kChunkPrefixSize);
    case Stage::soundData: {
      const std::uint64_t blockSize = format_->bytesPerPacket * format_->channelCount;
      return getPrefix(soundData_, kMaxReadSize / blockSize * blockSize);
    }
    case Stage::tag:
      return getPrefix(tag_, kMaxReadSize);
  }
  return {};
}

std::vector<std::uint8_t> AiffConverter::convertBytes(std::span<const std::uint8_t> bytes) {
  if (bytes.empty() || bytes.size() != getNextRead().length) {
    status_ = AiffStatus::unsupported;
    return {};
  }
  switch (stage_) {
    case Stage::formHeader:
      parseFormHeader(bytes);
      break;
    case Stage::chunkHeaders:
      parseChunk(bytes);
      if (chunks_.length < kChunkHeaderSize || chunkCount_ == kMaxChunkCount) {
        return startSoundData();
      }
      break;
    case Stage::soundData:
      return convertSoundData(bytes);
    case Stage::tag:
      return copyTag(bytes);
  }
  return {};
}

void AiffConverter::parseFormHeader(std::span<const std::uint8_t> bytes) {
  const std::string_view formType = readFourCharacterCode(bytes, 8);
  isAiffC_ = formType == "AIFC";
  if (readFourCharacterCode(bytes, 0) != "FORM" || !(isAiffC_ || formType == "AIFF")) {
    status_ = AiffStatus::unsupported;
  }
  skipBytes(chunks_, kFormHeaderSize);
  stage_ = Stage::chunkHeaders;
}

void AiffConverter::parseChunk(std::span<const std::uint8_t> bytes) {
  const std::string_view chunkId = readFourCharacterCode(bytes, 0);
  const std::uint64_t declaredSize = readBigEndian(bytes.subspan(4, 4));
  skipBytes(chunks_, kChunkHeaderSize);
  // An encoder that writes to a pipe cannot fill in the size of the sound data.
  const bool isSizeUnknown = chunkId == "SSND" && declaredSize == 0;
  const ByteRange body = isSizeUnknown ? chunks_ : getPrefix(chunks_, declaredSize);
  const auto fields = bytes.subspan(
      kChunkHeaderSize,
      static_cast<std::size_t>(std::min(body.length, kChunkPrefixSize - kChunkHeaderSize)));

  if (chunkId == "COMM") {
    format_ = parseCommonChunk(fields, isAiffC_);
  } else if (chunkId == "SSND" && fields.size() >= kSoundFieldsSize) {
    const std::uint64_t firstFrameOffset = readBigEndian(fields.first(4));
    soundData_ = body;
    skipBytes(soundData_, kSoundFieldsSize + firstFrameOffset);
  } else if (chunkId == "ID3 " || chunkId == "id3 ") {
    tag_ = body;
  }
  skipBytes(chunks_, getPaddedSize(body.length));
  ++chunkCount_;
}

std::vector<std::uint8_t> AiffConverter::startSoundData() {
  if (!format_) {
    status_ = AiffStatus::unsupported;
    return {};
  }
  const std::uint64_t blockSize = format_->bytesPerPacket * format_->channelCount;
  const std::uint64_t frameCount = soundData_.length / blockSize * format_->samplesPerPacket;
  if (frameCount == 0) {
    status_ = AiffStatus::noAudio;
    return {};
  }
  const auto durationMs = static_cast<std::int64_t>(frameCount * 1000 / format_->sampleRateHz);
  const std::uint64_t dataSize = frameCount * format_->channelCount * kWavBytesPerSample;
  const std::uint64_t tagSize = tag_.length > 0 ? kChunkHeaderSize + getPaddedSize(tag_.length) : 0;
  const std::uint64_t fileSize = kWavHeaderSize + dataSize + tagSize;
  if (durationMs > maxDurationMs_ || fileSize > std::numeric_limits<std::uint32_t>::max()) {
    status_ = AiffStatus::tooLong;
    return {};
  }

  soundData_.length -= soundData_.length % blockSize;
  decoder_.emplace(*format_);
  stage_ = Stage::soundData;
  return encodeWavHeader(*format_, dataSize, fileSize);
}

std::vector<std::uint8_t> AiffConverter::convertSoundData(std::span<const std::uint8_t> bytes) {
  static_assert(std::endian::native == std::endian::little, "WAV samples are little-endian");
  const std::vector<std::int16_t> samples = decoder_->decodePackets(bytes);
  const auto* sampleBytes = reinterpret_cast<const std::uint8_t*>(samples.data());
  std::vector<std::uint8_t> output(sampleBytes, sampleBytes + samples.size() * kWavBytesPerSample);

  skipBytes(soundData_, bytes.size());
  if (soundData_.length == 0) {
    stage_ = Stage::tag;
    if (tag_.length > 0) {
      appendWavChunkHeader(output, "id3 ", tag_.length);
    }
  }
  return output;
}

std::vector<std::uint8_t> AiffConverter::copyTag(std::span<const std::uint8_t> bytes) {
  std::vector<std::uint8_t> output(bytes.begin(), bytes.end());
  // Only the last read can have an odd size.
  output.resize(static_cast<std::size_t>(getPaddedSize(bytes.size())));
  skipBytes(tag_, bytes.size());
  return output;
}

}  // namespace tunefelt
