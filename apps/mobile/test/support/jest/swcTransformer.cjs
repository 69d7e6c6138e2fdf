const { hash } = require('node:crypto');

const { transformSync, version } = require('@swc/core');

const FLOW_PARSER = {
  syntax: 'flow',
  jsx: true,
  enums: true,
  components: true,
  patternMatching: true,
};

function getSwcOptions(filePath) {
  const isTypeScript = /\.tsx?$/.test(filePath);
  return {
    filename: filePath,
    swcrc: false,
    inputSourceMap: false,
    jsc: {
      target: 'es2022',
      parser: isTypeScript ? { syntax: 'typescript' } : FLOW_PARSER,
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
    // A test file then evaluates only the modules of a library that it uses.
    module: { type: 'commonjs', lazy: { patterns: ['.'] }, strictMode: false },
  };
}

module.exports = {
  getCacheKey: (source, filePath) =>
    hash('md5', JSON.stringify([version, getSwcOptions(filePath), source])),
  process: (source, filePath) => transformSync(source, getSwcOptions(filePath)),
};
