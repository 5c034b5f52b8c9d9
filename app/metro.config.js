const {dirname} = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core and node_modules are in the workspace's root.
  watchFolders: [dirname(__dirname)],
});
