#include <cerrno>
#include <charconv>
#include <cstdio>
#include <cstdlib>
#include <cstring>
#include <optional>
#include <span>
#include <string>
#include <string_view>
#include <vector>

#include "analyser.h"
#include "analysis_file.h"
#include "cli/analysis_json.h"

namespace tunefelt {
namespace {

constexpr const char* kUsage =
    "Usage: tunefelt-analyse --sample-rate N --channel-count N (--json | --output FILE)\n"
    "Reads interleaved float32 little-endian PCM on standard input.";
constexpr int kUsageExitCode = 2;
constexpr std::size_t kSampleFramesPerRead = 16384;

struct Arguments {
  int sampleRateHz = 0;
  int channelCount = 0;
  bool shouldPrintJson = false;
  std::optional<std::string> outputPath;
};

[[noreturn]] void exitWithError(const std::string& message, int exitCode = EXIT_FAILURE) {
  std::fprintf(stderr, "tunefelt-analyse: %s\n", message.c_str());
  std::exit(exitCode);
}

[[noreturn]] void exitWithUsage(const std::string& message) {
  exitWithError(message + "\n" + kUsage, kUsageExitCode);
}

[[noreturn]] void exitWithSystemError(const std::string& operation) {
  exitWithError("cannot " + operation + ": " + std::strerror(errno));
}

int parseInteger(const std::string& option, const std::string& text, int minimum, int maximum) {
  int value = 0;
  const char* textEnd = text.data() + text.size();
  if (std::from_chars(text.data(), textEnd, value).ptr != textEnd || value < minimum ||
      value > maximum) {
    exitWithUsage(option + " must be an integer from " + std::to_string(minimum) + " to " +
                  std::to_string(maximum) + ", got '" + text + "'");
  }
  return value;
}

Arguments parseArguments(std::span<char*> words) {
  Arguments arguments;
  for (std::size_t index = 1; index < words.size(); ++index) {
    const std::string option = words[index];
    const auto readValue = [&]() -> std::string {
      if (++index == words.size()) {
        exitWithUsage(option + " needs a value");
      }
      return words[index];
    };
    if (option == "--sample-rate") {
      arguments.sampleRateHz =
          parseInteger(option, readValue(), kMinSampleRateHz, kMaxSampleRateHz);
    } else if (option == "--channel-count") {
      arguments.channelCount = parseInteger(option, readValue(), 1, kMaxChannelCount);
    } else if (option == "--output") {
      arguments.outputPath = readValue();
    } else if (option == "--json") {
      arguments.shouldPrintJson = true;
    } else if (option == "--help") {
      std::puts(kUsage);
      std::exit(EXIT_SUCCESS);
    } else {
      exitWithUsage("unknown option '" + option + "'");
    }
  }
  if (arguments.sampleRateHz == 0 || arguments.channelCount == 0) {
    exitWithUsage("--sample-rate and --channel-count are required");
  }
  if (arguments.shouldPrintJson == arguments.outputPath.has_value()) {
    exitWithUsage("exactly one of --json and --output is required");
  }
  return arguments;
}

void checkStatus(AnalysisStatus status) {
  if (status == AnalysisStatus::tooLong) {
    exitWithError("tooLong: the input exceeds " +
                  std::to_string(AnalyserOptions{}.maxDurationMs / 60'000) + " minutes");
  }
  if (status != AnalysisStatus::ok) {
    exitWithError("analysis failed with status " + std::to_string(static_cast<int>(status)));
  }
}

// An incomplete sample frame at the end of the input is dropped, as for a file that ends early.
HapticAnalysis analyseStandardInput(int sampleRateHz, int channelCount) {
  Analyser analyser;
  const auto samplesPerFrame = static_cast<std::size_t>(channelCount);
  std::vector<float> samples(kSampleFramesPerRead * samplesPerFrame);
  std::int64_t totalCount = 0;
  while (const std::size_t readCount = std::fread(samples.data(), samplesPerFrame * sizeof(float),
                                                  kSampleFramesPerRead, stdin)) {
    checkStatus(
        analyser.appendPcm({.samples = std::span(samples).first(readCount * samplesPerFrame),
                            .sampleRateHz = sampleRateHz,
                            .channelCount = channelCount,
                            .timestampUs = totalCount * kMicrosecondsPerSecond / sampleRateHz}));
    totalCount += static_cast<std::int64_t>(readCount);
  }
  if (std::ferror(stdin) != 0) {
    exitWithSystemError("read standard input");
  }
  HapticAnalysis analysis;
  checkStatus(analyser.finishAnalysis(analysis));
  return analysis;
}

void printJson(const HapticAnalysis& analysis) {
  writeAnalysisJson(analysis, stdout);
  if (std::fflush(stdout) != 0 || std::ferror(stdout) != 0) {
    exitWithSystemError("write standard output");
  }
}

void writeAnalysisFile(const HapticAnalysis& analysis, const std::string& path) {
  const std::vector<std::uint8_t> bytes = encodeAnalysisFile(analysis);
  std::FILE* file = std::fopen(path.c_str(), "wb");
  if (file == nullptr || std::fwrite(bytes.data(), 1, bytes.size(), file) != bytes.size() ||
      std::fclose(file) != 0) {
    exitWithSystemError("write '" + path + "'");
  }
}

}  // namespace
}  // namespace tunefelt

int main(int argc, char** argv) {
  const auto arguments = tunefelt::parseArguments({argv, static_cast<std::size_t>(argc)});
  const auto analysis =
      tunefelt::analyseStandardInput(arguments.sampleRateHz, arguments.channelCount);
  if (arguments.outputPath) {
    tunefelt::writeAnalysisFile(analysis, *arguments.outputPath);
  } else {
    tunefelt::printJson(analysis);
  }
  return EXIT_SUCCESS;
}
