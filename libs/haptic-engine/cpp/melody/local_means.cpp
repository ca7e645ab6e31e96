#include "melody/local_means.h"

namespace tunefelt {
namespace {

// Keeps the sums positive and out of the slow subnormal range during digital silence.
constexpr double kMinWeight = 1e-100;

struct WeightedSums {
  double value = 0;
  double weight = 0;

  void addFrame(const WeightedValue& frame, double decay) {
    value = decay * value + (frame.weight * frame.value + kMinWeight * kMinWeight);
    weight = decay * weight + (frame.weight + kMinWeight);
  }
};

}  // namespace

std::vector<float> computeLocalMeans(std::span<const WeightedValue> frames,
                                     float timeConstantFrames) {
  const double decay = 1 - 1.0 / timeConstantFrames;
  std::vector<WeightedSums> earlierSums(frames.size());
  WeightedSums earlier;
  for (std::size_t index = 0; index < frames.size(); ++index) {
    earlier.addFrame(frames[index], decay);
    earlierSums[index] = earlier;
  }
  std::vector<float> means(frames.size());
  WeightedSums later;
  for (std::size_t index = frames.size(); index-- > 0;) {
    means[index] = static_cast<float>((earlierSums[index].value + decay * later.value) /
                                      (earlierSums[index].weight + decay * later.weight));
    later.addFrame(frames[index], decay);
  }
  return means;
}

}  // namespace tunefelt
