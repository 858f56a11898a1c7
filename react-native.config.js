module.exports = {
  dependencies: {
    // On Android it needs Play Services and a Google key, even for local tiles.
    'react-native-maps': {platforms: {android: null}},
    // On iOS it cannot be kept from reporting to Google, and the system reads barcodes itself.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
