#include "aiff/aiff_format.h"

#include <cmath>
#include <string_view>

#include "aiff/byte_order.h"
#include "pcm_chunk.h"

namespace tunefelt {
namespace {

constexpr std::size_t kAiffCommonSize = 18;
constexpr std::size_t kAiffCCommonSize = 22;

// Reads an 80-bit IEEE 754 number. A negative one gives infinity, as its sign joins the exponent.
double readExtendedFloat(std::span<const std::uint8_t> bytes) {
  constexpr int kExponentBias = 16383;
  constexpr int kFractionBitCount = 63;
  const int exponent = static_cast<int>(readBigEndian(bytes.first(2)));
  const auto significand = static_cast<double>(readBigEndian(bytes.subspan(2, 8)));
  return std::ldexp(significand, exponent - kExponentBias - kFractionBitCount);
}

std::optional<AiffFormat> getIntegerFormat(AiffEncoding encoding, std::size_t bitsPerSample) {
  if (bitsPerSample < 1 || bitsPerSample > 32) {
    return std::nullopt;
  }
  return AiffFormat{.encoding = encoding, .bytesPerPacket = (bitsPerSample + 7) / 8};
}

std::optional<AiffFormat> getPacketFormat(std::string_view type, std::size_t bitsPerSample) {
  if (type == "NONE" || type == "twos") {
    return getIntegerFormat(AiffEncoding::signedBigEndian, bitsPerSample);
  }
  if (type == "in24" || type == "in32") {
    return getIntegerFormat(AiffEncoding::signedBigEndian, type == "in24" ? 24 : 32);
  }
  if (type == "sowt") {
    return getIntegerFormat(AiffEncoding::signedLittleEndian, bitsPerSample);
  }
  if (type == "raw ") {
    return AiffFormat{.encoding = AiffEncoding::unsigned8, .bytesPerPacket = 1};
  }
  if (type == "fl32" || type == "FL32") {
    return AiffFormat{.encoding = AiffEncoding::float32, .bytesPerPacket = 4};
  }
  if (type == "fl64" || type == "FL64") {
    return AiffFormat{.encoding = AiffEncoding::float64, .bytesPerPacket = 8};
  }
  if (type == "ulaw" || type == "ULAW") {
    return AiffFormat{.encoding = AiffEncoding::muLaw, .bytesPerPacket = 1};
  }
  if (type == "alaw" || type == "ALAW") {
    return AiffFormat{.encoding = AiffEncoding::aLaw, .bytesPerPacket = 1};
  }
  if (type == "ima4") {
    return AiffFormat{
        .encoding = AiffEncoding::imaAdpcm, .bytesPerPacket = 34, .samplesPerPacket = 64};
  }
  return std::nullopt;
}

}  // namespace

std::optional<AiffFormat> parseCommonChunk(std::span<const std::uint8_t> body, bool isAiffC) {
  if (body.size() < (isAiffC ? kAiffCCommonSize : kAiffCommonSize)) {
    return std::nullopt;
  }
  const auto channelCount = static_cast<int>(readBigEndian(body.first(2)));
  const auto bitsPerSample = static_cast<std::size_t>(readBigEndian(body.subspan(6, 2)));
  const double sampleRateHz = readExtendedFloat(body.subspan(8, 10));
  const std::string_view type = isAiffC ? readFourCharacterCode(body, 18) : "NONE";

  std::optional<AiffFormat> format = getPacketFormat(type, bitsPerSample);
  if (!format || channelCount < 1 || channelCount > kMaxChannelCount ||
      sampleRateHz < kMinSampleRateHz || sampleRateHz > kMaxSampleRateHz) {
    return std::nullopt;
  }
  format->channelCount = static_cast<std::size_t>(channelCount);
  format->sampleRateHz = static_cast<std::uint32_t>(std::lround(sampleRateHz));
  return format;
}

}  // namespace tunefelt
