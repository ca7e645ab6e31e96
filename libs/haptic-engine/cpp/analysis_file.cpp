#include "analysis_file.h"

#include <algorithm>
#include <cmath>
#include <limits>
#include <string_view>

namespace tunefelt {
namespace {

constexpr std::string_view kMagic = "TFHA";

constexpr std::size_t kVersionOffset = 4;
constexpr std::size_t kFrameRateOffset = 6;
constexpr std::size_t kFrameCountOffset = 8;
constexpr std::size_t kDurationOffset = 12;
constexpr std::size_t kOverviewOffset = 16;
constexpr std::size_t kHeaderSize = kOverviewOffset + kOverviewPointCount;

constexpr std::size_t kMainIntensityOffset = 0;
constexpr std::size_t kBassIntensityOffset = 1;
constexpr std::size_t kSharpnessOffset = 2;
constexpr std::size_t kTransientStrengthOffset = 4;
constexpr std::size_t kTransientInfoOffset = 5;
constexpr std::size_t kFrameSize = 6;

template <typename Unsigned>
void writeLittleEndian(std::uint8_t* destination, Unsigned value) {
  for (std::size_t index = 0; index < sizeof value; ++index) {
    destination[index] = static_cast<std::uint8_t>(value >> (8 * index));
  }
}

// Maps [0, 1] to the whole range of Unsigned.
template <typename Unsigned>
Unsigned quantiseUnitValue(float value) {
  return static_cast<Unsigned>(std::lrint(value * std::numeric_limits<Unsigned>::max()));
}

void writeHeader(const HapticAnalysis& analysis, std::uint8_t* header) {
  std::copy(kMagic.begin(), kMagic.end(), header);
  writeLittleEndian(header + kVersionOffset, kAnalysisFileVersion);
  writeLittleEndian(header + kFrameRateOffset, std::uint16_t{kFrameRateHz});
  writeLittleEndian(header + kFrameCountOffset,
                    static_cast<std::uint32_t>(analysis.mainCurve.size()));
  writeLittleEndian(header + kDurationOffset, static_cast<std::uint32_t>(analysis.durationMs));
  std::copy(analysis.loudnessOverview.begin(), analysis.loudnessOverview.end(),
            header + kOverviewOffset);
}

}  // namespace

std::vector<std::uint8_t> encodeAnalysisFile(const HapticAnalysis& analysis) {
  const std::size_t frameCount = analysis.mainCurve.size();
  std::vector<std::uint8_t> bytes(kHeaderSize + frameCount * kFrameSize);
  writeHeader(analysis, bytes.data());

  for (std::size_t frameIndex = 0; frameIndex < frameCount; ++frameIndex) {
    std::uint8_t* frame = &bytes[kHeaderSize + frameIndex * kFrameSize];
    const MainCurvePoint& point = analysis.mainCurve[frameIndex];
    frame[kMainIntensityOffset] = quantiseUnitValue<std::uint8_t>(point.intensity);
    frame[kBassIntensityOffset] = quantiseUnitValue<std::uint8_t>(analysis.bassCurve[frameIndex]);
    writeLittleEndian(frame + kSharpnessOffset, quantiseUnitValue<std::uint16_t>(point.sharpness));
  }

  for (const Transient& transient : analysis.transients) {
    const auto frameIndex = static_cast<std::size_t>(transient.timeMs / kFrameDurationMs);
    std::uint8_t* frame = &bytes[kHeaderSize + frameIndex * kFrameSize];
    // Strength 0 means that the frame has no transient.
    frame[kTransientStrengthOffset] =
        std::max(quantiseUnitValue<std::uint8_t>(transient.strength), std::uint8_t{1});
    frame[kTransientInfoOffset] = static_cast<std::uint8_t>(static_cast<int>(transient.type) << 4 |
                                                            transient.timeMs % kFrameDurationMs);
  }
  return bytes;
}

}  // namespace tunefelt
