const { readBackendUrl } = require('./backend-url');

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: (file) => file === require.resolve('./index.js'),
      plugins: [
        [
          'transform-define',
          { 'process.env.BACKEND_URL': readBackendUrl(api.env() === 'production') },
        ],
      ],
    },
  ],
});
