// Libraries that ship JSX, Flow or ES modules, which Jest has to compile.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@noble',
  '@notifee',
  'uuid',
  'p-limit',
  'yocto-queue',
  'markdown-it',
  'entities',
  'standard-navigation',
];

const project = (platform, testFiles) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/test/app'],
  testMatch: [testFiles],
  setupFiles: ['@shopify/flash-list/jestSetup.js'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  projects: [project('ios', '**/*.test.{js,jsx}'), project('android', '**/*.both.test.{js,jsx}')],
  testTimeout: 120_000,
};
