module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      test: './native',
      plugins: [['module:react-native-dotenv', { allowlist: ['PUBLIC_URL'], quiet: true }]],
    },
  ],
};
