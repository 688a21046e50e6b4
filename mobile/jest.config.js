const UNCOMPILED = [
  '[^/]*react-native[^/]*',
  '@(d11|noble|react-navigation|shopify)',
  'react-error-boundary',
  'standard-navigation',
];

// The platform comes from PHONE (see the resolver), so that both share one cache of compiled code.
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['test/native'],
  resolver: './test/native/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['./test/native/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED.join('|')})/)`,
    '/Libraries/Renderer/implementations/',
    '/lib/commonjs/.*\\.js$',
  ],
  testTimeout: 600_000,
};
