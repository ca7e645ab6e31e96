#include "aiff/aiff_converter.h"

#include <gtest/gtest.h>

#include "test/aiff/aiff_builder.h"

namespace tunefelt::aiff_builder {
namespace {

constexpr std::size_t kWavHeaderSize = 44;

// Returns what follows the WAV header.
Bytes convertToWavBody(const Bytes& file) {
  const Conversion conversion = convertFile(file);
  if (conversion.status != AiffStatus::ok) {
    ADD_FAILURE() << "Conversion failed with status " << static_cast<int>(conversion.status);
    return {};
  }
  return {conversion.wav.begin() + kWavHeaderSize, conversion.wav.end()};
}

TEST(AiffConverter, WritesACanonicalWavFile) {
  const Bytes file =
      buildForm("AIFF", {buildCommonChunk({.channelCount = 2}), buildSoundChunk({1, 2, 3, 4})});

  const Bytes expected =
      joinBytes({encodeText("RIFF"),
                 {40, 0, 0, 0},
                 encodeText("WAVEfmt "),
                 {16, 0, 0, 0, 1, 0, 2, 0, 0x40, 0x1F, 0, 0, 0, 0x7D, 0, 0, 4, 0, 16, 0},
                 encodeText("data"),
                 {4, 0, 0, 0, 2, 1, 4, 3}});
  EXPECT_EQ(convertFile(file).wav, expected);
}

TEST(AiffConverter, ReadsTheCompressionTypeOfAiffC) {
  const Bytes file =
      buildForm("AIFC", {buildCommonChunk({.compressionType = "sowt"}), buildSoundChunk({1, 2})});

  EXPECT_EQ(convertToWavBody(file), (Bytes{1, 2}));
}

TEST(AiffConverter, AcceptsSoundDataBeforeTheFormat) {
  const Bytes file = buildForm("AIFF", {buildSoundChunk({1, 2}), buildCommonChunk()});

  EXPECT_EQ(convertToWavBody(file), (Bytes{2, 1}));
}

TEST(AiffConverter, SkipsAnUnknownChunkOfOddSize) {
  const Bytes file = buildForm(
      "AIFF", {buildCommonChunk(), buildChunk("ANNO", encodeText("odd")), buildSoundChunk({1, 2})});

  EXPECT_EQ(convertToWavBody(file), (Bytes{2, 1}));
}

TEST(AiffConverter, StartsAtTheFirstFrameOffset) {
  const Bytes file = buildForm("AIFF", {buildCommonChunk(), buildSoundChunk({9, 9, 1, 2}, 2)});

  EXPECT_EQ(convertToWavBody(file), (Bytes{2, 1}));
}

TEST(AiffConverter, KeepsTheWholeFramesOfATruncatedFile) {
  Bytes file = buildForm("AIFF", {buildCommonChunk(), buildSoundChunk({1, 2, 3, 4, 5, 6})});
  file.resize(file.size() - 3);

  EXPECT_EQ(convertToWavBody(file), (Bytes{2, 1}));
}

TEST(AiffConverter, ReadsToTheEndWhenTheSoundSizeIsZero) {
  const Bytes file =
      buildForm("AIFF", {buildCommonChunk(), buildChunk("SSND", {}), Bytes(8), {1, 2, 3, 4}});

  EXPECT_EQ(convertToWavBody(file), (Bytes{2, 1, 4, 3}));
}

TEST(AiffConverter, IgnoresZeroPaddingAfterTheLastChunk) {
  const Bytes file =
      buildForm("AIFF", {buildCommonChunk(), buildSoundChunk({1, 2}), Bytes(100'000)});

  EXPECT_EQ(convertToWavBody(file), (Bytes{2, 1}));
}

TEST(AiffConverter, KeepsFramesAlignedAcrossReads) {
  constexpr std::size_t kFrameCount = 200'000;
  Bytes soundData;
  for (std::size_t index = 0; index < kFrameCount; ++index) {
    soundData.insert(soundData.end(), {7, 7, 0});
  }
  const Bytes file =
      buildForm("AIFF", {buildCommonChunk({.bitsPerSample = 24}), buildSoundChunk(soundData)});

  EXPECT_EQ(convertToWavBody(file), Bytes(2 * kFrameCount, 7));
}

TEST(AiffConverter, AppendsTheId3ChunkWithPadding) {
  const Bytes file = buildForm(
      "AIFF", {buildChunk("ID3 ", encodeText("ID3")), buildCommonChunk(), buildSoundChunk({1, 2})});

  EXPECT_EQ(convertToWavBody(file),
            joinBytes({{2, 1}, encodeText("id3 "), {3, 0, 0, 0}, encodeText("ID3"), {0}}));
}

TEST(AiffConverter, RejectsAnEmptyFile) {
  EXPECT_EQ(convertFile({}).status, AiffStatus::unsupported);
}

TEST(AiffConverter, RejectsAnotherFormType) {
  const Bytes file = buildForm("8SVX", {buildCommonChunk(), buildSoundChunk({1, 2})});

  EXPECT_EQ(convertFile(file).status, AiffStatus::unsupported);
}

TEST(AiffConverter, RejectsAnUnknownCompressionType) {
  const Bytes file =
      buildForm("AIFC", {buildCommonChunk({.compressionType = "MAC3"}), buildSoundChunk({1, 2})});

  EXPECT_EQ(convertFile(file).status, AiffStatus::unsupported);
}

TEST(AiffConverter, RejectsZeroChannels) {
  const Bytes file =
      buildForm("AIFF", {buildCommonChunk({.channelCount = 0}), buildSoundChunk({1, 2})});

  EXPECT_EQ(convertFile(file).status, AiffStatus::unsupported);
}

TEST(AiffConverter, ReportsNoAudioWithoutSoundData) {
  EXPECT_EQ(convertFile(buildForm("AIFF", {buildCommonChunk()})).status, AiffStatus::noAudio);
}

TEST(AiffConverter, ReportsTooLongBeforeWritingAnything) {
  const Bytes oneSecondFile =
      buildForm("AIFF", {buildCommonChunk(), buildSoundChunk(Bytes(16'000))});

  const Conversion conversion = convertFile(oneSecondFile, 999);

  EXPECT_EQ(conversion.status, AiffStatus::tooLong);
  EXPECT_TRUE(conversion.wav.empty());
}

TEST(AiffConverter, FailsOnAShortRead) {
  AiffConverter converter(100, 60'000);

  EXPECT_TRUE(converter.convertBytes(encodeText("FORM")).empty());
  EXPECT_EQ(converter.getStatus(), AiffStatus::unsupported);
}

}  // namespace
}  // namespace tunefelt::aiff_builder
