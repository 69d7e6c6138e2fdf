import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_SOURCE = 'apps/mobile/src';

const nodeModules = { regex: '^node:', message: 'This code runs without Node.' };
const toolingModules = {
  regex: '(^|/)(dev|test)/|^@paperdesk/(node-host|test-support|server)',
  message: 'The app must not import development tooling.',
};
const pdfLibraries = {
  regex: '^(@paperdesk/pdf|@cantoo/|@embedpdf/)',
  message: 'Only the engine parses PDFs.',
};
const deviceModules = {
  regex:
    '/device/|^expo-(?!image$|font$|status-bar$)|^react-native-(webview|share|zip-archive)|^raygun',
  message: 'Only the production entry point imports device adapters. Use the Platform interface.',
};
const reactModules = { regex: '^react|/ui-react', message: 'This layer contains no React.' };

function restrictLayers(...layerNames) {
  return {
    regex: `^(\\.\\./)+(${layerNames.join('|')})(/|$)`,
    message: 'Imports point one way: features, library, then engine, conversion and platform.',
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const phonePatterns = [nodeModules, toolingModules, pdfLibraries];
const appPatterns = [...phonePatterns, deviceModules];
const screenLayers = ['features', 'navigation', 'services', 'ui'];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.preview/', 'apps/mobile/{android,ios}/'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${APP_SOURCE}/**`],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value="web"], Property[key.name="web"]',
          message: 'The app does not branch on the web platform.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/^(Text|Heading)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=type(string)])',
          message: 'React Native renders a string only inside Text.',
        },
      ],
    },
  },
  {
    files: ['**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'No .web files: the dev entry point passes stand-ins.' },
      ],
    },
  },
  {
    files: ['apps/mobile/{metro,babel}.config.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(resolveRequest|extraNodeModules|alias)$/]',
          message: 'The bundler substitutes no module: the dev entry point passes stand-ins.',
        },
      ],
    },
  },
  restrictImports(['packages/{contracts,geometry,pdf,engine}/src/**'], [nodeModules]),
  restrictImports(['apps/mobile/dev/**'], [{ ...deviceModules, regex: '/device/' }]),
  restrictImports([`${APP_SOURCE}/**`], appPatterns),
  restrictImports(
    [`${APP_SOURCE}/ui/**`],
    [...appPatterns, restrictLayers('features', 'library', 'engine', 'conversion')],
  ),
  restrictImports(
    [`${APP_SOURCE}/library/**`],
    [...appPatterns, reactModules, restrictLayers(...screenLayers)],
  ),
  restrictImports(
    [`${APP_SOURCE}/{engine,conversion,platform}/**`],
    [...appPatterns, reactModules, restrictLayers(...screenLayers, 'library')],
  ),
  restrictImports(
    [`${APP_SOURCE}/platform/device/**`],
    [...phonePatterns, restrictLayers(...screenLayers, 'library')],
  ),
);
