module.exports = {
  dependencies: {
    // Its Android half links Google Play Services; Android opens a pass through an intent instead.
    'react-native-wallet-manager': {platforms: {android: null}},
    // Its iOS half links Google ML Kit; iOS decodes QR codes with the camera's own object output.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
