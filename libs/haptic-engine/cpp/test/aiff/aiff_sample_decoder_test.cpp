#include "aiff/aiff_sample_decoder.h"

#include <gtest/gtest.h>

namespace tunefelt {
namespace {

using Bytes = std::vector<std::uint8_t>;
using Samples = std::vector<std::int16_t>;

Samples decodeMono(AiffEncoding encoding, std::size_t bytesPerPacket, const Bytes& bytes) {
  return AiffSampleDecoder(
             {.encoding = encoding, .bytesPerPacket = bytesPerPacket, .channelCount = 1})
      .decodePackets(bytes);
}

Samples decodeAdpcm(std::size_t channelCount, const Bytes& bytes) {
  return AiffSampleDecoder({.encoding = AiffEncoding::imaAdpcm,
                            .bytesPerPacket = 34,
                            .samplesPerPacket = 64,
                            .channelCount = channelCount})
      .decodePackets(bytes);
}

TEST(AiffSampleDecoder, WidensSigned8BitSamples) {
  EXPECT_EQ(decodeMono(AiffEncoding::signedBigEndian, 1, {0x7F, 0x80}), (Samples{0x7F00, -32768}));
}

TEST(AiffSampleDecoder, CentresUnsigned8BitSamples) {
  EXPECT_EQ(decodeMono(AiffEncoding::unsigned8, 1, {0, 128, 255}), (Samples{-32768, 0, 0x7F00}));
}

TEST(AiffSampleDecoder, KeepsTheMostSignificantBytesOfBigEndianSamples) {
  EXPECT_EQ(decodeMono(AiffEncoding::signedBigEndian, 3, {0x12, 0x34, 0x56}), Samples{0x1234});
}

TEST(AiffSampleDecoder, KeepsTheMostSignificantBytesOfLittleEndianSamples) {
  EXPECT_EQ(decodeMono(AiffEncoding::signedLittleEndian, 3, {0x56, 0x34, 0x12}), Samples{0x1234});
}

TEST(AiffSampleDecoder, ScalesFloatSamples) {
  EXPECT_EQ(decodeMono(AiffEncoding::float32, 4, {0x3F, 0, 0, 0}), Samples{16384});
  EXPECT_EQ(decodeMono(AiffEncoding::float64, 8, {0xBF, 0xE0, 0, 0, 0, 0, 0, 0}), Samples{-16384});
}

TEST(AiffSampleDecoder, ClipsInfinityAndSilencesNan) {
  EXPECT_EQ(decodeMono(AiffEncoding::float32, 4, {0x7F, 0x80, 0, 0, 0x7F, 0xC0, 0, 0}),
            (Samples{32767, 0}));
}

TEST(AiffSampleDecoder, ExpandsMuLaw) {
  EXPECT_EQ(decodeMono(AiffEncoding::muLaw, 1, {0x00, 0xFF, 0x80}), (Samples{-32124, 0, 32124}));
}

TEST(AiffSampleDecoder, ExpandsALaw) {
  EXPECT_EQ(decodeMono(AiffEncoding::aLaw, 1, {0x2A, 0xD5, 0xAA}), (Samples{-32256, 8, 32256}));
}

TEST(AiffSampleDecoder, DecodesTheLowNibbleOfAnAdpcmByteFirst) {
  Bytes packet(34);
  packet[2] = 0xF7;

  const Samples samples = decodeAdpcm(1, packet);

  EXPECT_EQ(samples[0], 11);
  EXPECT_EQ(samples[1], 11 - 30);
}

TEST(AiffSampleDecoder, InterleavesAdpcmChannels) {
  Bytes packets(2 * 34);
  packets[0] = 0x10;
  packets[34] = 0x20;

  const Samples samples = decodeAdpcm(2, packets);

  ASSERT_EQ(samples.size(), 128U);
  EXPECT_EQ(Samples(samples.end() - 4, samples.end()), (Samples{0x1000, 0x2000, 0x1000, 0x2000}));
}

}  // namespace
}  // namespace tunefelt
