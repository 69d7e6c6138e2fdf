const PLATFORMS = ['ios', 'android'];

/** Packages that are published as untranspiled source. */
const SOURCE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
  'tinybase',
  'uuid',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';

// The workers inherit this. A larger young generation means fewer collections during a render.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const otherPlatforms = PLATFORMS.filter((name) => name !== platform);
  const [, { caller }] = preset.transform[SCRIPT_PATTERN];
  // Metro passes `engine` too. Without it, Babel compiles to ES5.
  const babelOptions = { caller: { ...caller, engine: 'hermes' } };
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/!(*.corpus).test.tsx'],
    testPathIgnorePatterns: otherPlatforms.map((name) => `\\.${name}\\.test\\.tsx$`),
    testEnvironment: '<rootDir>/test/support/jest/environment.cjs',
    resolver: '<rootDir>/test/support/jest/resolver.cjs',
    // Each lookup of a global in Jest's sandbox calls into C++, and React reads these constantly.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'Symbol'],
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: ['<rootDir>/test/support/jest/transformer.cjs', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${SOURCE_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(worklets|reanimated)/plugin)/',
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.ts'],
  };
}

/** The tests that need the corpus have their own command. */
function createCorpusProject(platform) {
  return {
    ...createProject(platform),
    displayName: `${platform}-corpus`,
    testMatch: ['<rootDir>/test/**/*.corpus.test.tsx'],
  };
}

module.exports = {
  projects: [...PLATFORMS.map(createProject), ...PLATFORMS.map(createCorpusProject)],
  testTimeout: 180_000,
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
};
