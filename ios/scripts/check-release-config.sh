#!/bin/sh
# A build phase. Xcode passes the build settings as environment variables.
[ "$CONFIGURATION" = Debug ] && exit 0

case "$API_URL" in
  https://[!/]*) ;;
  *)
    echo "error: API_URL must be an https:// URL in a release build, but is '$API_URL'." >&2
    exit 1
    ;;
esac

if [ -z "$GEOLOCATION_LICENSE_IOS" ]; then
  echo "warning: GEOLOCATION_LICENSE_IOS is empty, so background tracking is unlicensed." >&2
fi
