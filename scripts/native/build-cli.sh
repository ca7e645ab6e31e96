#!/usr/bin/env bash
# Builds the command-line analyser, build/native/tunefelt-analyse.
set -euo pipefail
cd "$(dirname "$0")/../.."

cmake -S libs/haptic-engine/cpp -B build/native -G Ninja --log-level=WARNING \
  -DCMAKE_BUILD_TYPE=Release
cmake --build build/native
