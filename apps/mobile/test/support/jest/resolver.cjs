const resolveWorklets = require('react-native-worklets/jest/resolver');

const resolveReactNative = require(require('jest-expo/jest-preset').resolver);

/** Jest accepts one resolver, and both libraries require their own. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
