#!/bin/sh
# An Xcode build phase. A debug build may reach Metro and a local server over HTTP; a release has
# no such exception, and so needs an https:// API_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

cd "$SRCROOT/.."
if ! grep -Eq "^API_URL=[\"']?https://" "${ENVFILE:-.env}"; then
  echo "error: A release needs an https:// API_URL in frontend/${ENVFILE:-.env}" >&2
  exit 1
fi
