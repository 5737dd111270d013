const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.ts', '**/*.test.tsx'];
const inSrc = (...folders) => folders.map((folder) => `./src/${folder}`);
const ui = inSrc('screens', 'hooks', 'components', 'contexts', 'theme');

/** Each zone names a folder, and the folders that it must not import. */
const zones = [
  { target: ['./app', './src', './server', './index.ts'], from: ['./dev', './test', './bench'] },
  { target: ['./app', './src'], from: './server' },
  { target: './server', from: './src', except: ['./domain', './theme'] },
  { target: './src/domain', from: './src', except: ['./domain'] },
  { target: './src/telemetry', from: './src', except: ['./telemetry', './domain'] },
  { target: './src/services', from: ui },
  { target: './src/contexts', from: inSrc('screens', 'hooks') },
  { target: './src/hooks', from: inSrc('screens', 'components') },
  {
    target: './src/components',
    from: inSrc('screens', 'hooks', 'services', 'contexts/ServicesContext.tsx'),
  },
  { target: ['./app', './src/App.tsx', './src/services', ...ui], from: './src/device/adapters' },
];

const missingOnHermes = 'Hermes lacks this, so it passes on Node and crashes on a phone.';
const handInStandIns = 'Hand a stand-in in from a dev entry instead of branching.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'android', 'ios', '**/expo-env.d.ts']),
  expo,
  {
    // TypeScript already checks these, and they are the slowest rules by far.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...tests, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|ttf|wasm)$', '^./main$'] },
      ],
    },
  },
  {
    files: ['app/**', 'src/**', 'server/**/*.ts', 'index.ts'],
    ignores: tests,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/domain/**', 'src/telemetry/**', 'src/services/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|node:)', message: 'Keep this layer plain.' }] },
      ],
    },
  },
  {
    files: ['app/**', 'src/**', 'index.ts'],
    ignores: tests,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'WebAssembly'].map((name) => ({ name, message: missingOnHermes })),
        { name: '__DEV__', message: handInStandIns },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingOnHermes },
        { object: 'Array', property: 'fromAsync', message: missingOnHermes },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.object.name='Math'] > SpreadElement",
          message: 'Spreading a long array into a call throws on Hermes.',
        },
        { selector: "BinaryExpression > Literal[value='web']", message: handInStandIns },
      ],
    },
  },
]);
