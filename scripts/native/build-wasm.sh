#!/usr/bin/env bash
# Builds the committed libs/haptic-engine/web/wasm/haptic-core.wasm.
# With --check, leaves that file unchanged and fails if it differs from the build.
set -euo pipefail
cd "$(dirname "$0")/../.."

if [[ $# -gt 1 || ($# -eq 1 && $1 != --check) ]]; then
  echo "Usage: $0 [--check]" >&2
  exit 2
fi

source_directory=libs/haptic-engine/web/wasm
built_file=build/wasm/haptic-core.wasm
committed_file=$source_directory/haptic-core.wasm

cmake -S "$source_directory" -B build/wasm -G Ninja --log-level=WARNING \
  -DCMAKE_BUILD_TYPE=Release -DCMAKE_SYSTEM_NAME=Generic \
  -DCMAKE_C_COMPILER=clang-19 -DCMAKE_C_COMPILER_TARGET=wasm32-wasi \
  -DCMAKE_CXX_COMPILER=clang++-19 -DCMAKE_CXX_COMPILER_TARGET=wasm32-wasi
cmake --build build/wasm

if [[ $# -eq 0 ]]; then
  install -m 644 "$built_file" "$committed_file"
elif ! cmp --silent "$built_file" "$committed_file"; then
  echo "$committed_file is stale: run 'npm run build:wasm' and commit the result." >&2
  exit 1
fi
