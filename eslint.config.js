const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

/** The directories that each directory may import from, besides itself. */
const allowedImports = {
  app: ['components', 'hooks', 'store', 'lib', 'constants', 'domain'],
  components: ['store', 'lib', 'constants', 'domain'],
  hooks: ['store', 'lib', 'constants', 'domain'],
  store: ['lib', 'constants', 'domain'],
  lib: ['store', 'constants', 'domain'],
  constants: ['store', 'lib', 'domain'],
  functions: ['domain'],
  scripts: ['functions', 'constants', 'domain'],
  domain: [],
};
const directories = [...Object.keys(allowedImports), 'dev', 'test', 'bench'];

const importZones = [
  ...Object.entries(allowedImports).map(([target, allowed]) => ({
    target,
    from: directories.filter((directory) => directory !== target && !allowed.includes(directory)),
  })),
  { target: 'index.ts', from: ['dev', 'test', 'bench', 'functions', 'scripts'] },
  { target: 'dev', from: ['test', 'bench'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/build/', '**/.expo/', 'test-results/', 'android/', 'ios/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and they are the slowest rules.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    plugins: { jest: jestPlugin },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      'jest/no-focused-tests': 'error',
      // jest.mock factories are hoisted above imports, so they load modules with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  // Playwright names its fixture callback `use`, which is not React's hook.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
