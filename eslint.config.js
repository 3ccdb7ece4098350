const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** From the top down. A layer imports only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'lib'];

const toSourcePath = (directoryName) => `./src/${directoryName}`;

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePath(layer),
    from: LAYERS.slice(0, index + 1).map(toSourcePath),
  })),
  { target: './src/platform', from: LAYERS.slice(0, -1).map(toSourcePath) },
  {
    target: [...LAYERS.map(toSourcePath), './src/constants', './src/App.tsx', './dev'],
    from: './src/platform',
  },
  { target: ['./src', './index.ts', './archive-engine'], from: ['./dev', './test', './bench'] },
  { target: './src', from: './archive-engine' },
];

const MISSING_IN_HERMES = 'Hermes does not implement it.';

module.exports = defineConfig([
  globalIgnores(['android', '**/dist', '**/.expo', 'generated', 'test-results', 'screenshots', 'coverage']),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-nested-ternary': 'error',
      // Playwright reads a fixture's dependencies from its first parameter, which must be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // tsc and the test runs cover these, and each one parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{src,dev,archive-engine,plugins,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'Buffer',
          'CompressionStream',
          'DecompressionStream',
          'WebAssembly',
          'crypto',
          'document',
          'window',
        ].map((name) => ({ name, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'toBase64' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Uint8Array', property: 'fromBase64' },
          { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        ].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES })),
        { property: 'localeCompare', message: 'Each call crosses JNI on Android. Compare precomputed keys.' },
        {
          object: 'Platform',
          property: 'OS',
          message: 'src/ targets Android. Browser code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/lib/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'src/lib is plain TypeScript.' }] },
      ],
    },
  },
  {
    files: TEST_FILES,
    ignores: ['test/{e2e,screenshots}/**'],
    plugins: { jest: jestPlugin },
    languageOptions: { globals: jestPlugin.environments.globals.globals },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
]);
