#!/bin/sh
# An Xcode build phase. In a Release build it validates the env file and turns local cleartext traffic off.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
env_file=${ENVFILE:-.env}

require_line() {
  if ! grep -Eq "$1" "$env_file"; then
    echo "error: $env_file: $2 (see docs/phone-builds.md)" >&2
    exit 1
  fi
}

require_line "^API_URL=[\"']?https://" 'API_URL must start with https://'
require_line "^BUGSNAG_API_KEY=[\"']?[[:alnum:]]" 'BUGSNAG_API_KEY is not set'

/usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
