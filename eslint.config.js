const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The directories of src/, from top to bottom. A module may import from its own layer and the layers below. */
const layers = [
  ['app'],
  ['components'],
  ['hooks', 'tasks'],
  ['stores'],
  ['api'],
  ['services'],
  ['theme', 'i18n'],
  ['domain'],
  ['data'],
];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: layers
    .slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports point down the layer list in eslint.config.js.',
}));

const timezonePlugin = {
  group: ['dayjs/plugin/timezone*', 'dayjs/esm/plugin/timezone*'],
  message: 'The timezone plugin is unreliable on Hermes. Use the fixed KST offset in @/domain/time.',
};

const uiFrameworks = {
  group: ['react', 'react-native*', '@react-native*/*', 'expo', 'expo-*', '@expo/*'],
  message: 'api/ and domain/ must run in plain Node.',
};

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'android/', 'ios/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'no-restricted-imports': ['error', { patterns: [timezonePlugin] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] }],
        },
      ],
    },
  },
  {
    files: ['src/api/**', 'src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [timezonePlugin, uiFrameworks] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // The generators install their own packages, which are absent from a checkout that only runs the app.
  { files: ['scripts/data/**'], rules: { 'import/no-unresolved': 'off' } },
]);
