// Libraries that ship JSX, Flow or ES modules, which Jest has to compile.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@noble',
  '@notifee',
  'uuid',
  'markdown-it',
  'entities',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.{js,jsx}'],
  setupFiles: ['@shopify/flash-list/jestSetup.js'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  testTimeout: 120_000,
};
