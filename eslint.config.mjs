import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const APP_LAYERS = ['app', 'components', 'hooks', 'services', 'store', 'utils', 'core'];
const SERVER_LAYERS = ['sync', 'providers', 'mime', 'http', 'jobs', 'db', 'runtime'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];

const APP_SOURCE = [
  'index.ts',
  '{app,components,hooks,services,store,utils,locales,dev/app}/**/*.{ts,tsx}',
];
const NODE_SOURCE = ['{core,server,dev,bench}/**/*.ts'];

const appDirectories = APP_LAYERS.filter((layer) => layer !== 'core');
const getServerPath = (name) => `server/src/${name}`;
const serverFeaturePaths = readdirSync(new URL('server/src', import.meta.url))
  .filter((name) => !SERVER_LAYERS.includes(name))
  .map(getServerPath);

/** Forbids each layer to import from the layers before it. */
function createLayerZones(layers) {
  return layers
    .slice(1)
    .map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1).flat() }));
}

const importZones = [
  ...createLayerZones(APP_LAYERS),
  ...createLayerZones([serverFeaturePaths, ...SERVER_LAYERS.map(getServerPath)]),
  { target: 'components/ui', from: ['hooks', 'services', 'store', 'core'] },
  { target: 'components/ui', from: 'components', except: ['./ui'] },
  { target: APP_LAYERS, from: 'server' },
  { target: 'server', from: appDirectories },
  { target: [...APP_LAYERS, 'index.ts', 'locales', 'server'], from: TOOLING_DIRECTORIES },
];

function enableTypedRules(files, project, ignores = []) {
  return {
    files,
    ignores,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project, tsconfigRootDir: import.meta.dirname } },
    // An async function without await is the plain way to implement an asynchronous interface.
    rules: { '@typescript-eslint/require-await': 'off' },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  expoConfig,
  { files: ['**/*.{ts,tsx,mts}'], extends: [tseslint.configs.recommended] },
  enableTypedRules(APP_SOURCE, 'tsconfig.json'),
  enableTypedRules(NODE_SOURCE, 'tsconfig.node.json', ['dev/app/**']),
  {
    languageOptions: { globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // The build bundles every import that server/package.json does not declare.
    files: ['{core,server}/src/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // Jest hoists mock factories above the imports, so they have to call require().
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
