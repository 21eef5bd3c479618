#!/bin/bash
# Xcode build phase: validates a release build's BACKEND_URL and passes the Maps key to AppDelegate.
set -euo pipefail

scripts_directory="$SRCROOT/../scripts"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

if [[ "$CONFIGURATION" != *Debug* ]]; then
  "$NODE_BINARY" "$scripts_directory/checkReleaseEnvironment.js"
fi

mkdir -p "$resources_directory"
"$NODE_BINARY" "$scripts_directory/printAppVariable.js" GOOGLE_MAPS_API_KEY \
  > "$resources_directory/GoogleMapsApiKey.txt"
