module.exports = {
  dependencies: {
    // iOS uses Vision through WinnowDevice. ML Kit would upload usage metrics.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
