/** Knip's plugins find the tests, the configuration files and the files that npm scripts run. */
export default {
  // No package is published, so an export that no workspace imports is unused.
  includeEntryExports: true,
  treatConfigHintsAsErrors: true,
  rules: { cycles: 'error' },
  // System packages, which .ci/run installs.
  ignoreBinaries: ['soffice', 'WebKitWebDriver'],
  // Expo and Piscina load these modules by path and call their default exports.
  ignoreIssues: {
    'apps/mobile/plugins/*.cjs': ['exports'],
    'apps/server/src/entryPoints/*Thread.ts': ['exports'],
  },
  workspaces: {
    'apps/mobile': { entry: ['dev/index.tsx', 'test/durability/killedProcess.ts'] },
    'apps/server': { entry: ['{src,dev}/entryPoints/*.ts'] },
    bench: { entry: ['src/peers/*Page.ts'] },
    // build/assetList.ts names files of these packages.
    'packages/engine': { ignoreDependencies: [/^@tesseract\.js-data\//] },
    // enginePage.ts resolves the built page with `nodeRequire`.
    'packages/node-host': { ignoreDependencies: ['@paperdesk/engine'] },
    // text/fontAssets.ts names the fonts. PDFium's declarations need Emscripten's.
    'packages/pdf': { ignoreDependencies: [/^@expo-google-fonts\//, '@types/emscripten'] },
  },
};
