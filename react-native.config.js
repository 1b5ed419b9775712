module.exports = {
  dependencies: {
    // iOS uses the app's own LocationWatcher module; positionUpdates.ios.ts says why.
    '@react-native-community/geolocation': { platforms: { ios: null } },
  },
};
