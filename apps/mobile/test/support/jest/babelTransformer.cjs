const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');

/** Babel's output is the same for iOS and Android unless it can inline one of these. */
const PLATFORM_REFERENCE = /\bPlatform\b|\bEXPO_OS\b/;

/** Wraps babel-jest in a cache that all projects share, whereas Jest keeps one for each project. */
exports.createBabelTransformer = (babelOptions) => {
  const platformTransformer = babelJest.createTransformer(babelOptions);
  const sharedTransformer = babelJest.createTransformer({
    ...babelOptions,
    caller: { ...babelOptions.caller, platform: 'ios' },
  });

  return {
    canInstrument: true,
    getCacheKey: platformTransformer.getCacheKey,
    process(source, filePath, options) {
      const transformer = PLATFORM_REFERENCE.test(source) ? platformTransformer : sharedTransformer;
      const cacheKey = transformer.getCacheKey(source, filePath, { ...options, configString: '' });
      const cachePath = path.join(options.config.cacheDirectory, 'shared-transforms', cacheKey);
      if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

      const result = transformer.process(source, filePath, options);
      // Another worker must not read a partial file.
      const temporaryPath = `${cachePath}.${process.pid}`;
      mkdirSync(path.dirname(cachePath), { recursive: true });
      writeFileSync(temporaryPath, JSON.stringify(result));
      renameSync(temporaryPath, cachePath);
      return result;
    },
  };
};
