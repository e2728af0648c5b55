#!/bin/sh
# An Xcode build phase. It adds to the built app what only some builds may have.
set -eu

firebase_config="$SRCROOT/GoogleService-Info.plist"
if [ -f "$firebase_config" ]; then
  cp "$firebase_config" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

# A debug build reaches Metro and the dev server without TLS.
if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking true" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
