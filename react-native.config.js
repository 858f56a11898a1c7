module.exports = {
  dependencies: {
    // On Android it needs Play Services and a Google key, even for local tiles.
    'react-native-maps': {platforms: {android: null}},
  },
};
