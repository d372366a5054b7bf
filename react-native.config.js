module.exports = {
  dependencies: {
    // iOS reads QR codes with AVFoundation, so it does not need ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // There is no Wear OS app, so Android does not need this module.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
