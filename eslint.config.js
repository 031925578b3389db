import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

// Each layer of the app may import only from the layers after it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['api', 'call'],
  ['store', 'ports'],
  ['theme', 'config'],
].map(folders => folders.map(folder => `src/${folder}`));

const IMPORT_ZONES = [
  {
    target: ['domain', 'src', 'server', 'native', 'web', 'index.js'],
    from: ['dev', 'test', 'bench'],
  },
  { target: 'domain', from: ['src', 'server', 'native', 'web'] },
  { target: 'src', from: ['server', 'native', 'web'] },
  { target: 'server', from: ['src', 'native', 'web'] },
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
];

const PHONE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-biometrics',
  'react-native-bootsplash',
  'react-native-encrypted-storage',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-permissions',
  'react-native-share',
  'react-native-webrtc',
];

const message = 'Hermes lacks this, and no test here would notice.';
const MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property, message })),
  { object: 'Object', property: 'groupBy', message },
  { object: 'Map', property: 'groupBy', message },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'supportedValuesOf',
  ].map(property => ({
    object: 'Intl',
    property,
    message,
  })),
];

export default [
  { ignores: ['dist', '.local', 'android', 'ios'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { import: imports, react, 'react-hooks': reactHooks, 'react-native': reactNative },
    languageOptions: {
      globals: globals['shared-node-browser'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules/(?!@alento)'],
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['{server,dev,test,bench,scripts}/**', '*.cjs', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{web,dev,test,bench,scripts}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{src,domain,native}/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message },
        { name: 'TextDecoder', message },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': ['error', ...PHONE_ONLY_LIBRARIES, 'moment', 'moment-timezone'],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
];
