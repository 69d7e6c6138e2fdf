const { createBabelTransformer } = require('./babelTransformer.cjs');
const swcTransformer = require('./swcTransformer.cjs');

/** The syntax that a Babel plugin of Worklets, React Native, Expo or Jest has to compile. */
const BABEL_PLUGIN_SYNTAX =
  /["'](worklet|react-native-reanimated)["']|codegenNative|EXPO_OS|jest\.mock/;

/** Compiles the app with the release's Babel preset, and most library code with the faster SWC. */
exports.createTransformer = (babelOptions) => {
  const babelTransformer = createBabelTransformer(babelOptions);

  function selectTransformer(source, filePath) {
    const needsBabel = !filePath.includes('node_modules') || BABEL_PLUGIN_SYNTAX.test(source);
    return needsBabel ? babelTransformer : swcTransformer;
  }

  return {
    canInstrument: true,
    getCacheKey: (...args) => selectTransformer(...args).getCacheKey(...args),
    process: (...args) => selectTransformer(...args).process(...args),
  };
};
