#!/bin/sh
# Converts .env, or the file that ENVFILE names, to the build settings that Config.xcconfig includes.
set -eu
repository_root="$(cd "$(dirname "$0")/../.." && pwd)"

ruby "$repository_root/node_modules/react-native-config/ios/ReactNativeConfig/BuildXCConfig.rb" \
  "$repository_root" "$repository_root/ios/Env.xcconfig"
