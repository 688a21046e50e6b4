const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core and node_modules live in the workspace root.
  watchFolders: ['../core', '../node_modules'].map((folder) => path.resolve(__dirname, folder)),
  // Babel writes the address into the code, so what was cached for another must not be reused.
  cacheVersion: `backend ${process.env.BACKEND_URL}`,
});
