const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const PHONE_ONLY_MODULES = [
  '@react-native-community/datetimepicker',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-intent-launcher',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'react-native-fast-tflite',
  'react-native-maps',
  'react-native-webview',
];

/** Matches the name of a prop or an object key that holds user text, such as `title` or `confirmLabel`. */
const USER_TEXT_NAME =
  '(aria-label|description|detail|placeholder|subtitle|warning|hint|label|message|title|accessibilityHint|[a-zA-Z]+(Label|Message|Title))';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'server/',
    'screenshots/',
    'test-results/',
    'dev/preview/public/',
  ]),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // tsc reports these faults, and the rules would parse every dependency again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.config.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './test'] },
            { target: './src/components', from: './src/features' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/device/native/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        ...PHONE_ONLY_MODULES,
        {
          name: 'moment-timezone',
          message:
            'It bundles 0.7 MB of data. Import @/formatting/zonedMoment.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      // no-literal-string reads JSX only. User text starts with a capital, and a key or a style name does not.
      'no-restricted-syntax': [
        'error',
        {
          selector: `Property[key.name=/^${USER_TEXT_NAME}$/] > Literal[value=/^[A-Z]/]`,
          message: 'Move user text to src/locales.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: [USER_TEXT_NAME] },
          // The string arguments of these functions are keys, styles or values.
          callees: { exclude: ['t', 'format\\w+', 'includes', 'startsWith'] },
        },
      ],
    },
  },
]);
