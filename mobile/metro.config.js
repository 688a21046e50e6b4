const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// core and node_modules live in the workspace root.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
});
