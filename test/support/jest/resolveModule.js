// Composes the React Native and react-native-worklets resolvers, because Jest accepts only one.
const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, innerOptions) =>
      resolveReactNative(path, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
