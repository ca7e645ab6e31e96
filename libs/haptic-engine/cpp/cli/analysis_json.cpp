#include "cli/analysis_json.h"

#include <array>
#include <charconv>
#include <string>
#include <string_view>

#include "analysis_file.h"

namespace tunefelt {
namespace {

// Indexed by TransientType.
constexpr std::array<std::string_view, 4> kTransientTypeNames = {"beat", "drum", "onset",
                                                                 "syllable"};

// Buffers text and numbers. std::to_chars is several times as fast as fprintf, which would take a
// tenth of the analysis time.
class TextWriter {
 public:
  explicit TextWriter(std::FILE* stream) : stream_(stream) {}

  template <typename... Parts>
  void writeParts(const Parts&... parts) {
    (appendPart(parts), ...);
    if (buffer_.size() >= kFlushSize) {
      flushBuffer();
    }
  }

  void flushBuffer() {
    std::fwrite(buffer_.data(), 1, buffer_.size(), stream_);
    buffer_.clear();
  }

 private:
  static constexpr std::size_t kFlushSize = 1 << 16;

  template <typename Part>
  void appendPart(const Part& part) {
    if constexpr (std::is_arithmetic_v<Part>) {
      std::array<char, 32> digits;
      const char* end = std::to_chars(digits.data(), digits.data() + digits.size(), part).ptr;
      buffer_ += std::string_view(digits.data(), end);
    } else {
      buffer_ += part;
    }
  }

  std::FILE* stream_;
  std::string buffer_;
};

std::string_view getSeparator(std::size_t index) { return index == 0 ? "" : ","; }

}  // namespace

void writeAnalysisJson(const HapticAnalysis& analysis, std::FILE* stream) {
  TextWriter writer(stream);
  writer.writeParts(R"({"version":)", kAnalysisFileVersion, R"(,"frameRateHz":)", kFrameRateHz,
                    R"(,"durationMs":)", analysis.durationMs, R"(,"mainCurve":[)");
  for (std::size_t index = 0; index < analysis.mainCurve.size(); ++index) {
    const MainCurvePoint& point = analysis.mainCurve[index];
    writer.writeParts(getSeparator(index), R"({"t":)", index * kFrameDurationMs, R"(,"intensity":)",
                      point.intensity, R"(,"sharpness":)", point.sharpness, "}");
  }
  writer.writeParts(R"(],"bassCurve":[)");
  for (std::size_t index = 0; index < analysis.bassCurve.size(); ++index) {
    writer.writeParts(getSeparator(index), R"({"t":)", index * kFrameDurationMs, R"(,"intensity":)",
                      analysis.bassCurve[index], "}");
  }
  writer.writeParts(R"(],"transients":[)");
  for (std::size_t index = 0; index < analysis.transients.size(); ++index) {
    const Transient& transient = analysis.transients[index];
    writer.writeParts(getSeparator(index), R"({"t":)", transient.timeMs, R"(,"strength":)",
                      transient.strength, R"(,"type":")",
                      kTransientTypeNames[static_cast<std::size_t>(transient.type)], R"("})");
  }
  writer.writeParts("]}\n");
  writer.flushBuffer();
}

}  // namespace tunefelt
