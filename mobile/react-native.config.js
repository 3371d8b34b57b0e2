module.exports = {
  dependencies: {
    // iOS opens Bluetooth Classic only to accessories that Apple has certified.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
  },
};
