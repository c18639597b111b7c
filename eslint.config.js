const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.ts', '**/*.test.tsx', 'tests/**', 'e2e/**'];

const bans = {
  dev: { regex: '(^|/)dev/', message: 'dev/ is not shipped. Pass fakes in through Services.' },
  react: { regex: '^react(-i18next)?$', message: 'This layer is plain TypeScript.' },
  native: {
    regex: '^(@?react-native|@react-navigation|@?expo)',
    message: 'This layer runs in plain Node. Reach the device through Services.',
  },
  deviceModules: {
    regex:
      '^(expo-(?!image$|linear-gradient$)|@react-native-(async-storage|community)|react-native-view-shot)',
    message: 'Device modules belong in services/device/. Use Services.',
  },
  deviceAdapters: { regex: '/services/device/', message: 'Only client/index.ts imports device adapters.' },
  services: { regex: '/services/', message: 'lib/ is pure. Take values as parameters.' },
  database: { regex: '/database/', message: 'Go through a function in store/.' },
  store: { regex: '/store/', message: 'This layer takes its data as parameters.' },
  screens: {
    regex: '^(@|\\.\\.)/(\\.\\./)*screens/',
    message: 'Screens import this layer, not the reverse.',
  },
  userInterface: {
    regex: '^(@|\\.\\.)/(\\.\\./)*(components|hooks|navigation|screens)/',
    message: 'UI directories import this layer, not the reverse.',
  },
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [bans.dev, ...patterns] }] },
  };
}

const networkMessage = 'Roundbook makes no network calls.';
const hermesMessage = 'Hermes does not implement it.';
const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'ios/',
      'coverage/',
      'test-results/',
      'playwright-report/',
    ],
  },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // tsc checks these, and the import plugin misreads CommonJS default exports.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['{client,dev,scripts}/**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/require-await': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...networkGlobals.map((name) => ({ name, message: networkMessage })),
      ],
      'no-restricted-properties': [
        'error',
        ...networkGlobals.map((property) => ({ object: 'globalThis', property, message: networkMessage })),
        { property: 'toSorted', message: hermesMessage },
        { object: 'Object', property: 'groupBy', message: hermesMessage },
        { object: 'Map', property: 'groupBy', message: hermesMessage },
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
      ],
    },
  },
  restrictImports(['client/**'], []),
  restrictImports(
    ['client/lib/**'],
    [bans.react, bans.native, bans.services, bans.database, bans.store, bans.userInterface],
  ),
  restrictImports(
    ['client/database/**'],
    [bans.react, bans.native, bans.deviceAdapters, bans.store, bans.userInterface],
  ),
  restrictImports(['client/store/**'], [bans.react, bans.native, bans.deviceAdapters, bans.userInterface]),
  restrictImports(
    ['client/components/**'],
    [bans.store, bans.database, bans.deviceAdapters, bans.deviceModules, bans.screens],
  ),
  restrictImports(
    ['client/{screens,hooks,navigation}/**'],
    [bans.database, bans.deviceAdapters, bans.deviceModules],
  ),
  {
    // getComponent with require() defers a screen's evaluation until its first use.
    files: ['client/navigation/lazyScreens.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
