#!/usr/bin/env bash
# Runs every step of the phone builds that needs neither Xcode nor the Android SDK.
set -euo pipefail
cd "$(dirname "$0")/../.."

output_directory=build/phone
hermes_host=$([[ $(uname -s) == Darwin ]] && echo osx || echo linux64)
rm -rf "$output_directory"
mkdir -p "$output_directory"

npx react-native config > "$output_directory/config.json"
npx react-native codegen --platform all --outputPath "$output_directory/codegen" \
  > "$output_directory/codegen.log"

for platform in ios android; do
  bundle=$output_directory/$platform.js
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js --bundle-output "$bundle" --sourcemap-output "$bundle.map"
  # Hermes rejects the same syntax without its slow optimiser.
  "node_modules/hermes-compiler/hermesc/$hermes_host-bin/hermesc" -emit-binary -O0 -w \
    -out "$output_directory/$platform.hbc" "$bundle"
done

npx tsx scripts/native/checkPhoneBuild.ts "$output_directory"
