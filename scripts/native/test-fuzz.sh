#!/usr/bin/env bash
# Fuzzes the AIFF converter for 20 s under AddressSanitizer and UndefinedBehaviorSanitizer.
# Arguments go to libFuzzer, for example -max_total_time=600. A failing input is saved in build/fuzz/.
set -euo pipefail
cd "$(dirname "$0")/../.."

core_directory=libs/haptic-engine/cpp
mkdir -p build/fuzz/corpus
"${CXX:-clang++-19}" -std=c++20 -O1 -gline-tables-only -D_GLIBCXX_ASSERTIONS \
  -fsanitize=fuzzer,address,undefined -fno-sanitize-recover=all -I "$core_directory" \
  "$core_directory"/aiff/*.cpp "$core_directory"/fuzz/aiff_converter_fuzzer.cpp \
  -o build/fuzz/aiff-converter-fuzzer
build/fuzz/aiff-converter-fuzzer -seed=1 -max_total_time=20 -max_len=512 -timeout=10 \
  -dict="$core_directory/fuzz/aiff.dict" -artifact_prefix=build/fuzz/ \
  -verbosity=0 -print_funcs=0 -print_final_stats=1 "$@" build/fuzz/corpus
