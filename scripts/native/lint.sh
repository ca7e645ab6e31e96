#!/usr/bin/env bash
# Checks the format of all C, C++, Objective-C++ and Kotlin files. With --fix, reformats them.
set -euo pipefail
cd "$(dirname "$0")/../.."

list_files() {
  git ls-files -z --cached --others --exclude-standard -- "$@"
}

case "$*" in
  '')
    clang_format=(clang-format-19 --dry-run --Werror)
    ktlint=(ktlint --relative)
    ;;
  --fix)
    clang_format=(clang-format-19 -i)
    ktlint=(ktlint --relative --format)
    ;;
  *)
    echo "Usage: $0 [--fix]" >&2
    exit 2
    ;;
esac

list_files '*.c' '*.cpp' '*.h' '*.mm' | xargs -0 "${clang_format[@]}"
list_files '*.kt' | xargs -0 "${ktlint[@]}"
