const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Large or frequently written directories without app source, which Metro would otherwise watch.
const UNWATCHED_DIRECTORIES = /[/\\](\.venv|\.dev-data|\.mypy_cache|ios[/\\]Pods)[/\\]/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES },
});
