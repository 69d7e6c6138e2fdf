import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['./**/entryPoints/*.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  // Piscina starts its threads from a file in its own package.
  external: ['piscina'],
  loader: { '.bas': 'text', '.xcu': 'text', '.xlb': 'text', '.xlc': 'text' },
  // Bundled CommonJS dependencies load Node's modules with `require`.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
