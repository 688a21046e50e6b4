#!/bin/sh
# An Xcode build phase: adds to the built app what only some builds have.
set -eu

firebase="$SRCROOT/GoogleService-Info.plist"
resources="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
rm -f "$resources/GoogleService-Info.plist"
if [ -f "$firebase" ]; then
  cp "$firebase" "$resources/"
fi

# Metro and the development backend speak plain HTTP on the local network.
if [ "$CONFIGURATION" = Debug ]; then
  info="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info"
  plutil -replace NSLocalNetworkUsageDescription -string 'To reach the development backend.' "$info"
fi
