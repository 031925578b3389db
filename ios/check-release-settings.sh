#!/bin/sh
# An Xcode build phase: stops a release that would not know its server.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

cd "$(dirname "$0")/.."
release_url=$("$NODE_BINARY" scripts/printReleaseUrl.js)

case "$release_url" in
  "https://${PUBLIC_HOST:-}" | "https://${PUBLIC_HOST:-}:"*) ;;
  *)
    echo "error: PUBLIC_URL has changed to $release_url. Run pod install again." >&2
    exit 1
    ;;
esac
