module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not compile.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // .env may hold the server's secrets, and the plugin inlines any `process.env.NAME` found
      // there whatever its allowlist says. So it sees one file only.
      test: './native/serverUrl.js',
      plugins: [['module:react-native-dotenv', { allowlist: ['PUBLIC_URL'], quiet: true }]],
    },
  ],
};
