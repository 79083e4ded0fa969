#!/bin/bash
# Xcode build phase that edits the Info.plist of the built app, never the source file.
set -euo pipefail

info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# android/app/build.gradle derives the same two values from package.json.
app_version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")
IFS=. read -r major minor patch <<<"$app_version"
build_number=$((major * 1000000 + minor * 1000 + patch))

plutil -replace CFBundleShortVersionString -string "$app_version" "$info_plist_path"
plutil -replace CFBundleVersion -string "$build_number" "$info_plist_path"

# Metro and the Firebase emulators use cleartext HTTP.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist_path"
fi
