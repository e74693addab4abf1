const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// Metro exits when a directory that it watches disappears at once, as temporary ones in these do.
const UNWATCHED_DIRECTORIES = ['.dev-data', 'backend', 'build', 'ios/Pods', 'node_modules/.cache'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[^\w]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
