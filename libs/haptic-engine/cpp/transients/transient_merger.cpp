#include "transients/transient_merger.h"

#include <algorithm>
#include <cstdlib>

namespace tunefelt {

std::vector<Transient> mergeTransients(std::span<const Transient> transients,
                                       std::span<const Transient> additions, int minIntervalMs) {
  std::vector<Transient> merged;
  auto next = transients.begin();
  for (const Transient& addition : additions) {
    for (; next != transients.end() && next->timeMs < addition.timeMs + minIntervalMs; ++next) {
      merged.push_back(*next);
    }
    const int intervalMs =
        merged.empty() ? minIntervalMs : std::abs(addition.timeMs - merged.back().timeMs);
    if (intervalMs >= minIntervalMs) {
      merged.push_back(addition);
    } else if (intervalMs < kMinTransientIntervalMs) {
      merged.back().strength = std::max(merged.back().strength, addition.strength);
    }
  }
  merged.insert(merged.end(), next, transients.end());
  return merged;
}

}  // namespace tunefelt
