#!/bin/sh
# Xcode build phase: fails a release build with incomplete configuration, then bundles the
# Firebase configuration, which is optional in debug builds.
set -eu

firebase_plist="$SRCROOT/GoogleService-Info.plist"

if [ "$CONFIGURATION" = "Release" ]; then
  if ! grep -qsE "^API_URL=[\"']?https://" "$SRCROOT/../.env.production"; then
    echo "error: API_URL in .env.production must be an https URL." >&2
    exit 1
  fi
  if [ ! -f "$firebase_plist" ]; then
    echo "error: A release build requires ios/GoogleService-Info.plist." >&2
    exit 1
  fi
fi

if [ -f "$firebase_plist" ]; then
  cp "$firebase_plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
