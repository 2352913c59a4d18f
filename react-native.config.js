module.exports = {
  dependencies: {
    // Its ML Kit pod does not link for arm64 simulators. iOS uses the system's QR code reader.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
