#include "melody/local_maxima.h"

#include <gtest/gtest.h>

#include <vector>

namespace tunefelt::test {
namespace {

using Indices = std::vector<std::size_t>;

Indices findMaxima(const std::vector<float>& values, float minRelativeValue = 0) {
  Indices indices(values.size() / 2);
  indices.resize(findLocalMaxima(values, minRelativeValue, indices));
  return indices;
}

TEST(LocalMaxima, FindsAMaximumInEveryLane) {
  EXPECT_EQ(findMaxima({0, 1, 0, 2, 1, 0, 3, 0, 4, 0, 0, 0}), (Indices{1, 3, 6, 8}));
}

TEST(LocalMaxima, ReportsAPlateauOnce) {
  EXPECT_EQ(findMaxima({0, 1, 1, 0, 0, 0, 0, 0}), Indices{1});
}

TEST(LocalMaxima, OmitsMaximaBelowTheRelativeThreshold) {
  EXPECT_EQ(findMaxima({0, 1, 0, 4, 0, 0, 0, 0}, 0.5f), Indices{3});
}

TEST(LocalMaxima, OmitsTheEnds) { EXPECT_EQ(findMaxima({4, 3, 2, 1, 1, 2, 3, 4}), Indices{}); }

}  // namespace
}  // namespace tunefelt::test
