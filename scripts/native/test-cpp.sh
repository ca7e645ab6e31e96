#!/usr/bin/env bash
# Runs the C++ tests under AddressSanitizer and UndefinedBehaviorSanitizer.
# Arguments go to GoogleTest, for example --gtest_filter='Resampler*'.
set -euo pipefail
cd "$(dirname "$0")/../.."

sanitizer_flags='-gline-tables-only -fsanitize=address,undefined -fno-sanitize-recover=all'
CC="${CC:-clang-19}" CXX="${CXX:-clang++-19}" \
  cmake -S libs/haptic-engine/cpp -B build/native-tests -G Ninja --log-level=WARNING \
  -DTUNEFELT_BUILD_TESTS=ON -DTUNEFELT_BUILD_CLI=OFF \
  -DCMAKE_C_FLAGS="$sanitizer_flags" -DCMAKE_CXX_FLAGS="$sanitizer_flags"
cmake --build build/native-tests
build/native-tests/tunefelt-tests --gtest_brief=1 "$@"
